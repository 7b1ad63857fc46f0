import {atOffset} from '@/domain/dates';
import {createEntry} from '@/domain/entry';
import {GROUP_COLORS, type Entry} from '@/domain/records/schemas';
import {sourceId} from '@/domain/sourceId';
import type {Diary} from '@/services/diary/diary';

import type {Device} from './device';
import type {Ledger} from './ledger';
import {UID, type World} from './world';

type Scene = {world: World; ledger: Ledger; device: Device; diary: Diary};
type Act = (scene: Scene) => unknown;

const IMPORTED_ID = sourceId('soak');

const entryAt = (now: number, id: string, body: string) =>
  createEntry({
    id,
    userId: UID,
    createdAt: now,
    ...atOffset(now, 0),
    lat: 1,
    lng: 2,
    body,
  });

async function save(
  {ledger, device, diary}: Scene,
  entry: Entry,
  opened: Entry | null,
) {
  await diary.saveEntry(entry, opened);
  ledger.saved(entry, opened);
  device.sync();
}

const write: Act = scene => {
  const {world, ledger, device} = scene;
  const id = world.random.string.uuid();
  return save(scene, entryAt(device.now(), id, ledger.newWord()), null);
};

/** Opens an editor, or saves the open one: anything may happen in between. */
const edit: Act = scene => {
  const {world, ledger, device, diary} = scene;
  const opened = device.app.editing;
  device.app.editing = opened
    ? undefined
    : world.pick(diary.store.records('entries'));
  if (opened)
    return save(
      scene,
      {...opened, body: `${opened.body} ${ledger.newWord()}`},
      opened,
    );
};

const remove: Act = async ({world, ledger, diary}) => {
  const entry = world.pick(diary.store.records('entries'));
  if (!entry) return;
  await diary.deleteEntries([entry.id]);
  // An undo may have come first, which leaves the way open for the next import.
  if (entry.id !== IMPORTED_ID) ledger.deleted(entry);
};

const restore: Act = ({world, ledger, diary}) => {
  const version = world.pick(diary.store.records('versions'));
  if (!version) return;
  ledger.restoring(version.entry.id);
  // It is refused if a pull takes the version away first.
  return diary.restoreVersions([version.id]).catch(() => {});
};

const erase: Act = ({world, ledger, diary}) => {
  const item = world.pick(diary.listDeleted());
  if (!item || item.attachment) return;
  ledger.deletingForGood(item.versions.map(({entry}) => entry));
  return diary.deleteForGood([item]);
};

const lookUpPlaces: Act = ({diary}) =>
  diary.amend(
    'entries',
    diary.store.records('entries').map(({id}) => id),
    ({lookedUp}) =>
      lookedUp ? null : {lookedUp: true, autoNamed: true, placeName: 'Porto'},
  );

const importOrUndo: Act = ({device, diary}) => {
  const row = diary.store.row('entries', IMPORTED_ID);
  return row?.imported
    ? diary.undoImported('entries', [IMPORTED_ID], row.record.updatedAt)
    : diary.addImported('entries', [
        entryAt(device.now(), IMPORTED_ID, 'imported'),
      ]);
};

const renameGroup: Act = ({ledger, diary}) =>
  diary.put('groups', [
    {
      id: 'group',
      userId: UID,
      updatedAt: 0,
      deleted: false,
      name: ledger.newWord(),
      color: GROUP_COLORS.Red,
      order: 0,
    },
  ]);

export const ACTS: {weight: number; value: Act}[] = [
  {weight: 3, value: write},
  {weight: 36, value: edit},
  {weight: 4, value: remove},
  {weight: 1, value: restore},
  {weight: 1, value: erase},
  {weight: 3, value: lookUpPlaces},
  {weight: 3, value: importOrUndo},
  {weight: 2, value: renameGroup},
  {weight: 30, value: ({device}) => device.sync()},
  {weight: 8, value: ({world, device}) => (device.online = world.chance(0.65))},
  {weight: 2, value: ({device}) => device.setClock()},
  {weight: 6, value: ({device}) => device.relaunch()},
];
