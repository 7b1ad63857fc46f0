import {mercatorY} from '@/domain/map/camera';
import type {Box} from '@/domain/places/cell';
import type {TileStore} from '@/services/areas/tileStore';

import {packOf, TILE_SETS} from './tileSets';

const PREFIX = 'area/';

export const packUrl = (name: string) => `/basemap/${name}`;

/** A box is smaller than the deepest pack, so its corners touch all that it does. */
const listPacks = ([west, south, east, north]: Box) =>
  Array.from({length: TILE_SETS.land + 1}).flatMap((_, zoom) => {
    const tileAt = (share: number) =>
      Math.min(2 ** zoom - 1, Math.floor(share * 2 ** zoom));
    return [west, east].flatMap(lng =>
      [south, north].map(lat =>
        packOf([zoom, tileAt((lng + 180) / 360), tileAt(mercatorY(lat))]),
      ),
    );
  });

/** Stands in for Mapbox's offline packs, with one of the browser's caches for each area. */
export const savedTiles: TileStore = {
  async download(id, boxes, {onProgress, signal}) {
    const cache = await caches.open(PREFIX + id);
    const urls = [...new Set(boxes.flatMap(listPacks))].map(packUrl);
    let bytes = 0;
    for (const [done, url] of urls.entries()) {
      onProgress(done / urls.length);
      const pack = await (await fetch(url, {signal})).arrayBuffer();
      await cache.put(url, new Response(pack));
      bytes += pack.byteLength;
    }
    return bytes;
  },
  remove: async id => void (await caches.delete(PREFIX + id)),
  list: async () =>
    (await caches.keys())
      .filter(name => name.startsWith(PREFIX))
      .map(name => name.slice(PREFIX.length)),
};
