import {Text} from 'react-native';

import {splitBody} from '@/domain/tags';

/** For a card, which is one button and so can hold no links. */
export const markTags = (passage: string) =>
  splitBody(passage).map(({kind, text}, index) =>
    kind === 'tag' ? (
      <Text key={index} className="font-semibold text-accent">
        {text}
      </Text>
    ) : (
      text
    ),
  );
