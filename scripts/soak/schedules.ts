import {ACTS} from './acts';
import {Device} from './device';
import {Ledger, type Fault} from './ledger';
import {World} from './world';

const ACTS_PER_SCHEDULE = 70;
const MOST_STEPS_BETWEEN_ACTS = 16;
const CALM_ROUNDS = 3;

async function runSchedule(seed: number) {
  const world = new World(seed);
  const ledger = new Ledger();
  const {number, helpers} = world.random;
  await world.server.openAccount();
  const devices = [new Device(world), new Device(world), new Device(world)];

  for (let act = 0; act < ACTS_PER_SCHEDULE; act++) {
    for (let steps = number.int(MOST_STEPS_BETWEEN_ACTS); steps >= 0; steps--)
      await world.step();
    if (world.chance(0.8)) world.time += number.int(2000);
    const device = helpers.arrayElement(devices);
    const {diary} = device.app;
    if (diary)
      helpers.weightedArrayElement(ACTS)({world, ledger, device, diary});
  }

  world.stormy = false;
  await world.finishSteps();
  // A new device shows what the server holds.
  devices.push(new Device(world));
  for (let round = 0; round < CALM_ROUNDS; round++)
    for (const device of devices) {
      device.online = true;
      device.sync();
      await world.finishSteps();
    }
  // What counts is on the disks.
  devices.forEach(device => device.relaunch());
  await world.finishSteps();
  return ledger.faults(devices.map(({app}) => app.diary!.store));
}

/** Schedule n has the seed `firstSeed + n`, so each can be run again alone. */
export async function soak(count: number, firstSeed: number) {
  const failures: {seed: number; faults: Fault[]}[] = [];
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    const faults = await runSchedule(seed);
    if (faults.length) failures.push({seed, faults});
  }
  return failures;
}
