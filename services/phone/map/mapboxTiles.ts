import {offlineManager} from '@rnmapbox/maps';
import pLimit from 'p-limit';

import type {Scheme} from '@/constants/theme';
import type {Box} from '@/domain/places/cell';
import type {Downloading, TileStore} from '@/services/areas/tileStore';
import {pause} from '@/services/slices';

import {styleUrlOf} from './mapStyle';

const SCHEMES: Scheme[] = ['light', 'dark'];
/** iOS crashes unless both are given. Closer in, the deepest tiles are enlarged. */
const ZOOMS = {minZoom: 0, maxZoom: 14};
const POLL_MS = 500;
/** Without a connection Mapbox waits for ever. */
const STALL_MS = 120_000;

type Counts = Record<
  'requiredResourceCount' | 'completedResourceCount' | 'completedResourceSize',
  number
>;

/** A pack's name is its area's id, a slash, and what sets it apart. */
const areaOf = (packName: string) => packName.split('/')[0];

const listPackNames = async () =>
  (await offlineManager.getPacks()).map((pack): string => pack.name);

// The library rejects when a pack is deleted twice at once.
const queue = pLimit(1);

/** Deleting a pack also ends its download. */
const remove = (id: string) =>
  queue(async () => {
    for (const name of await listPackNames())
      if (areaOf(name) === id) await offlineManager.deletePack(name);
  });

/**
 * The library's events cannot tell the end. It drops those that come before
 * createPack resolves, as they do when the tiles are there already, and it
 * stops listening at "0 of 0", which it takes for complete. So this asks too.
 */
async function downloadPack(
  name: string,
  {scheme, box: [west, south, east, north]}: {scheme: Scheme; box: Box},
  {onProgress, signal}: Downloading,
) {
  const heard = {fraction: 0, bytes: 0, quietMs: 0, failure: '', isDone: false};

  function hear(counts: Counts) {
    if (!counts.requiredResourceCount) return;
    const fraction =
      counts.completedResourceCount / counts.requiredResourceCount;
    if (counts.completedResourceSize > heard.bytes) heard.quietMs = 0;
    heard.bytes = Math.max(heard.bytes, counts.completedResourceSize);
    // More may turn out to be required, but the bar never goes back.
    heard.isDone = fraction >= 1;
    if (!heard.isDone) heard.fraction = Math.max(heard.fraction, fraction);
  }

  try {
    await offlineManager.createPack(
      {
        ...ZOOMS,
        name,
        styleURL: styleUrlOf(scheme),
        bounds: [
          [east, north],
          [west, south],
        ],
      },
      (_pack, counts) => hear(counts),
      (_pack, {message}) => (heard.failure = message),
    );
    const pack = await offlineManager.getPack(name);
    while (!heard.isDone) {
      onProgress(heard.fraction);
      await pause(POLL_MS);
      // It rejects until the pack has reached the tile store.
      await pack?.status().then(hear, () => {});
      if (signal.aborted) throw new Error('The download was stopped.');
      if (heard.failure) throw new Error(heard.failure);
      if ((heard.quietMs += POLL_MS) > STALL_MS)
        throw new Error('The map stopped arriving.');
    }
    return heard.bytes;
  } finally {
    offlineManager.unsubscribe(name);
  }
}

export const mapboxTiles: TileStore = {
  remove,
  list: async () => (await listPackNames()).map(areaOf),

  async download(id, boxes, {onProgress, signal}) {
    const parts = SCHEMES.flatMap(scheme => boxes.map(box => ({scheme, box})));
    const bytes = {light: 0, dark: 0};
    // A killed app leaves half a download.
    await remove(id);
    try {
      for (const [done, part] of parts.entries()) {
        // A new name, since an earlier try's "cancelled" may be yet to come.
        const name = [id, done, Date.now()].join('/');
        bytes[part.scheme] += await downloadPack(name, part, {
          signal,
          onProgress: fraction => onProgress((done + fraction) / parts.length),
        });
      }
    } catch (error) {
      await remove(id);
      throw error;
    }
    // The themes draw the same tiles, which are stored once.
    return Math.max(bytes.light, bytes.dark);
  },
};
