import {useState} from 'react';

import Button from '@/components/common/Button';
import ChipSet from '@/components/common/ChipSet';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import Sheet from '@/components/common/Sheet';
import Tag from '@/components/common/Tag';
import {MOOD_LOOKS} from '@/constants/looks';
import type {Choices, Questions} from '@/domain/import/choices';
import type {Mood} from '@/domain/records/schemas';
import {formats} from '@/services/formats';

const NAMES_AT_ONCE = 15;
const NO_MOOD = 'No mood';

type Props = {
  names: Questions['moods'];
  chosen: Choices['moods'];
  onChange(change: Partial<Choices>): void;
};

/** Each of a source's names for a mood, the commonest first, beside the mood it becomes. */
export default function ImportMoods({names, chosen, onChange}: Props) {
  const [asked, setAsked] = useState<string>();
  const [shown, setShown] = useState(NAMES_AT_ONCE);
  if (!names.size) return null;

  const moodOf = (name: string) =>
    (chosen.has(name) ? chosen.get(name) : names.get(name)?.guess) ?? null;

  function choose(name: string, mood: Mood | null) {
    onChange({moods: new Map(chosen).set(name, mood)});
    setAsked(undefined);
  }

  return (
    <>
      <Section label="Your moods" note="Your own word stays in the text too.">
        {[...names]
          .sort(([, a], [, b]) => b.count - a.count)
          .slice(0, shown)
          .map(([name, {count}]) => {
            const mood = moodOf(name);
            return (
              <Row
                key={name}
                label={name}
                detail={formats.entries(count)}
                onPress={() => setAsked(name)}
              >
                <Tag opens {...(mood ? MOOD_LOOKS[mood] : {label: NO_MOOD})} />
              </Row>
            );
          })}
        {names.size > shown && (
          <Button
            look="link"
            label="Show more"
            onPress={() => setShown(shown + NAMES_AT_ONCE)}
          />
        )}
      </Section>
      {asked !== undefined && (
        <Sheet title={`“${asked}” becomes`} onClose={() => setAsked(undefined)}>
          <ChipSet
            label="Mood"
            looks={MOOD_LOOKS}
            selected={[moodOf(asked)]}
            onToggle={mood => choose(asked, mood)}
          />
          <Button
            look="plain"
            label={NO_MOOD}
            onPress={() => choose(asked, null)}
          />
        </Sheet>
      )}
    </>
  );
}
