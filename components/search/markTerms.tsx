import {Text} from 'react-native';

import {passageOf} from '@/domain/search/passage';
import {termsOf} from '@/domain/search/terms';
import {excerpt} from '@/domain/text';

/** How a card presents its texts: at the query's words, with those marked. */
export function markTerms(query: string) {
  const terms = termsOf(query);
  if (!terms.length) return undefined;
  return (whole: string, lines: number) =>
    passageOf(whole, terms, lines)?.map(({text, marked}, index) =>
      marked ? (
        <Text key={index} testID="mark" className="font-bold text-accent">
          {text}
        </Text>
      ) : (
        text
      ),
    ) ?? excerpt(whole);
}
