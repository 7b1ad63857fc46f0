import type {Diary} from '@/services/diary/diary';

import {ACTS} from './acts';
import {Device} from './device';
import {write} from './entryActs';
import {disagree, Ledger} from './ledger';
import {PhotoLedger} from './photoLedger';
import type {Act} from './scene';
import {World} from './world';

const ACTS_PER_SCHEDULE = 60;
const MOST_STEPS_BETWEEN_ACTS = 24;
const CALM_ROUNDS = 10;
const MOST_CALM_STEPS = 5000;

export const FAULTS = [
  'devices disagree',
  'words lost',
  'edit undone',
  'photos lost',
  'false backups',
] as const;
type Fault = (typeof FAULTS)[number];

/** Syncs and uploads until a whole round changes nothing. False if that never comes. */
async function calmDown(world: World, devices: Device[]) {
  for (let round = 0; round < CALM_ROUNDS; round++) {
    const before = await world.server.readHead();
    for (const device of devices) {
      device.sync();
      device.app.engines?.media.retryUploads();
      if (!(await world.takeSteps(MOST_CALM_STEPS))) return false;
    }
    const isUnsent = devices.some(({app}) =>
      Object.values(app.engines!.diary.store.unsynced.counts()).some(Boolean),
    );
    if (!isUnsent && before?.seq === (await world.server.readHead())?.seq)
      return true;
  }
  return false;
}

async function runSchedule(world: World) {
  const ledger = new Ledger();
  const photos = new PhotoLedger(world);
  const {number, helpers} = world.random;
  const newDevice = () =>
    new Device(world, (path, {store}: Diary) =>
      photos.noteRemoval(path, store),
    );
  await world.server.openAccount();
  const devices = [newDevice(), newDevice(), newDevice()];

  async function perform(act: Act) {
    const device = helpers.arrayElement(devices);
    const {engines} = device.app;
    try {
      if (engines) await act({world, ledger, photos, device, ...engines});
    } catch (error) {
      // A full disk, a cut link or a refusal is shown to the diarist. A bug is not.
      if (error instanceof TypeError) throw error;
    }
  }

  for (let count = 0; count < ACTS_PER_SCHEDULE; count++) {
    await world.takeSteps(1 + number.int(MOST_STEPS_BETWEEN_ACTS));
    if (world.chance(0.8)) world.time += number.int(2000);
    void perform(count ? helpers.weightedArrayElement(ACTS) : write);
  }

  world.stormy = false;
  // A new device shows what the server holds.
  devices.push(newDevice());
  for (const device of devices)
    Object.assign(device, {online: true, diskFull: false});
  await world.takeSteps(MOST_CALM_STEPS);
  let isCalm = await calmDown(world, devices);
  // The daily check. Without a disaster, all must be true with no help from it.
  if (photos.disasters) {
    void devices[0].app.engines!.media.checkFiles();
    isCalm &&= await calmDown(world, devices);
  }

  // What counts is on the disks.
  devices.forEach(device => device.relaunch());
  await world.takeSteps(MOST_CALM_STEPS);
  const stores = devices.map(({app}) => app.engines!.diary.store);
  const found: Record<Fault, boolean> = {
    'devices disagree': !isCalm || disagree(stores),
    'words lost': ledger.lostWords(stores[0]),
    'edit undone': ledger.undidAnEdit(stores[0]),
    'photos lost': photos.lostPhotos(stores[0]),
    'false backups': photos.claimedFalsely || photos.isMistaken(stores[0]),
  };
  return FAULTS.filter(fault => found[fault]);
}

/** Schedule n has the seed `firstSeed + n`, so each can be run again alone. */
export async function soak(count: number, firstSeed: number) {
  const failures: {seed: number; faults: Fault[]}[] = [];
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    const world = new World(seed);
    const faults = await world.withOwnTime(() => runSchedule(world));
    if (faults.length) failures.push({seed, faults});
  }
  return failures;
}
