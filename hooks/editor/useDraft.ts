import {createContext, use, useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';

import type {Draft} from '@/domain/draft';
import type {Entry} from '@/domain/records/schemas';
import type {DraftsState} from '@/services/drafts/openDrafts';
import {getDraft, useDraftStore} from '@/store/draftStore';

type DraftSource = (state: DraftsState) => Draft;

export const DraftContext = createContext<DraftSource | null>(null);

/** Goes on giving the draft as it last was, while its editor slides away. */
function followDraft(id: string): DraftSource | null {
  const first = getDraft(id);
  if (!first) return null;
  let last = first;
  return ({drafts}) => (last = drafts[id] ?? last);
}

export const useDraftSource = (id: string) =>
  useMemo(() => followDraft(id), [id]);

/**
 * A part of the editor's draft. Each field reads only its own part, so a
 * keystroke redraws nothing else.
 */
export function useDraft<Part>(select: (draft: Draft) => Part) {
  const source = use(DraftContext);
  if (!source) throw new Error('Only the editor has a draft.');
  return useDraftStore(useShallow(state => select(source(state))));
}

export const useDraftId = () => useDraft(({entry}) => entry.id);

/** These fields of the draft's entry, with its id. */
export const useEntryFields = <Field extends keyof Entry>(...fields: Field[]) =>
  useDraft(
    ({entry}) =>
      Object.fromEntries(
        ['id' as const, ...fields].map(field => [field, entry[field]]),
      ) as Pick<Entry, 'id' | Field>,
  );
