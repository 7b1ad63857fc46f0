import {router, useIsFocused, useLocalSearchParams} from 'expo-router';
import {useEffect} from 'react';

import {parseSelection, type Selection} from '@/domain/atlas/selection';
import {useAccount} from '@/hooks/account/useAccount';
import {useLastDefined} from '@/hooks/common/useLastDefined';
import {useToday} from '@/hooks/common/useToday';
import {useAtlasStore} from '@/store/atlasStore';

/** Undefined until the diary is counted. A screen out of sight hears of no change. */
export function useAtlas() {
  const isFocused = useIsFocused();
  const {atlas} = useAccount();
  const today = useToday();
  useEffect(() => atlas.catchUp(today), [atlas, today]);
  const counted = useAtlasStore(
    state => (isFocused && state.counted) || undefined,
  );
  return useLastDefined(counted)?.atlas;
}

export const showSelection = ({period, facet, key}: Selection) =>
  router.push({pathname: '/atlas/entries', params: {period, facet, of: key}});

export function useSelection() {
  const {period, facet, of} = useLocalSearchParams();
  return parseSelection({period, facet, key: of});
}
