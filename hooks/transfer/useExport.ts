import {useEffect, useMemo, useState} from 'react';

import {entriesOfYear, yearsOf, type Scope} from '@/domain/export/scope';
import {isFiltering} from '@/domain/search/filter';
import {useAccount} from '@/hooks/account/useAccount';
import {useTimeline} from '@/hooks/timeline/useTimeline';
import {startExport} from '@/services/export/exportFlow';
import type {DocumentKind} from '@/services/files/documents';
import {currentAccount} from '@/store/accountStore';
import {useDiaryStore} from '@/store/diaryStore';
import {useExportStore} from '@/store/exportStore';
import {searchResults, useSearchStore} from '@/store/searchStore';

export function useExportStage() {
  const {transfers} = useAccount();
  useEffect(() => () => void transfers.export.reset(), [transfers]);
  return useExportStore(state => state.stage);
}

/** What to export, and as what. */
export function useExportChoice(firstKind: DocumentKind, firstScope?: Scope) {
  const timeline = useTimeline();
  const groups = useDiaryStore(state => state.groups);
  const filter = useSearchStore(state => state.filter);
  const years = useMemo(() => yearsOf(timeline), [timeline]);
  const [kind, setKind] = useState(firstKind);
  const [chosen, setScope] = useState(firstScope);
  const scope: Scope =
    chosen ?? (kind === 'pdf' && years.length ? `year:${years[0]}` : 'diary');

  const {label, title, entries} = useMemo(() => {
    const [by, which] = scope.split(':');
    if (by === 'year')
      return {label: which, entries: entriesOfYear(timeline, which)};
    if (by === 'group')
      return {
        label: groups.find(({id}) => id === which)?.name ?? 'Deleted group',
        entries: timeline.filter(({groupId}) => groupId === which),
      };
    if (by === 'search')
      return {
        label: 'Current search',
        title: filter.text.trim() || 'From my diary',
        entries: searchResults(),
      };
    return {label: 'Whole diary', title: 'My diary', entries: timeline};
  }, [scope, timeline, groups, filter]);

  return {
    kind,
    setKind,
    scope,
    setScope,
    label,
    count: entries.length,
    offered: {years, groups, search: isFiltering(filter)},
    start: () => startExport(currentAccount(), kind, title ?? label, entries),
  };
}

export type ExportChoice = ReturnType<typeof useExportChoice>;
