import {createStore} from 'zustand/vanilla';

import {
  changedAttachments,
  finishEntry,
  isChanged,
  type Draft,
  type DraftContent,
} from '@/domain/draft';
import {createEntry} from '@/domain/entry';
import type {Entry} from '@/domain/records/schemas';
import type {AccountContext} from '@/services/account/context';

import {createDraftStorage} from './draftStorage';

export type DraftsState = {
  /** By entry id. An editor can open another entry's, so there may be several. */
  drafts: Partial<Record<string, Draft>>;
  /** Drafts that outlived their editors, which are yet to reopen. */
  recovered: string[];
  /** A stored draft could not be read, so files that look unused may be its. */
  unreadable: boolean;
};

export const initialDraftsState = (): DraftsState => ({
  drafts: {},
  recovered: [],
  unreadable: false,
});

/** The entries that are being written or edited. Each change goes to the disk at once. */
export async function openDrafts(context: AccountContext) {
  const {uid, services, diary, view, lifetime, report, hereAndNow} = context;
  const state = createStore(initialDraftsState);
  const storage = createDraftStorage(services.storage, uid);
  lifetime.onEnd(storage.close);

  const get = (id: string) => state.getState().drafts[id];
  const set = (id: string, draft: Draft | undefined) =>
    state.setState(({drafts}) => ({drafts: {...drafts, [id]: draft}}));
  const attachmentsOf = (id: string) =>
    view.state.getState().attachments.get(id) ?? [];

  const listChanged = () =>
    Object.values(state.getState().drafts).flatMap(draft =>
      draft && isChanged(draft) ? draft.entry.id : [],
    );

  /** Asks for their editors to be shown. */
  const reopenEditors = (ids: string[]) =>
    state.setState(({recovered}) => ({recovered: [...recovered, ...ids]}));

  function noteUnreadable(error: unknown) {
    state.setState({unreadable: true});
    report('An unfinished entry could not be read.')(error);
  }

  async function load() {
    const {results, hadDamage} = await storage.readAll();
    state.setState({unreadable: hadDamage});
    for (const result of results)
      if (result.status === 'rejected') noteUnreadable(result.reason);
      else set(result.value.entry.id, result.value);
    reopenEditors(Object.keys(state.getState().drafts));
  }

  function begin(content: DraftContent, isNew: boolean) {
    const {id} = content.entry;
    const existing = get(id);
    if (!existing || !isChanged(existing))
      set(id, {...content, isNew, opened: content});
    return id;
  }

  /** Does nothing once the draft has been saved or discarded. */
  function revise(id: string, change: (draft: Draft) => Partial<Draft>) {
    const draft = get(id);
    if (!draft) return;
    const revised = {...draft, ...change(draft)};
    storage
      .write(id, isChanged(revised) ? revised : null)
      .catch(report('Your draft is not being kept.'));
    set(id, revised);
  }

  /** A save that failed halfway may have stored a new entry's photos without it. */
  async function dropStrayMedia(id: string) {
    const {findEntry, versions} = view.state.getState();
    const ids = attachmentsOf(id).map(each => each.id);
    if (!ids.length || !get(id)?.isNew || findEntry(id)) return;
    if (!versions.some(({entry}) => entry.id === id))
      await diary.remove('attachments', ids);
  }

  await load().catch(noteUnreadable);

  return {
    state,
    get,
    listChanged,
    revise,
    reopenEditors,

    takeRecovered() {
      const {recovered} = state.getState();
      state.setState({recovered: []});
      return recovered;
    },

    /** Returns the draft's id. */
    beginNew(fields: Partial<Entry>) {
      const when = hereAndNow();
      const entry = createEntry({
        id: services.newId(),
        userId: uid,
        createdAt: when.occurredAt,
        ...when,
        ...fields,
      });
      return begin({entry, attachments: []}, true);
    },

    beginEdit: (entry: Entry) =>
      begin({entry, attachments: attachmentsOf(entry.id)}, false),

    changeEntry: (id: string, fields: Partial<Entry>) =>
      revise(id, ({entry}) => ({entry: {...entry, ...fields}})),

    /** For what has no other copy: rejects unless the draft is on the disk. */
    async flush(id: string) {
      const draft = get(id);
      if (draft) await storage.write(id, draft);
    },

    /** Stores the entry. The draft stays until it is dropped. */
    async save(draft: Draft) {
      await view.ready;
      // Tidied alike, so that only what the diarist changed differs.
      const opened = finishEntry({...draft, ...draft.opened});
      await diary.saveEntry(
        finishEntry(draft),
        draft.isNew ? null : opened,
        changedAttachments(draft, services.now()),
      );
    },

    async drop(id: string) {
      const reportFailure = report('The draft could not be cleared.');
      const erase = () => storage.write(id, null).catch(reportFailure);
      await dropStrayMedia(id).catch(reportFailure);
      // The disk first, so that a draft seen to close never comes back after a kill.
      await erase();
      set(id, undefined);
      // A late place name may have written it again meanwhile.
      await erase();
    },
  };
}

export type Drafts = Awaited<ReturnType<typeof openDrafts>>;
