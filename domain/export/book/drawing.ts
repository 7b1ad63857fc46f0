import {MOOD_LOOKS} from '@/constants/looks';
import {PALETTES} from '@/constants/theme';

import {hasPlace} from '../../entry';
import {mercatorY} from '../../map/camera';
import type {Entry} from '../../records/schemas';
import {routeLines} from '../../walks/route';

type Position = [number, number];

const PADDING = 14;

export const colorOf = ({mood}: Entry) =>
  mood ? MOOD_LOOKS[mood].color : PALETTES.light.accent;

const project = ([lng, lat]: Position): Position => [lng / 360, mercatorY(lat)];

/** Centres the positions in a box, as large as they fit. */
function fitTo(positions: Position[], box: Position) {
  const spans = box.map((side, axis) => {
    const low = positions.reduce(
      (least, at) => Math.min(least, at[axis]),
      Infinity,
    );
    const high = positions.reduce((most, at) => Math.max(most, at[axis]), low);
    return {
      middle: (low + high) / 2,
      scale: (side - 2 * PADDING) / (high - low || 1e-9),
    };
  });
  const scale = Math.min(...spans.map(span => span.scale));
  return (position: Position) =>
    position.map((value, axis) =>
      (box[axis] / 2 + (value - spans[axis].middle) * scale).toFixed(1),
    );
}

/**
 * The entries' routes and pins as SVG, with a trail from pin to pin. There is no
 * map under them, since tiles would tell their server where the diarist has been.
 */
export function drawing(entries: readonly Entry[], box: Position) {
  const shapes = entries.filter(hasPlace).map(entry => ({
    color: colorOf(entry),
    pin: project([entry.lng, entry.lat]),
    lines: routeLines(entry.route, entry.lng).map(line => line.map(project)),
  }));
  const place = fitTo(
    shapes.flatMap(({pin, lines}) => [pin].concat(...lines)),
    box,
  );

  const routes = shapes.flatMap(({color, lines}) =>
    lines.map(line => {
      const points = line
        .map(position => place(position).join())
        .filter((point, index, all) => point !== all[index - 1]);
      return `<polyline points="${points.join(' ')}" stroke="${color}"/>`;
    }),
  );
  const pins = shapes.map(({color, pin}) => {
    const [x, y] = place(pin);
    return `<circle cx="${x}" cy="${y}" r="4" fill="${color}"/>`;
  });
  const trail =
    shapes.length > 1
      ? `<path d="M${shapes.map(({pin}) => place(pin)).join(' ')}"/>`
      : '';
  return `<svg viewBox="0 0 ${box.join(' ')}">${trail}${routes.join('')}${pins.join('')}</svg>`;
}
