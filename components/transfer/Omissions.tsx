import {useMemo, useState} from 'react';
import {Text} from 'react-native';

import Button from '@/components/common/Button';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import Sheet from '@/components/common/Sheet';
import type {Omission} from '@/domain/import/found';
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
  pdf: {icon: 'file-pdf-box', one: 'PDF', many: 'PDFs'},
  file: {icon: 'file-outline', one: 'other file', many: 'other files'},
} as const;

const NAMES_AT_ONCE = 100;

type Heap = Omit<Omission, 'name'> & {names: string[]};

function byCause(omissions: readonly Omission[]) {
  const heaps = new Map<string, Heap>();
  for (const {kind, cause, name} of omissions)
    if (!heaps.get(kind + cause)?.names.push(name))
      heaps.set(kind + cause, {kind, cause, names: [name]});
  return [...heaps];
}

function HeapRow({kind, cause, names}: Heap) {
  const [shown, setShown] = useState(0);
  if (kind === 'note')
    return <Row icon="information-outline" label={names[0]} detail={cause} />;

  const {icon, one, many} = LOOKS[kind];
  const label = formats.count(names.length, one, many);
  const showMore = () => setShown(shown + NAMES_AT_ONCE);
  return (
    <>
      <Row icon={icon} label={label} detail={cause} onPress={showMore} />
      {shown > 0 && (
        <Sheet title={label} onClose={() => setShown(0)}>
          <Text className="text-label text-soft">{cause}</Text>
          {names.slice(0, shown).map((name, index) => (
            <Text key={index} selectable className="text-label text-ink">
              {name}
            </Text>
          ))}
          {names.length > shown && (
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
  const heaps = useMemo(() => byCause(omissions), [omissions]);
  if (!heaps.length) return null;
  return (
    <Section label={label}>
      {heaps.map(([key, heap]) => (
        <HeapRow key={key} {...heap} />
      ))}
    </Section>
  );
}
