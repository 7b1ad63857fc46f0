import * as v from 'valibot';
import {createStore} from 'zustand/vanilla';

import type {AccountContext} from '@/services/account/context';

const MAX_LISTED = 10;

const PastImportSchema = v.object({
  importedAt: v.number(),
  fileName: v.string(),
  /** Null until it has ended, so also if the app was closed during it. */
  imported: v.nullable(v.number()),
  cancelled: v.optional(v.boolean()),
  /** Its words were typed in Inkmile, so no file holds them. */
  isTyped: v.optional(v.boolean()),
});

export type PastImport = v.InferOutput<typeof PastImportSchema>;

export const initialHistoryState = () => ({history: [] as PastImport[]});

/** This device's latest imports, newest first. */
export function openImportHistory({storedValue, report}: AccountContext) {
  const state = createStore(initialHistoryState);
  const stored = storedValue('imports', v.array(PastImportSchema));

  stored
    .read()
    .then(
      (history = []) => state.setState({history}),
      report('Earlier imports cannot be listed.'),
    );

  return {
    state,

    /** The import that choosing this file again carries on, so that one Undo covers both. */
    findUnfinished: async (fileName: string) =>
      (await stored.read())?.find(
        past =>
          past.fileName === fileName &&
          (past.cancelled || past.imported === null),
      ),

    /** Null drops the import, which has nothing left to undo. */
    async note(importedAt: number, past: PastImport | null) {
      const others = ((await stored.read()) ?? []).filter(
        other => other.importedAt !== importedAt,
      );
      const history = past ? [past, ...others].slice(0, MAX_LISTED) : others;
      await stored.write(history);
      state.setState({history});
    },
  };
}
