import {legsOf} from './legs';
import {
  createProjection,
  regionToFit,
  type Region,
  type Size,
} from '../map/camera';
import {CLOSEST_LAND_ZOOM, outlineLand} from '../map/land';
import type {Point} from '../records/schemas';
import {linesOf, type Segments} from '../walks/route';

/** A lone stop needs enough coast around it to say where it is. */
const countryZoom = ({height}: Size) => Math.log2(height / 17);

/** A map of some stops that needs no tiles, as SVG path data and positions. */
export function drawRoutePicture<S extends Point>(
  stops: readonly S[],
  size: Size,
) {
  const fitted = regionToFit(stops, size);
  const region: Region = {
    ...fitted,
    zoom: Math.min(
      stops.length > 1 ? fitted.zoom : countryZoom(size),
      CLOSEST_LAND_ZOOM,
    ),
  };
  const project = createProjection(region, size);
  const place = (segments: Segments) =>
    segments.flatMap(segment =>
      linesOf([segment], region.lng).map(line =>
        line.map(([lng, lat]) => project({lat, lng})),
      ),
    );

  return {
    land: outlineLand(region, size),
    legs: place(legsOf(stops))
      .map(
        line =>
          `M${line
            .flat()
            .map(value => value.toFixed(1))
            .join(' ')}`,
      )
      .join(''),
    stops: stops.map(stop => {
      const [[[x, y]]] = place([[stop]]);
      return {...stop, x, y};
    }),
  };
}
