import {useCallback} from 'react';
import {Text, View} from 'react-native';

import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {hasFacets} from '@/domain/search/filter';
import {suggestSearches} from '@/domain/search/suggestions';
import {useSlicedResult} from '@/hooks/common/useSlicedResult';
import type {SearchResults} from '@/hooks/search/useSearchResults';
import {formats} from '@/services/formats';
import {changeFilter, useSearchStore} from '@/store/searchStore';

type Props = Pick<SearchResults, 'source' | 'filter'>;

/** Under a search with no matches. It is short, so that it shows above the keyboard. */
export default function NoMatches({source, filter}: Props) {
  const searcher = useSearchStore(state => state.searcher);
  const suggestions = useSlicedResult(
    useCallback(
      () => suggestSearches(searcher, source, filter),
      [searcher, source, filter],
    ),
  );
  return (
    <View className="gap-3 px-4 pt-5">
      <Text className="text-center text-body font-semibold text-ink">
        No entries match.
      </Text>
      {suggestions?.length === 0 && (
        <Text className="text-center text-label text-soft">
          Try fewer words, or take a filter off.
        </Text>
      )}
      {!!suggestions?.length && (
        <Section label="Try instead">
          {suggestions.map(({filter: other, count}, index) => (
            <Row
              key={index}
              icon="magnify"
              label={other.text}
              detail={
                hasFacets(filter) && !hasFacets(other)
                  ? 'Without the filters'
                  : undefined
              }
              value={formats.entries(count)}
              onPress={() => changeFilter(other)}
            />
          ))}
        </Section>
      )}
    </View>
  );
}
