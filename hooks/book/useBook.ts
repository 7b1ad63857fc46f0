import {useIsFocused} from 'expo-router';
import {useMemo} from 'react';

import type {EntrySet} from '@/domain/entrySet';
import {countPages, planBook} from '@/domain/export/book/planBook';
import {chooseCover} from '@/domain/story/covers';
import {isBlank} from '@/domain/text';
import {TRANSFER_LIMITS} from '@/domain/transfer/limits';
import {useAccount} from '@/hooks/account/useAccount';
import {useLastDefined} from '@/hooks/common/useLastDefined';
import {useAttachments} from '@/hooks/media/useAttachments';
import {useEntrySet} from '@/hooks/timeline/useEntrySet';
import {selectEntries} from '@/services/export/exportFlow';
import {isInBook, useBookStore} from '@/store/bookStore';

/** The book of these entries, as it has been chosen so far. */
export function useBookOrder(set: EntrySet) {
  const offered = useEntrySet(set);
  const attachments = useAttachments();
  const {title = '', cover: wanted, decided, paper} = useBookStore(all => all);
  const entries = useMemo(
    () => offered.entries.filter(entry => isInBook(decided, entry)),
    [offered, decided],
  );
  const cover = useMemo(
    () => chooseCover(entries, attachments, wanted),
    [entries, attachments, wanted],
  );
  return {
    set,
    offered,
    title: isBlank(title) ? offered.title : title.trim(),
    entries,
    cover,
    paper,
  };
}

export type BookOrder = ReturnType<typeof useBookOrder>;

/** Its dates and its length. Undefined if the entries make no book. */
export function useBookOutline(order: BookOrder) {
  // Laying out a year takes a moment, which each tick on another screen must not wait for.
  const entries = useLastDefined(useIsFocused() ? order.entries : undefined);
  const {set, paper} = order;
  const account = useAccount();
  return useMemo(() => {
    if (!entries?.length || entries.length > TRANSFER_LIMITS.bookEntries)
      return undefined;
    const book = planBook(selectEntries(account, {title: '', entries}), {
      set,
      paper,
    });
    return {story: book.story, pages: countPages(book)};
  }, [account, set, entries, paper]);
}
