import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import type {Amendment} from '@/domain/import/amendments';
import {formats} from '@/services/formats';

const LOOKS = [
  {part: 'starred', icon: 'star-outline', label: 'A star'},
  {part: 'kind', icon: 'map-marker-path', label: 'A longer route'},
  {part: 'place', icon: 'map-marker-plus-outline', label: 'A pin'},
] as const;

type Props = {label: string; amendments: readonly Amendment[]};

/** What an import adds to entries that are already here. Nothing if it adds none. */
export default function Amendments({label, amendments}: Props) {
  if (!amendments.length) return null;
  return (
    <Section label={label}>
      {LOOKS.map(({part, ...look}) => {
        const count = amendments.filter(one => one.part === part).length;
        return (
          count > 0 && (
            <Row key={part} {...look} value={formats.entries(count)} />
          )
        );
      })}
    </Section>
  );
}
