import type {
  Attachment,
  Collection,
  Entry,
  Group,
  Records,
  Version,
} from '@/domain/records';
import {liveRecord, type Row} from '@/domain/rows';
import {newestFirst, reviseTimeline, type Timeline} from '@/domain/timeline';
import {Diary} from '@/services/diary/diary';
import type {Committed, LocalStore} from '@/services/diary/localStore';
import {services} from '@/services/services';

import {createAccountStore} from './createAccountStore';

type DiaryState = {
  status: 'loading' | 'ready' | 'failed';
  /** Null until it is ready. */
  diary: Diary | null;
  entries: Timeline;
  groups: readonly Group[];
  /** Newest first. */
  versions: readonly Version[];
  /** By entry, in order. Changed in place, so select a list and not the map. */
  attachments: Map<string, readonly Attachment[]>;
};

/** What the local store holds, shaped for screens. It follows every commit. */
export const useDiaryStore = createAccountStore<DiaryState>(() => ({
  status: 'loading',
  diary: null,
  entries: [],
  groups: [],
  versions: [],
  attachments: new Map(),
}));

const NONE: readonly Attachment[] = [];

export const selectEntry =
  (id: string) =>
  (state: DiaryState): Entry | undefined =>
    liveRecord(state.diary?.store.row('entries', id));

export const selectAttachments = (entryId: string) => (state: DiaryState) =>
  state.attachments.get(entryId) ?? NONE;

/** A deleted group's id stays on its entries, and reads as no group. */
export const selectGroup = (id: string | null) => (state: DiaryState) =>
  state.groups.find(group => group.id === id);

let opening: Promise<Diary> | undefined;

/** The signed-in diary, once it has loaded. */
export const currentDiary = () =>
  opening ?? Promise.reject(new Error('No diary is open.'));

export async function openDiary(uid: string) {
  useDiaryStore.setState({status: 'loading'});
  const attempt = Diary.open(uid, {
    storage: services().storage,
    now: () => Date.now(),
  });
  opening = attempt;
  const diary = await attempt.catch(() => null);
  if (opening !== attempt) return;
  if (!diary) return useDiaryStore.setState({status: 'failed'});

  const {store} = diary;
  store.subscribe(changes => follow(store, changes));
  useDiaryStore.setState({
    status: 'ready',
    diary,
    entries: store.records('entries').sort(newestFirst),
    groups: groupsOf(store),
    versions: versionsOf(store),
    attachments: reviseAttachments(new Map(), [], store.records('attachments')),
  });
}

/** Resolves once nothing more can be written to it. */
export async function closeDiary() {
  const closing = opening;
  opening = undefined;
  await (await closing?.catch(() => null))?.store.close();
}

const groupsOf = (store: LocalStore) =>
  store
    .records('groups')
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));

const versionsOf = (store: LocalStore) =>
  store.records('versions').sort((a, b) => b.keptAt - a.keptAt);

function follow(store: LocalStore, changes: Committed[]) {
  const state = useDiaryStore.getState();
  const entries = difference(changes, 'entries');
  const attachments = difference(changes, 'attachments');
  useDiaryStore.setState({
    ...(entries && {entries: reviseTimeline(state.entries, ...entries)}),
    ...(attachments && {
      attachments: reviseAttachments(state.attachments, ...attachments),
    }),
    ...(difference(changes, 'groups') && {groups: groupsOf(store)}),
    ...(difference(changes, 'versions') && {versions: versionsOf(store)}),
  });
}

/** Records gone and added; null if at most their sync state changed. */
export function difference<C extends Collection>(
  changes: Committed[],
  collection: C,
) {
  const gone: Records[C][] = [];
  const added: Records[C][] = [];
  for (const change of changes) {
    if (change.collection !== collection) continue;
    const before = liveRecord(change.before as Row<C> | undefined);
    const after = liveRecord(change.after as Row<C> | undefined);
    if (before === after) continue;
    if (before) gone.push(before);
    if (after) added.push(after);
  }
  return gone.length || added.length ? ([gone, added] as const) : null;
}

function reviseAttachments(
  byEntry: DiaryState['attachments'],
  gone: Attachment[],
  added: Attachment[],
) {
  for (const {id, entryId} of gone) {
    const rest = (byEntry.get(entryId) ?? NONE).filter(
      other => other.id !== id,
    );
    byEntry.set(entryId, rest);
  }
  for (const attachment of added) {
    if (attachment.removedAt !== null) continue;
    const all = [...(byEntry.get(attachment.entryId) ?? NONE), attachment];
    byEntry.set(
      attachment.entryId,
      all.sort((a, b) => a.order - b.order),
    );
  }
  return byEntry;
}
