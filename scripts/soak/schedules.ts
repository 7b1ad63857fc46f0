import {ACTS} from './acts';
import {Device} from './device';
import {
  answerApp,
  convertMedia,
  ENCRYPTION_ACTS,
  turnOn,
} from './encryptionActs';
import {write} from './entryActs';
import {disagree, Ledger} from './ledger';
import {PhotoLedger} from './photoLedger';
import type {Act} from './scene';
import {SecretLedger} from './secretLedger';
import {World} from './world';

const ACTS_PER_SCHEDULE = {plain: 60, encrypted: 80};
const MAX_STEPS_BETWEEN_ACTS = 24;
const CALM_ROUNDS = 10;
const MAX_CALM_STEPS = 5000;

export const FAULTS = [
  'devices disagree',
  'words lost',
  'edit undone',
  'photos lost',
  'false backups',
  'readable on the server',
] as const;
type Mode = keyof typeof ACTS_PER_SCHEDULE;
type Fault = (typeof FAULTS)[number];

/** Syncs and uploads until a whole round changes nothing. False if that never comes. */
async function syncUntilQuiet(
  world: World,
  devices: Device[],
  attend: (device: Device) => void,
) {
  for (let round = 0; round < CALM_ROUNDS; round++) {
    const before = world.server.peekHead();
    for (const device of devices) {
      attend(device);
      device.app.engines?.media.retryUploads();
      if (!(await world.takeSteps(MAX_CALM_STEPS))) return false;
    }
    const isUnsent = devices.some(({app}) =>
      Object.values(app.engines!.diary.store.unsynced.counts()).some(Boolean),
    );
    if (!isUnsent && before === world.server.peekHead()) return true;
  }
  return false;
}

async function runSchedule(world: World, mode: Mode) {
  const ledger = new Ledger();
  const photos = new PhotoLedger(world);
  const {number, helpers} = world.random;
  const secrets = new SecretLedger(world);
  const isEncrypted = mode === 'encrypted';
  const newDevice = (isOld = false) =>
    new Device(
      world,
      (path, {diary}) => photos.noteRemoval(path, diary.store),
      isOld,
    );
  await world.server.openAccount();
  const devices = [
    newDevice(),
    newDevice(),
    newDevice(isEncrypted && world.chance(0.3)),
  ];

  // For dormancy and for Start over, whenever its request lands.
  const {empty} = world.server.bucket;
  world.server.bucket.empty = () => {
    ledger.rolledBack = true;
    photos.disasters++;
    empty();
  };

  async function perform(act: Act, device = helpers.arrayElement(devices)) {
    const {engines} = device.app;
    try {
      if (engines)
        await act({world, ledger, photos, secrets, device, ...engines});
    } catch (error) {
      // A full disk, a cut link or a refusal is shown to the diarist. A bug is not.
      if (error instanceof TypeError) throw error;
    }
  }

  async function attend(device: Device) {
    if (!isEncrypted) return device.sync();
    for (const act of [answerApp, turnOn, convertMedia])
      await perform(act, device);
  }

  const acts = isEncrypted ? [...ACTS, ...ENCRYPTION_ACTS] : ACTS;
  for (let count = 0; count < ACTS_PER_SCHEDULE[mode]; count++) {
    await world.takeSteps(1 + number.int(MAX_STEPS_BETWEEN_ACTS));
    secrets.checkServer();
    if (world.chance(0.8)) world.time += number.int(2000);
    if (world.chance(0.1)) world.rollBack ??= world.server.takeBackup();
    void perform(count ? helpers.weightedArrayElement(acts) : write);
  }

  world.stormy = false;
  // A new device shows what the server holds.
  devices.push(newDevice());
  for (const device of devices)
    Object.assign(device, {online: true, diskFull: false}).update();
  await world.takeSteps(MAX_CALM_STEPS);
  let isCalm = await syncUntilQuiet(world, devices, attend);
  // The daily check. Without a disaster, all must be true with no help from it.
  if (photos.disasters) {
    void devices[0].app.engines!.media.checkFiles();
    isCalm &&= await syncUntilQuiet(world, devices, attend);
  }

  // What counts is on the disks.
  devices.forEach(device => device.relaunch());
  await world.takeSteps(MAX_CALM_STEPS);
  const stores = devices.map(({app}) => app.engines!.diary.store);
  const found: Record<Fault, boolean> = {
    'devices disagree': !isCalm || disagree(stores),
    'words lost': ledger.lostWords(stores[0]),
    'edit undone': ledger.undidAnEdit(stores[0]),
    'photos lost':
      photos.lostPhotos(stores[0]) ||
      (isEncrypted && !(await secrets.opensAllPhotos(devices.at(-1)!))),
    'false backups': photos.claimedFalsely || photos.isMistaken(stores[0]),
    'readable on the server': isEncrypted && secrets.wasReadable(devices),
  };
  return FAULTS.filter(fault => found[fault]);
}

/** Schedule n has the seed `firstSeed + n`, so each can be run again alone. */
export async function soak(
  count: number,
  firstSeed: number,
  mode: Mode = 'plain',
) {
  const failures: {seed: number; faults: Fault[]}[] = [];
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    const world = new World(seed);
    const faults = await world.withOwnTime(() => runSchedule(world, mode));
    if (faults.length) failures.push({seed, faults});
  }
  return failures;
}
