import {atOffset, MINUTE_MS} from '@/domain/dates';
import {elapsedMs, joinLegs, newRecording} from '@/domain/walks/recording';
import {metresAlong} from '@/domain/walks/route';
import {createRecorder} from '@/services/walks/recorder';
import {createRecordingStorage} from '@/services/walks/recordingStorage';

import {UID} from '../../support/entries';
import {createFakeTracker} from '../../support/fakeTracker';
import {createMemoryStorage} from '../../support/memoryStorage';
import {ramble, spot} from '../../support/walks';

let storage, tracker, recorder, onFailure;

const run = () =>
  recorder.run(UID, newRecording('walk', atOffset(Date.now(), 0)));
const northwards = (...metres) => metres.map(north => spot(north));

async function pass(points, accuracyM = 5) {
  for (const point of points) {
    jest.advanceTimersByTime(3000);
    await recorder.addFixes([{...point, accuracyM, at: Date.now()}]);
  }
}

async function recorded() {
  const {fullLegs, leg} = await recorder.read(UID);
  return joinLegs([
    ...(await createRecordingStorage(storage, UID).readFullLegs(fullLegs)),
    leg,
  ]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  [storage, tracker, onFailure] = [
    createMemoryStorage(),
    createFakeTracker(),
    jest.fn(),
  ];
  recorder = createRecorder(storage, tracker);
  recorder.watch(UID, {onChange() {}, onFailure});
  await run();
});

describe.each([90, 150, 4000])('a fix that is %i m wide of the way', east => {
  test('is dropped in the middle of a walk, and so are two in a row', async () => {
    await pass([
      ...northwards(0, 10, 20),
      spot(25, east),
      spot(30),
      spot(35, east),
      spot(45, east),
      spot(50),
    ]);
    expect(await recorded()).toEqual([northwards(0, 10, 20, 30, 50)]);
  });

  test('is dropped when it is the first or the last', async () => {
    await pass([spot(0, east), ...northwards(0, 10, 20), spot(20, east)]);
    expect(await recorded()).toEqual([northwards(0, 10, 20)]);
  });
});

test('vague, invalid, stale and repeated fixes are dropped', async () => {
  await recorder.addFixes([{...spot(-10), accuracyM: 5, at: Date.now() - 1}]);
  await pass(northwards(0, 10, 20));
  await recorder.addFixes([{...spot(30), accuracyM: 5, at: Date.now()}]);
  await pass(northwards(100), 65);
  await pass(northwards(30), -1);
  await pass([{lat: NaN, lng: 0}]);
  expect(await recorded()).toEqual([northwards(0, 10, 20)]);
});

test('ten minutes at a café add no distance and do not break the line', async () => {
  await pass(northwards(0, 10, 20));
  await pass(
    Array.from({length: 200}, (_, step) =>
      spot(20 + 9 * Math.sin(step), 9 * Math.cos(step)),
    ),
    15,
  );
  await pass(northwards(30));
  expect(await recorded()).toEqual([northwards(0, 10, 20, 30)]);
});

test('a tram that gathers pace is followed', async () => {
  const ride = northwards(0, 10, 20, 45, 100, 170, 240);
  await pass(ride);
  expect(await recorded()).toEqual([ride]);
});

test('nothing is recorded during a pause, or joined across it', async () => {
  await pass(northwards(0, 10, 20));
  await recorder.pause(UID);
  expect(tracker.stop).toHaveBeenCalled();
  await pass(northwards(30));
  await run();
  await pass(northwards(40, 50, 60));

  const recording = await recorder.read(UID);
  expect(await recorded()).toEqual([
    northwards(0, 10, 20),
    northwards(40, 50, 60),
  ]);
  expect(recording.distanceM).toBeCloseTo(40);
  expect(elapsedMs(recording, Date.now())).toBe(18_000);
});

test('a long silence or a long leap starts a new segment', async () => {
  await pass(northwards(0, 10, 20));
  jest.advanceTimersByTime(5 * MINUTE_MS);
  await pass(northwards(60, 70, 80, 900, 910, 920));
  expect(await recorded()).toEqual([
    northwards(0, 10, 20),
    northwards(60, 70, 80),
    northwards(900, 910, 920),
  ]);
});

test('a long walk keeps every point, and its last fixes write no more than its first', async () => {
  const points = ramble(3000).filter((_, step) => step % 3 === 0);
  const setItem = jest.spyOn(storage, 'setItem');
  async function written(stretch) {
    setItem.mockClear();
    await pass(stretch);
    return setItem.mock.calls.reduce((sum, [, value]) => sum + value.length, 0);
  }
  const early = await written(points.slice(0, 200));
  await pass(points.slice(200, 800));
  expect(await written(points.slice(800))).toBeLessThan(early * 1.1);
  expect(await recorded()).toEqual([points]);
  expect((await recorder.read(UID)).distanceM).toBeCloseTo(
    metresAlong([points]),
  );

  await recorder.clear(UID);
  expect(storage.values.size).toBe(0);
});

test('a relaunch carries on soon after a kill, and stays paused a day later', async () => {
  await pass(northwards(0, 10, 20));
  await recorder.restore(UID);
  expect(tracker.start).toHaveBeenCalledTimes(2);

  jest.advanceTimersByTime(24 * 60 * MINUTE_MS);
  await recorder.restore(UID);
  expect(tracker.start).toHaveBeenCalledTimes(2);
  expect(await recorder.read(UID)).toMatchObject({
    runningSince: null,
    earlierMs: 9000,
  });
  expect(await recorded()).toEqual([northwards(0, 10, 20)]);
});

test("another account's launch stops the tracker, and sees nothing of the walk", async () => {
  const onChange = jest.fn();
  recorder.watch('other', {onChange, onFailure});
  await recorder.restore('other');
  expect(tracker.stop).toHaveBeenCalled();
  await pass(northwards(0, 10, 20));
  expect(onChange).not.toHaveBeenCalled();
  expect(await recorded()).toEqual([]);
});

test('a fix that comes after sign-out writes nothing', async () => {
  await recorder.stopTracking();
  storage.values.clear();
  await pass(northwards(0, 10, 20));
  expect(storage.values.size).toBe(0);
});

test('a full disk is reported, and the walk goes on once there is room', async () => {
  await pass(northwards(0, 10, 20));
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  await pass(northwards(30, 40));
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(await recorded()).toEqual([northwards(0, 10, 20, 40)]);
});

test('a tracker that will not start leaves no recording', async () => {
  await recorder.clear(UID);
  tracker.start.mockRejectedValueOnce(new Error('Not allowed'));
  await expect(run()).rejects.toThrow('Not allowed');
  expect(storage.values.size).toBe(0);
});

test('fixes of 65 m accuracy are a weak signal, until a better one comes', async () => {
  await pass(northwards(0, 70, 140), 65);
  expect(await recorder.read(UID)).toMatchObject({
    weakSignal: true,
    distanceM: 0,
  });
  await pass(northwards(150));
  expect((await recorder.read(UID)).weakSignal).toBe(false);
});

test.each([-60, -3, 3, 60])(
  'setting the clock by %i minutes on the way changes nothing',
  async minutes => {
    await pass(northwards(0, 10, 20));
    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
    await pass(northwards(30, 40, 50));

    expect(await recorded()).toEqual([northwards(0, 10, 20, 30, 40, 50)]);
    expect(elapsedMs(await recorder.read(UID), Date.now())).toBe(18_000);
  },
);

test('a rest that the phone sleeps through stays on the stopwatch', async () => {
  recorder = createRecorder(storage, {...tracker, sleepsBetweenFixes: true});
  await pass(northwards(0, 10, 20));
  // Only the wall clock runs on during sleep.
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await pass(northwards(30));
  expect(elapsedMs(await recorder.read(UID), Date.now())).toBe(612_000);
});
