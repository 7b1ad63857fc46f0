import {BackgroundLayer} from '@rnmapbox/maps';

import {SOURCE_IDS} from '@/services/map/sources';

const HIDDEN = {visibility: 'none'} as const;

export const anchorOf = (sourceId: string) => `${sourceId}-anchor`;

/**
 * An unseen layer for each source to stand on. At a style load iOS adds things
 * in the order in which they were mounted, and drops for good a layer whose
 * neighbour is not there yet. These are mounted first, and never again.
 */
export default function Anchors() {
  return SOURCE_IDS.map(id => (
    <BackgroundLayer key={id} id={anchorOf(id)} style={HIDDEN} />
  ));
}
