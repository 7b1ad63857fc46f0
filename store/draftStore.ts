import {
  changedAttachments,
  finishedEntry,
  isChanged,
  type Draft,
  type DraftContent,
} from '@/domain/draft';
import {createEntry} from '@/domain/entry';
import type {Entry} from '@/domain/records';
import {filesWait, withItsFiles} from '@/domain/sync/undo';
import {hereAndNow, newId} from '@/services/device';
import {createDraftStorage} from '@/services/diary/draftStorage';
import {services} from '@/services/services';

import {createAccountStore} from './createAccountStore';
import {
  currentDiary,
  selectAttachments,
  selectEntry,
  useDiaryStore,
} from './diaryStore';
import {reportFailure} from './noticeStore';
import {currentUid} from './sessionStore';

type DraftState = {
  /** By entry id. An editor can open another entry's, so there may be several. */
  drafts: Partial<Record<string, Draft>>;
  /** Drafts that outlived the app, and whose editors are yet to reopen. */
  recovered: string[];
  /** A stored draft could not be read, so files that look unused may be its. */
  unreadable: boolean;
};

export const useDraftStore = createAccountStore<DraftState>(() => ({
  drafts: {},
  recovered: [],
  unreadable: false,
}));

export const getDraft = (id: string) => useDraftStore.getState().drafts[id];

const setDraft = (id: string, draft: Draft | undefined) =>
  useDraftStore.setState(({drafts}) => ({drafts: {...drafts, [id]: draft}}));

let storage: ReturnType<typeof createDraftStorage> | undefined;

export async function openDrafts(uid: string) {
  storage = createDraftStorage(services().storage, uid);
  const report = (error: unknown) => {
    useDraftStore.setState({unreadable: true});
    reportFailure('An unfinished entry could not be read.')(error);
  };
  const recovered: string[] = [];
  for (const result of (await storage.readAll().catch(report)) ?? []) {
    if (result.status === 'rejected') report(result.reason);
    else {
      setDraft(result.value.entry.id, result.value);
      recovered.push(result.value.entry.id);
    }
  }
  useDraftStore.setState({recovered});
}

export const closeDrafts = () => storage?.close();

function begin(content: DraftContent, isNew: boolean) {
  const {id} = content.entry;
  const existing = getDraft(id);
  if (!existing || !isChanged(existing))
    setDraft(id, {...content, isNew, opened: content});
  return id;
}

/** Returns the draft's id. */
export function draftNewEntry(fields: Partial<Entry>) {
  const when = hereAndNow();
  const entry = createEntry({
    id: newId(),
    userId: currentUid(),
    createdAt: when.occurredAt,
    ...when,
    ...fields,
  });
  return begin({entry, attachments: []}, true);
}

export const draftEdit = (entry: Entry) =>
  begin(
    {entry, attachments: selectAttachments(entry.id)(useDiaryStore.getState())},
    false,
  );

/** Does nothing once the draft has been saved or discarded. */
export function reviseDraft(
  id: string,
  revise: (draft: Draft) => Partial<Draft>,
) {
  const draft = getDraft(id);
  if (!draft) return;
  const revised = {...draft, ...revise(draft)};
  setDraft(id, revised);
  storage
    ?.write(id, isChanged(revised) ? revised : null)
    .catch(reportFailure('Your draft is not being kept.'));
}

export const changeEntry = (id: string, fields: Partial<Entry>) =>
  reviseDraft(id, ({entry}) => ({entry: {...entry, ...fields}}));

/** For what has no other copy: rejects unless the draft is on the disk. */
export async function keepDraft(id: string) {
  const draft = getDraft(id);
  if (draft) await storage?.write(id, draft);
}

/** Stores the entry. The draft stays until it is dropped. */
export async function saveDraft(draft: Draft) {
  const diary = await currentDiary();
  // Its import was undone on another device while the editor was open.
  const undone = draft.attachments.flatMap((each, order) =>
    filesWait(diary.store.row('attachments', each.id))
      ? withItsFiles({...each, order})
      : [],
  );
  await diary.saveEntry(
    finishedEntry(draft),
    draft.isNew ? null : draft.opened.entry,
    [...changedAttachments(draft, Date.now()), ...undone],
  );
}

/** A save that failed halfway may have stored a new entry's photos without it. */
async function dropStrayMedia(id: string) {
  const state = useDiaryStore.getState();
  const ids = selectAttachments(id)(state).map(each => each.id);
  if (!ids.length || !getDraft(id)?.isNew || selectEntry(id)(state)) return;
  if (!state.versions.some(({entry}) => entry.id === id))
    await state.diary?.remove('attachments', ids);
}

export async function dropDraft(id: string) {
  const report = reportFailure('The draft could not be cleared.');
  const erase = () => storage?.write(id, null).catch(report);
  await dropStrayMedia(id).catch(report);
  // The disk first, so that a draft seen to close never comes back after a kill.
  await erase();
  setDraft(id, undefined);
  // A late place name may have written it again meanwhile.
  await erase();
}
