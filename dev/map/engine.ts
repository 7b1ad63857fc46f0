import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

import {unzipSync} from 'fflate';
import {
  addProtocol,
  Map as MapLibre,
  type StyleSpecification,
} from 'maplibre-gl';

import {MARKER_IMAGES} from '@/assets/map';
import {ZOOM} from '@/domain/map/camera';

import {SQUARE_IMAGE} from './basemapStyle';
import {packUrl, savedTiles} from './savedTiles';
import {packOf, type TileId} from './tileSets';

const packs = new Map<string, Promise<Uint8Array>>();

async function fetchPack(name: string) {
  const response =
    (await caches.match(packUrl(name))) ?? (await fetch(packUrl(name)));
  return new Uint8Array(await response.arrayBuffer());
}

addProtocol('basemap', async ({url}) => {
  const tile = url.replace('basemap://', '');
  const name = packOf(tile.split('/').slice(1).map(Number) as TileId);
  const pack = packs.get(name) ?? fetchPack(name);
  packs.set(name, pack);
  pack.catch(() => packs.delete(name));
  const found = unzipSync(await pack, {filter: file => file.name === tile});
  return {data: found[tile]?.buffer ?? new ArrayBuffer(0)};
});

const images = new Map<string, HTMLImageElement>();

/** Pins must wait for this, since MapLibre asks for each image only once. */
export const imagesLoaded = Promise.allSettled(
  Object.entries({...MARKER_IMAGES, square: SQUARE_IMAGE}).map(
    async ([name, {uri}]) => {
      const image = Object.assign(new Image(), {src: uri});
      await image.decode();
      images.set(name, image);
    },
  ),
);

function createMap(interactive: boolean) {
  const container = document.createElement('div');
  const map = new MapLibre({
    container,
    interactive,
    maxZoom: ZOOM.closest,
    maxPitch: 0,
    dragRotate: false,
    fadeDuration: 0,
    trackResize: false,
    validateStyle: false,
    attributionControl: {compact: false},
  });
  // A map that was given back has no size. Following that would redraw it twice.
  new ResizeObserver(() => {
    const {clientWidth: width, clientHeight: height} = container;
    const canvas = map.getCanvas();
    const fits = width === canvas.clientWidth && height === canvas.clientHeight;
    if (width && !fits) map.resize();
  }).observe(container);
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('styleimagemissing', ({id}) => {
    const image = images.get(id);
    if (image) map.addImage(id, image);
  });
  // As an error, a tile that fails offline would cover the app with LogBox.
  map.on('error', ({error}) => console.warn(error));
  // The browser tests ask it what is drawn.
  Object.assign(container, {map});
  return map;
}

const BLANK: StyleSpecification = {version: 8, sources: {}, layers: []};

// Compiling a new map's shaders takes seconds without a GPU, so maps are reused.
const spare = {interactive: [] as MapLibre[], still: [] as MapLibre[]};

export function borrowMap(host: HTMLElement, interactive: boolean) {
  const shelf = interactive ? spare.interactive : spare.still;
  const map = shelf.pop() ?? createMap(interactive);
  host.append(map.getContainer());
  map.resize();
  return {
    map,
    giveBack() {
      map.stop().setStyle(BLANK, {diff: false});
      map.getContainer().remove();
      shelf.push(map);
    },
  };
}

export async function clearData() {
  packs.clear();
  await Promise.all((await savedTiles.list()).map(savedTiles.remove));
}
