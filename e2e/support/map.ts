import {expect, type Page} from '@playwright/test';

import {storedValues} from './storage';

type Spot = {x: number; y: number};

/** Screens below the open one keep their maps in the page, hidden. */
const shownMap = (page: Page) =>
  page.locator('.maplibregl-map:visible:not([aria-hidden=true] *)').last();

/** The map is at rest. Pins follow a moment later, so poll `drawnPins`. */
export const mapDrawn = (page: Page) =>
  expect
    .poll(() =>
      shownMap(page).evaluate(
        ({map}) => map.loaded() && !!map.getLayer('land') && !map.isMoving(),
      ),
    )
    .toBe(true);

export const mapRegion = (page: Page) =>
  shownMap(page).evaluate(({map}) => ({
    ...map.getCenter().wrap(),
    zoom: map.getZoom(),
  }));

/** Returns once the app has stored where the map came to rest. */
export async function zoomMap(page: Page, zoom: number) {
  await shownMap(page).evaluate(({map}, to) => void map.setZoom(to), zoom);
  await expect
    .poll(async () => Object.values(await storedValues(page)).join())
    .toContain(`"zoom":${zoom}}`);
}

/** The latitude and longitude under a spot of the page. */
export const pointUnder = (page: Page, spot: Spot) =>
  shownMap(page).evaluate((element, {x, y}) => {
    const {left, top} = element.getBoundingClientRect();
    return {...element.map.unproject([x - left, y - top]).wrap()};
  }, spot);

/** Pins and clusters in view, from left to right, at their spots of the page. */
export const drawnPins = (page: Page) =>
  shownMap(page).evaluate(element => {
    const {map} = element;
    const {left, top} = element.getBoundingClientRect();
    const pins = new Map<string, Spot & {id?: string; count: number}>();
    for (const {layer, geometry, properties} of map.queryRenderedFeatures()) {
      if (!/(?<!last)-pin$|^cluster-disc$/.test(layer.id)) continue;
      const [lng, lat] = geometry.coordinates;
      const laps = Math.round((map.getCenter().lng - lng) / 360);
      const {x, y} = map.project([lng + 360 * laps, lat]);
      const {id, cluster_id, point_count: count = 1} = properties;
      pins.set(id ?? cluster_id, {x: x + left, y: y + top, id, count});
    }
    return [...pins.values()].sort((a, b) => a.x - b.x);
  });

/** How many walks are drawn as lines in view. */
export const drawnLines = (page: Page) =>
  shownMap(page).evaluate(
    ({map}) =>
      new Set(
        map
          .queryRenderedFeatures()
          .filter(({layer}) => layer.id.endsWith('-line'))
          .map(({properties}) => properties.id),
      ).size,
  );

export async function tapMap(page: Page, {x, y}: Spot) {
  await mapDrawn(page);
  await page.mouse.click(x, y);
}

export async function tapPin(page: Page, index = 0) {
  await expect.poll(async () => (await drawnPins(page))[index]).toBeDefined();
  await mapDrawn(page);
  await tapMap(page, (await drawnPins(page))[index]);
}

/** Holds until the editor has opened. */
export async function longPress(page: Page, {x, y} = {x: 195, y: 400}) {
  await mapDrawn(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForURL('**/editor/*', {waitUntil: 'commit'});
  await page.mouse.up();
}

/** The ids of the entries that a layer draws in view. */
export const drawnIn = (page: Page, layer: string) =>
  shownMap(page).evaluate(
    ({map}, id) =>
      map
        .queryRenderedFeatures({layers: [id]})
        .map(({properties}) => properties.id),
    layer,
  );

export const picturedPins = (page: Page) => drawnIn(page, 'entries-photo');
