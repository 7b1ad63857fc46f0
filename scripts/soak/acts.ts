import {DAY_MS} from '@/domain/dates';
import {LIMITS} from '@/domain/limits';
import {GROUP_COLORS, type Version} from '@/domain/records/schemas';
import {KEPT_MS} from '@/domain/sync/recentlyDeleted';

import * as entries from './entryActs';
import type {Act} from './scene';

const changeGroups: Act = async ({world, ledger, diary}) => {
  const groups = diary.store.records('groups');
  const color = GROUP_COLORS.Red;
  if (groups.length < 2)
    return diary.saveGroup({id: world.newId(), name: ledger.newWord(), color});

  const {id, name: text} = world.pick(groups)!;
  const name = `${text} ${ledger.newWord()}`;
  if (world.chance(0.4))
    return Promise.all(groups.map(group => diary.moveGroup(group.id, 0)));
  if (world.chance(0.4) && name.length <= LIMITS.groupName) {
    ledger.triedToEdit.add(id);
    await diary.saveGroup({id, name, color});
    return ledger.replaced.push({id, text});
  }
  ledger.triedToDelete.add(id);
  await diary.deleteGroups([id]);
  ledger.deleted.add(id);
};

/** As sign-out does. If it ends well, the device's word is held against the servers. */
const checkBackup: Act = async ({photos, diary, engine, media}) => {
  const {disasters} = photos;
  await engine.sync();
  const checked = diary.store.records('attachments');
  await media.checkFiles();
  if (disasters === photos.disasters && !media.state.getState().checkFailure)
    photos.claimedFalsely ||= photos.isMistaken(diary.store, checked);
};

const endDeleted: Act = async ({world: {server}, ledger, photos, secrets}) => {
  const all = {collection: 'versions', cursor: 0, head: Infinity} as const;
  for (const {data} of await secrets
    .openServer()
    .readPage({...all, size: Infinity})) {
    const {entry} = data as Partial<Version>;
    if (entry && photos.isOverdue(entry.id)) ledger.givenUp.push(entry);
  }
  await server.endDeleted();
};

const passAMonth: Act = async scene => {
  const {world, ledger, photos} = scene;
  world.time += KEPT_MS + DAY_MS;
  photos.noteMonth(ledger.triedToDelete);
  await world.server.openAccount();
  await endDeleted(scene);
};

const rollBackServer: Act = async ({world, ledger, photos}) => {
  const {rollBack, server} = world;
  if (!rollBack) return;
  world.rollBack = undefined;
  ledger.rolledBack = true;
  photos.disasters++;
  rollBack();
  await server.openAccount();
};

const loseAFile: Act = ({world, photos}) => {
  const {objects} = world.bucket;
  if (objects.delete(world.pick([...objects.keys()])!)) photos.disasters++;
};

export const ACTS: {weight: number; value: Act}[] = [
  {weight: 2, value: entries.write},
  {weight: 28, value: entries.edit},
  {weight: 0.3, value: entries.editYearsAhead},
  {weight: 2, value: entries.star},
  {weight: 2, value: entries.attach},
  {weight: 3, value: entries.moveOrRemovePhoto},
  {weight: 4, value: entries.remove},
  {weight: 3, value: entries.restore},
  {weight: 2, value: entries.deleteForGood},
  {weight: 2, value: entries.lookUpPlaces},
  {weight: 2, value: entries.importOrUndo},
  {weight: 7, value: changeGroups},
  {weight: 26, value: ({device}) => device.sync()},
  {weight: 2, value: checkBackup},
  {weight: 2, value: ({media}) => media.retryUploads()},
  {weight: 4, value: endDeleted},
  {weight: 1, value: passAMonth},
  {weight: 0.8, value: rollBackServer},
  {weight: 0.3, value: loseAFile},
  {weight: 7, value: ({world, device}) => (device.online = world.chance(0.65))},
  {
    weight: 3,
    value: ({world, device}) => (device.diskFull = world.chance(0.2)),
  },
  {weight: 2, value: ({device}) => device.setClock()},
  {weight: 5, value: ({device}) => device.relaunch()},
];
