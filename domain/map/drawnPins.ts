import * as v from 'valibot';

import {collectionOf} from './features';

/** Pins and clusters as a map engine drew them, without what is the engine's own. */
export const DrawnPinsSchema = v.array(
  v.object({
    type: v.literal('Feature'),
    geometry: v.object({
      type: v.literal('Point'),
      coordinates: v.tuple([v.number(), v.number()]),
    }),
    properties: v.pipe(
      v.record(v.string(), v.unknown()),
      v.transform(({cluster_id: _, ...ours}) => ours),
    ),
  }),
);

export type DrawnPins = v.InferOutput<typeof DrawnPinsSchema>;

/** An engine lists a pin once for each tile that it reaches into. */
export const collectionOfDrawn = (pins: DrawnPins) =>
  collectionOf([...new Set(pins.map(pin => JSON.stringify(pin)))]);
