import type {Point} from '../../records/schemas';
import type {Job} from '../../transfer/job';

export type Fix = Point & {at: number};

const BLOCK = 3 * 4096;
const E7 = 1e7;
/** Seconds from here fit 32 bits until 2068. */
const EPOCH = Date.UTC(2000, 0);

/** A history's positions at 12 bytes each: as objects, millions would fill a phone. */
export function createFixes() {
  const blocks: Int32Array[] = [];
  let length = 0;

  return {
    add({at, lat, lng}: Fix) {
      if (length % BLOCK === 0) blocks.push(new Int32Array(BLOCK));
      blocks[blocks.length - 1].set(
        [(at - EPOCH) / 1000, Math.round(lat * E7), Math.round(lng * E7)],
        length % BLOCK,
      );
      length += 3;
    },

    /** In the order of the file, which need not be that of time. */
    async forEach(job: Job, visit: (fix: Fix) => void) {
      for (const [number, block] of blocks.entries()) {
        const end = Math.min(BLOCK, length - number * BLOCK);
        for (let at = 0; at < end; at += 3)
          visit({
            at: EPOCH + block[at] * 1000,
            lat: block[at + 1] / E7,
            lng: block[at + 2] / E7,
          });
        await job.advance(0);
      }
    },
  };
}
