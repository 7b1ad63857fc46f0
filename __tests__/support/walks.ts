const METRES_PER_DEGREE = 111_195.08;

export const START = {lat: 41.14, lng: -8.61};

/** So many metres from START. */
export const spot = (north: number, east = 0) => ({
  lat: START.lat + north / METRES_PER_DEGREE,
  lng:
    START.lng +
    east / METRES_PER_DEGREE / Math.cos((START.lat * Math.PI) / 180),
});

/** A winding track in steps of about 3 m. */
export function ramble(points: number) {
  let [north, east] = [0, 0];
  return Array.from({length: points}, (_, step) => {
    const heading = 2 * Math.sin(step / 17) + step / 900;
    north += 3 * Math.cos(heading);
    east += 3 * Math.sin(heading);
    return spot(north, east);
  });
}
