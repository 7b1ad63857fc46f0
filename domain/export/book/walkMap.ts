import simplify from 'simplify-js';

import {colorOf, markup} from './markup';
import type {Formats} from '../../formats';
import {
  createProjection,
  metresPerPixel,
  regionToFit,
  type Size,
} from '../../map/camera';
import type {Entry} from '../../records/schemas';
import {describeTravel} from '../../walks/describeLength';
import {decodeRoute, linesOf} from '../../walks/route';

type Spot = {x: number; y: number};

const INSET = 9;
/** For the names of its ends. */
const CLEAR = {top: 22, bottom: 22, left: 30, right: 30};
const LONGEST_SCALE = 0.18;
/** Ends that are closer than this share a label. */
const ROUND_TRIP = 26;

/** Above or below the end, whichever the route leaves free. */
function labelEnd(words: string, line: Spot[]) {
  const [end] = line;
  const along = line.find(({y}) => Math.abs(y - end.y) > 4) ?? end;
  return markup`<text class="name" text-anchor="middle" x="${end.x}" y="${end.y + (along.y < end.y ? 13 : -8)}">${words}</text>`;
}

/** A walk on squared paper, whose squares are as long as its scale. */
export function drawWalk(entry: Entry, size: Size, formats: Formats) {
  const {width, height} = size;
  const segments = decodeRoute(entry.route);
  if (!segments.length) return undefined;
  const region = regionToFit(segments.flat(), size, CLEAR);
  const project = createProjection(region, size);
  const lines = linesOf(segments, region.lng).map(line =>
    simplify(
      line.map(([lng, lat]) => {
        const [x, y] = project({lat, lng});
        return {x, y};
      }),
      0.2,
    ),
  );
  const route = lines.map(
    line => markup`M${line.map(({x, y}) => markup`${x} ${y} `)}`,
  );
  const outward = lines.flat();
  const back = [...outward].reverse();
  const [[start], [end]] = [outward, back];

  const scaleM = formats.roundDistance(
    width * LONGEST_SCALE * metresPerPixel(region),
  );
  const square = scaleM / metresPerPixel(region);
  const steps = (length: number) =>
    Array.from({length: Math.ceil(length / square)}, (_, at) => at * square);

  return markup`<svg class="walk" viewBox="0 0 ${width} ${height}">
<path class="squares" d="${steps(width).map(x => markup`M${INSET + x} 0V${height}`)}${steps(height).map(y => markup`M0 ${height - INSET - y}H${width}`)}"/>
<path class="casing" d="${route}"/><path class="route" stroke="${colorOf(entry.mood)}" d="${route}"/>
<circle class="end" cx="${end.x}" cy="${end.y}" r="3.8"/><circle class="start" cx="${start.x}" cy="${start.y}" r="2.8"/>
${
  Math.hypot(start.x - end.x, start.y - end.y) < ROUND_TRIP
    ? labelEnd('Start and end', outward)
    : [labelEnd('Start', outward), labelEnd('End', back)]
}
<text class="length" x="${INSET + 3}" y="${INSET + 7}">${describeTravel(entry, formats)}</text>
<path class="scale" d="M${INSET} ${height - INSET - 3}v3h${square}v-3"/>
<text x="${INSET + square + 4}" y="${height - INSET + 1}">${formats.distance(scaleM)}</text></svg>`;
}
