import {useEffect, useMemo, useState} from 'react';

import {yearsOf, type EntrySet} from '@/domain/entrySet';
import {isFiltering} from '@/domain/search/filter';
import {useAccount} from '@/hooks/account/useAccount';
import {useEntrySet} from '@/hooks/timeline/useEntrySet';
import {useTimeline} from '@/hooks/timeline/useTimeline';
import type {DocumentKind} from '@/services/files/documents';
import {forgetBook} from '@/store/bookStore';
import {useDiaryStore} from '@/store/diaryStore';
import {useExportStore} from '@/store/exportStore';
import {useSearchStore} from '@/store/searchStore';

const LABELS: Partial<Record<EntrySet, string>> = {
  diary: 'Whole diary',
  search: 'Current search',
};

export function useExportStage() {
  const {transfers} = useAccount();
  useEffect(() => () => void transfers.export.reset(), [transfers]);
  return useExportStore(state => state.stage);
}

/** What to export, and as what. */
export function useExportChoice(
  firstKind: DocumentKind,
  firstScope?: EntrySet,
) {
  const timeline = useTimeline();
  const groups = useDiaryStore(state => state.groups);
  const filter = useSearchStore(state => state.filter);
  const years = useMemo(() => yearsOf(timeline), [timeline]);
  const [kind, setKind] = useState(firstKind);
  const [chosen, setScope] = useState(firstScope);
  const scope: EntrySet =
    chosen ?? (kind === 'pdf' && years.length ? `year:${years[0]}` : 'diary');

  const {title, entries} = useEntrySet(scope);
  // A title and a cover are chosen for one set of entries.
  useEffect(() => forgetBook, [scope]);

  return {
    kind,
    setKind,
    scope,
    setScope,
    label: LABELS[scope] ?? title,
    count: entries.length,
    offered: {years, groups, search: isFiltering(filter)},
  };
}

export type ExportChoice = ReturnType<typeof useExportChoice>;
