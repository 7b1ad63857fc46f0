import {createBulkCommands} from './bulkCommands';
import {createEntryCommands} from './entryCommands';
import {createGroupCommands} from './groupCommands';
import {createImportCommands} from './importCommands';
import {LocalStore, type StoreOptions} from './localStore';
import {createRecordCommands} from './recordCommands';
import {createRestoreCommands} from './restoreCommands';

/**
 * The local store, which only services/ may touch, and the commands that change
 * it. A command that is given before the store has loaded waits for it.
 */
export function createDiary(uid: string, options: StoreOptions) {
  const store = new LocalStore(uid, options);
  return {
    store,
    ...createRecordCommands(store),
    ...createEntryCommands(store),
    ...createBulkCommands(store),
    ...createGroupCommands(store),
    ...createRestoreCommands(store),
    ...createImportCommands(store),
  };
}

export type Diary = ReturnType<typeof createDiary>;
