import * as v from 'valibot';

import {
  legIsFull,
  LegSchema,
  onNextLeg,
  RecordingSchema,
  type Recording,
} from '@/domain/walks/recording';
import {services} from '@/services/services';
import {accountKey} from '@/services/storage/keys';
import {readValue, writeValue} from '@/services/storage/storedValue';

// Not under an account's prefix: the background task wakes with no session.
const WALKER_KEY = 'walker';

const key = (uid: string, name: string | number) =>
  accountKey(uid, `recording/${name}`);

/** The account whose walk the device is following. */
export const readWalker = () => readValue(WALKER_KEY, v.string());

export const writeWalker = (uid: string | null) =>
  uid
    ? writeValue(WALKER_KEY, uid)
    : services().storage.multiRemove([WALKER_KEY]);

export const readRecording = (uid: string) =>
  readValue(key(uid, 'head'), RecordingSchema);

export const writeRecording = (uid: string, recording: Recording) =>
  writeValue(key(uid, 'head'), recording);

/** The leg counts only once the recording that is returned has been written. */
export async function shelveFullLeg(uid: string, recording: Recording) {
  if (!legIsFull(recording)) return recording;
  await writeValue(key(uid, recording.fullLegs), recording.leg);
  return onNextLeg(recording);
}

export const readFullLegs = (uid: string, count: number, from = 0) =>
  Promise.all(
    Array.from(
      {length: count - from},
      async (_, index) =>
        (await readValue(key(uid, from + index), LegSchema)) ?? [],
    ),
  );

export async function removeRecording(uid: string) {
  const {storage} = services();
  // The head goes first, so that a kill never leaves half a walk.
  await storage.multiRemove([key(uid, 'head')]);
  const legs = (await storage.getAllKeys()).filter(stored =>
    stored.startsWith(key(uid, '')),
  );
  if (legs.length) await storage.multiRemove(legs);
}
