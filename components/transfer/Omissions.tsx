import {useMemo, useState} from 'react';
import {Text} from 'react-native';

import Button from '@/components/common/Button';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import Sheet from '@/components/common/Sheet';
import type {Omission} from '@/domain/import/found';
import {groupBy} from '@/domain/lists';
import {formats} from '@/services/formats';

const LOOKS = {
  entry: {icon: 'text-box-remove-outline', one: 'entry', many: 'entries'},
  photo: {icon: 'image-off-outline', one: 'photo', many: 'photos'},
  video: {icon: 'video-off-outline', one: 'video', many: 'videos'},
  audio: {
    icon: 'microphone-off',
    one: 'audio recording',
    many: 'audio recordings',
  },
  details: {
    icon: 'playlist-remove',
    one: 'entry’s details',
    many: 'entries’ details',
  },
  pdf: {icon: 'file-pdf-box', one: 'PDF', many: 'PDFs'},
  file: {icon: 'file-outline', one: 'other file', many: 'other files'},
} as const;

const NAMES_AT_ONCE = 100;

const groupByCause = (omissions: readonly Omission[]) => [
  ...groupBy(
    omissions,
    ({kind, name, cause}) => (kind === 'note' ? name : kind) + cause,
  ),
];

const DETAILS_NAMED = 12;

/** The cause that they share. For details, it says which they are. */
function explain(omitted: Omission[]) {
  const details = [...new Set(omitted.flatMap(one => one.details ?? []))];
  if (!details.length) return omitted[0].cause;
  const more = details.length > DETAILS_NAMED ? ' and more' : '';
  return `Inkmile has no field for: ${details.slice(0, DETAILS_NAMED).join(', ')}${more}.`;
}

function CauseRow({omitted}: {omitted: Omission[]}) {
  const [shown, setShown] = useState(0);
  const cause = useMemo(() => explain(omitted), [omitted]);
  const [{kind, name}] = omitted;
  if (kind === 'note')
    return <Row icon="information-outline" label={name} detail={cause} />;

  const {icon, one, many} = LOOKS[kind];
  const label = formats.count(omitted.length, one, many);
  const showMore = () => setShown(shown + NAMES_AT_ONCE);
  return (
    <>
      <Row icon={icon} label={label} detail={cause} onPress={showMore} />
      {shown > 0 && (
        <Sheet title={label} onClose={() => setShown(0)}>
          <Text className="text-label text-soft">{cause}</Text>
          {omitted.slice(0, shown).map(({name, details}, index) => (
            <Text key={index} selectable className="text-label text-ink">
              {details ? `${name} (${details.join(', ')})` : name}
            </Text>
          ))}
          {omitted.length > shown && (
            <Button look="plain" label="Show more" onPress={showMore} />
          )}
        </Sheet>
      )}
    </>
  );
}

type Props = {label: string; omissions: readonly Omission[]};

/** A row for each cause, which opens the names. Nothing if there are none. */
export default function Omissions({label, omissions}: Props) {
  const causes = useMemo(() => groupByCause(omissions), [omissions]);
  if (!causes.length) return null;
  return (
    <Section label={label}>
      {causes.map(([key, omitted]) => (
        <CauseRow key={key} omitted={omitted} />
      ))}
    </Section>
  );
}
