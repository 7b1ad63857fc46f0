import {createCityRegister} from '../../atlas/cities';
import type {PlacedEntry} from '../../entry';
import {sumBy} from '../../lists';
import type {Size} from '../../map/camera';
import {drawRoutePicture} from '../../story/routePicture';
import {stopsOf, TOWN_M} from '../../story/stops';
import type {Selection} from '../selection';
import {colorOf, markup} from './markup';
import {measureEms} from './textFit';

/** A town, however often the route comes back to it. */
type Place = {name: string; x: number; y: number; entries: PlacedEntry[]};

type Box = [left: number, top: number, right: number, bottom: number];

/** The map is drawn at twice its size, so that the whole world can fit a page. */
const FINENESS = 2;
const DOT = 8;
const LETTER = 16;

const overlap = (a: Box, b: Box) =>
  a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

export const sortByMostWritten = (places: readonly Place[]) =>
  [...places].sort((a, b) => b.entries.length - a.entries.length);

/** Each name goes on the first side of its dot that is free, or is left off. */
function placeNames(places: Place[], {width, height}: Size) {
  const dots = places.map(({x, y}): Box => [
    x - DOT,
    y - DOT,
    x + DOT,
    y + DOT,
  ]);
  const names: Box[] = [];
  return sortByMostWritten(places).map(({name, x, y}, rank) => {
    const length = measureEms(name) * LETTER * 1.05;
    const reach = DOT + 5;
    const above = [x - length / 2, y - reach - LETTER];
    const below = [x - length / 2, y + reach];
    // The route leaves towards the near places, so the name looks away from them.
    const pull = sumBy(
      places,
      other => (other.y - y) / (Math.hypot(other.x - x, other.y - y) ** 2 || 1),
    );
    const sides = [
      ...(pull < 0 ? [below, above] : [above, below]),
      [x + reach, y - LETTER / 2],
      [x - reach - length, y - LETTER / 2],
    ]
      .map(([left, top]): Box => [left, top, left + length, top + LETTER])
      .filter(box => box[0] > 0 && box[2] < width && box[3] < height);
    const box =
      sides.find(
        side => ![...dots, ...names].some(one => overlap(one, side)),
      ) ?? (rank ? undefined : sides[0]);
    if (!box || !name) return undefined;
    names.push(box);
    return markup`<text class="name" text-anchor="middle" font-size="${LETTER}" x="${box[0] + length / 2}" y="${box[3] - 3}">${name}</text>`;
  });
}

/**
 * The stops on the bundled coastlines, in a box of so many units. It uses no
 * tiles, which would tell their server where the diarist has been.
 */
export function drawRoute({entries}: Selection, box: Size) {
  const size = {width: box.width * FINENESS, height: box.height * FINENESS};
  const {land, legs, stops} = drawRoutePicture(
    stopsOf([...entries].reverse(), TOWN_M),
    size,
  );
  if (!stops.length) return undefined;

  const cities = createCityRegister();
  const byCity = new Map<unknown, Place>();
  for (const {x, y, entries} of stops) {
    const [first] = entries;
    const name = first.city ?? first.placeName ?? '';
    const key = cities.of(first) ?? first;
    if (!byCity.get(key)?.entries.push(...entries))
      byCity.set(key, {name, x, y, entries: [...entries]});
  }
  const places = [...byCity.values()];

  const dots = sortByMostWritten(places)
    .reverse()
    .map(
      ({x, y, entries: [{mood}]}) =>
        markup`<circle cx="${x}" cy="${y}" r="${DOT}" fill="${colorOf(mood)}"/>`,
    );
  return {
    places: places.filter(({name}) => name),
    map: markup`<svg class="map" viewBox="0 0 ${size.width} ${size.height}" preserveAspectRatio="xMidYMid slice"><path class="land" d="${land}"/><path class="legs" d="${legs}"/>${dots}${placeNames(places, size)}</svg>`,
  };
}
