import {atOffset, DAY_MS} from '@/domain/dates';
import {createEntry} from '@/domain/entry';
import type {Attachment, Entry} from '@/domain/records/schemas';
import {sourceId} from '@/domain/sourceId';

import type {Act, Scene} from './scene';
import {UID} from './world';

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

const pickEntry = ({world, diary}: Scene) =>
  world.pick(diary.store.records('entries'));

async function save(
  {ledger, device, diary}: Scene,
  entry: Entry,
  opened: Entry | null,
  attachments: Attachment[] = [],
) {
  if (opened) ledger.triedToEdit.add(entry.id);
  await diary.saveEntry(entry, opened, attachments);
  if (entry !== opened) ledger.saves.push(entry);
  if (entry !== opened && opened)
    ledger.replaced.push({id: opened.id, text: opened.body});
  device.sync();
}

const saveWithPhoto = (scene: Scene, entry: Entry, opened: Entry | null) =>
  scene.media.whileAdding(async () => {
    const photo = await scene.media.createAttachment({
      id: scene.world.newId(),
      entryId: entry.id,
      order: 0,
      kind: 'photo',
      file: scene.device.makeJpeg().uri,
    });
    await save(scene, entry, opened, [photo]);
    scene.photos.saved.set(photo.id, photo);
  });

const addWord = (scene: Scene, opened: Entry) =>
  save(
    scene,
    {...opened, body: `${opened.body} ${scene.ledger.newWord()}`},
    opened,
  );

export const write: Act = scene => {
  const {world, ledger, device} = scene;
  const entry = entryAt(device.now(), world.newId(), ledger.newWord());
  return (world.chance(0.6) ? saveWithPhoto : save)(scene, entry, null);
};

/** Opens an editor, or saves the open one: anything may happen in between. */
export const edit: Act = scene => {
  const {app} = scene.device;
  const opened = app.editing;
  app.editing = opened ? undefined : pickEntry(scene);
  return opened && addWord(scene, opened);
};

export const editYearsAhead: Act = async scene => {
  const {ledger, device} = scene;
  const entry = pickEntry(scene);
  if (!entry) return;
  ledger.mayGoBack.add(entry.id);
  device.clockError = 3650 * DAY_MS;
  const saving = addWord(scene, entry);
  // Before any other step is taken, so that this save alone can be dated by it.
  setImmediate(() => (device.clockError = 0));
  await saving;
};

export const star: Act = async scene => {
  const id = pickEntry(scene)?.id;
  if (!id || id === IMPORTED_ID) return;
  scene.ledger.triedToEdit.add(id);
  await scene.diary.changeEntries([id], {starred: true});
  scene.ledger.starred.add(id);
};

export const attach: Act = scene => {
  const entry = pickEntry(scene);
  return entry && saveWithPhoto(scene, entry, entry);
};

export const moveOrRemovePhoto: Act = scene => {
  const {world, photos, device, diary} = scene;
  const photo = world.pick(diary.store.records('attachments'));
  const entry = photo && diary.store.record('entries', photo.entryId);
  if (!entry) return;
  if (photo.removedAt) return diary.restoreAttachment(photo.id);
  if (world.chance(0.5))
    return save(scene, entry, entry, [{...photo, order: photo.order + 1}]);
  photos.removed.add(photo.id);
  return save(scene, entry, entry, [{...photo, removedAt: device.now()}]);
};

export const remove: Act = async scene => {
  const id = pickEntry(scene)?.id;
  if (!id) return;
  scene.ledger.triedToDelete.add(id);
  await scene.diary.deleteEntries([id]);
  // An undo may have come first, which leaves the way open for the next import.
  if (id !== IMPORTED_ID) scene.ledger.deleted.add(id);
  scene.device.sync();
};

export const restore: Act = ({world, ledger, diary}) => {
  const version = world.pick(diary.store.records('versions'));
  if (!version) return;
  ledger.mayGoBack.add(version.entry.id);
  return diary.restoreVersions([version.id]);
};

export const deleteForGood: Act = ({world, ledger, photos, diary}) => {
  const item = world.pick(diary.listDeleted());
  if (!item) return;
  photos.mayEnd.add(item.id);
  ledger.mayGoBack.add(item.id);
  if (!item.attachment)
    ledger.givenUp.push(...item.versions.map(({entry}) => entry));
  return diary.deleteForGood([item]);
};

export const lookUpPlaces: Act = ({diary}) =>
  diary.amend(
    'entries',
    diary.store.records('entries').map(({id}) => id),
    ({lookedUp}) =>
      lookedUp ? null : {lookedUp: true, autoNamed: true, placeName: 'Porto'},
  );

export const importOrUndo: Act = ({device, diary}) => {
  const row = diary.store.row('entries', IMPORTED_ID);
  return row?.imported
    ? diary.undoImported('entries', [IMPORTED_ID], row.record.updatedAt)
    : diary.addImported('entries', [
        entryAt(device.now(), IMPORTED_ID, 'imported'),
      ]);
};
