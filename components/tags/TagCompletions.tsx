import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import Tag from '@/components/common/Tag';
import Tap from '@/components/common/Tap';
import {completionsOf} from '@/domain/search/tagCounts';
import {joinWithDots} from '@/domain/text';
import {useTags} from '@/hooks/search/useTags';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';

const MAX_SHOWN = 12;

type Props = {
  /** The start of a tag, with its #. */
  typed: string;
  onChoose(tag: string): void;
  /** Shown while there are none. */
  otherwise?: ReactNode;
  className?: string;
};

/** A row of the diary's tags that go on from what is being typed. */
export default function TagCompletions({
  typed,
  onChoose,
  otherwise,
  className,
}: Props) {
  const tags = completionsOf(useTags() ?? [], typed).slice(0, MAX_SHOWN);
  if (!tags.length) return otherwise;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Your tags"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={{flexGrow: 0}}
      contentContainerClassName={`gap-1.5 ${className ?? ''}`}
    >
      {tags.map(({key, tag, count}) => (
        <Tap
          key={key}
          aria-label={joinWithDots(tag, formats.entries(count))}
          className="justify-center"
          onPress={() => {
            haptics.select();
            onChoose(tag);
          }}
        >
          <Tag label={tag} note={formats.number(count)} />
        </Tap>
      ))}
    </ScrollView>
  );
}
