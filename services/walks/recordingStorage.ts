import {
  legIsFull,
  LegSchema,
  RecordingSchema,
  startNextLeg,
  type Recording,
} from '@/domain/walks/recording';
import {accountKey, type KeyValueStore} from '@/services/storage/keys';
import {createStoredValue} from '@/services/storage/storedValue';

/** One account's recording: a head that each fix rewrites, and the full legs. */
export function createRecordingStorage(storage: KeyValueStore, uid: string) {
  const prefix = accountKey(uid, 'recording/');
  const headKey = `${prefix}head`;
  const head = createStoredValue(storage, headKey, RecordingSchema);
  const legAt = (index: number) =>
    createStoredValue(storage, prefix + index, LegSchema);

  const listKeys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  const readFullLegs = (count: number, from = 0) =>
    Promise.all(
      Array.from(
        {length: count - from},
        async (_, index) => (await legAt(from + index).read()) ?? [],
      ),
    );

  return {
    read: head.read,
    write: head.write,
    readFullLegs,

    /** The leg counts only once the recording that is returned has been written. */
    async storeFullLeg(recording: Recording) {
      if (!legIsFull(recording)) return recording;
      await legAt(recording.fullLegs).write(recording.leg);
      return startNextLeg(recording);
    },

    /** Null unless the head is there and damaged. With no head, the walk was discarded. */
    async readLegsOfDamagedHead() {
      if ((await storage.getItem(headKey)) === null || (await head.read()))
        return null;
      const numbers = (await listKeys()).map(key =>
        Number(key.slice(prefix.length)),
      );
      return readFullLegs(
        Math.max(-1, ...numbers.filter(Number.isInteger)) + 1,
      );
    },

    async remove() {
      // The head goes first, so that a kill never leaves half a walk.
      await head.remove();
      const legs = await listKeys();
      if (legs.length) await storage.multiRemove(legs);
    },
  };
}
