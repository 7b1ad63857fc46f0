import {createContext, use, useMemo, useRef} from 'react';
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
export function useEntryFields<Field extends keyof Entry>(...fields: Field[]) {
  const last = useRef<Pick<Entry, 'id' | Field>>(undefined);
  const names = ['id' as const, ...fields];
  return useDraft(({entry}) => {
    // Every field asks at every key, so an unchanged answer is not built again.
    if (
      !last.current ||
      names.some(name => last.current?.[name] !== entry[name])
    )
      last.current = Object.fromEntries(
        names.map(name => [name, entry[name]]),
      ) as Pick<Entry, 'id' | Field>;
    return last.current;
  });
}
