import {createStore} from 'zustand/vanilla';

import {sortGroups} from '@/domain/groups';
import {groupBy} from '@/domain/lists';
import {liveRecord, type Row} from '@/domain/records/rows';
import type {
  Attachment,
  Collection,
  Entry,
  Group,
  Records,
  Version,
} from '@/domain/records/schemas';
import type {AttachmentsByEntry} from '@/domain/story/covers';
import {newestFirst, reviseTimeline, type Timeline} from '@/domain/timeline';

import type {Committed, LocalStore} from './localStore';

export type DiaryState = {
  status: 'loading' | 'ready' | 'failed';
  /** Some of it cannot be read, so no entries does not mean an empty diary. */
  damaged: boolean;
  entries: Timeline;
  findEntry(id: string): Entry | undefined;
  groups: readonly Group[];
  /** Newest first. */
  versions: readonly Version[];
  /** The newest conflict that the diarist has not looked at or dismissed. */
  unreadConflict?: Version;
  /** By entry, in order. Changed in place, so select a list and not the map. */
  attachments: Map<string, readonly Attachment[]>;
  /** The same, but another object after each change, for what reads many entries'. */
  albums: AttachmentsByEntry;
};

export const initialDiaryState = (): DiaryState => ({
  status: 'loading',
  damaged: false,
  entries: [],
  findEntry: () => undefined,
  groups: [],
  versions: [],
  attachments: new Map(),
  albums: new Map(),
});

/** Records gone and added; null if at most their sync state changed. */
export function diffRecords<C extends Collection>(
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
  for (const {id, entryId} of gone)
    byEntry.set(
      entryId,
      (byEntry.get(entryId) ?? []).filter(other => other.id !== id),
    );
  const kept = groupBy(added, each =>
    each.removedAt === null ? each.entryId : null,
  );
  for (const [entryId, own] of kept)
    byEntry.set(
      entryId,
      (byEntry.get(entryId) ?? [])
        .concat(own)
        .sort((a, b) => a.order - b.order),
    );
  return {attachments: byEntry, albums: {get: (id: string) => byEntry.get(id)}};
}

/** What the local store holds, in the order that screens show it. */
export function createDiaryView(store: LocalStore) {
  const state = createStore(initialDiaryState);

  function listVersions() {
    const versions = store
      .records('versions')
      .sort((a, b) => b.keptAt - a.keptAt);
    const unreadConflict = versions.find(
      ({id}) => store.row('versions', id)?.unread,
    );
    return {versions, unreadConflict};
  }

  function follow(changes: Committed[]) {
    const shown = state.getState();
    const entries = diffRecords(changes, 'entries');
    const attachments = diffRecords(changes, 'attachments');
    state.setState({
      ...(entries && {entries: reviseTimeline(shown.entries, ...entries)}),
      ...(attachments && reviseAttachments(shown.attachments, ...attachments)),
      ...(diffRecords(changes, 'groups') && {
        groups: sortGroups(store.records('groups')),
      }),
      ...(changes.some(({collection}) => collection === 'versions') &&
        listVersions()),
    });
  }

  const rebuild = () =>
    state.setState({
      status: 'ready',
      damaged: store.damage.length > 0,
      entries: store.records('entries').sort(newestFirst),
      findEntry: id => store.record('entries', id),
      groups: sortGroups(store.records('groups')),
      ...listVersions(),
      ...reviseAttachments(new Map(), [], store.records('attachments')),
    });

  const ready = store.loaded.then(() => {
    store.subscribe(follow);
    rebuild();
  });
  ready.catch(() => state.setState({status: 'failed'}));

  return {state, ready, rebuild};
}
