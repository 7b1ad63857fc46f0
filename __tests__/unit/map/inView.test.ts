import {anEntry} from '@/__tests__/support/entries';
import {wrapLongitude} from '@/domain/geo';
import {createProjection, regionToFit} from '@/domain/map/camera';
import {createRouteCollector, ROUTES_BUDGET} from '@/domain/map/routesInView';
import {encodeRoute} from '@/domain/walks/route';
import {createPhotoPins} from '@/services/map/photoPins';

const size = {width: 390, height: 560};
const PORTO = {lat: 41.15, lng: -8.61};

const aWalk = (id, {lat, lng}, fields) =>
  anEntry({
    ...{id, lat, lng, kind: 'walk'},
    ...encodeRoute([
      Array.from({length: 2000}, (_, step) => ({
        lat: lat + Math.sin(step / 9) * 0.0002,
        lng: wrapLongitude(lng + step * 0.00002),
      })),
    ]),
    ...fields,
  });

function drawn(entries, point, zoom) {
  const collector = createRouteCollector({region: {...point, zoom}, size});
  entries.forEach(collector.add);
  return collector.geojson();
}

const pointsById = (...view) =>
  Object.fromEntries(
    JSON.parse(drawn(...view)).features.map(({properties, geometry}) => [
      properties.id,
      geometry.coordinates.flat().length,
    ]),
  );

test('only the routes in view are drawn, wherever their pins are', () => {
  const fiji = {lat: -16.8, lng: 179.98};
  const walks = [
    aWalk('here', PORTO),
    aWalk('pinned elsewhere', PORTO, {lat: 0, lng: 0}),
    aWalk('over the date line', fiji),
  ];
  expect(Object.keys(pointsById(walks, PORTO, 13))).toEqual([
    'here',
    'pinned elsewhere',
  ]);
  expect(Object.keys(pointsById(walks, {...fiji, lng: -179.99}, 17))).toEqual([
    'over the date line',
  ]);
});

test('a route has the detail that the zoom can show, and none where it would be a dot', () => {
  const at = zoom => pointsById([aWalk('walk', PORTO)], PORTO, zoom).walk;
  expect(at(4)).toBeUndefined();
  expect(at(10)).toBeLessThan(20);
  expect(at(17)).toBeGreaterThan(200);
});

test('1,100 walks of 2,000 points down one street stay within the budget', () => {
  const walk = aWalk('', PORTO);
  const walks = Array.from({length: 1100}, (_, id) => ({...walk, id: `${id}`}));
  expect(drawn(walks, PORTO, 18).length).toBeLessThan(ROUTES_BUDGET * 1.05);
});

test('Porto, Barcelona, Sydney and Honolulu are all in view', () => {
  const places = [
    PORTO,
    {lat: 41.39, lng: 2.17},
    {lat: -33.87, lng: 151.21},
    {lat: 21.31, lng: -157.86},
  ];
  const fitted = regionToFit(places, size);
  // An engine zooms in until the world fills its height.
  const zoom = Math.max(fitted.zoom, Math.log2(size.height / 512));
  const project = createProjection({...fitted, zoom}, size);
  for (const {lat, lng} of places) {
    const [x] = project({
      lat,
      lng: fitted.lng + wrapLongitude(lng - fitted.lng),
    });
    expect(Math.min(x, size.width - x)).toBeGreaterThan(24);
  }
});

describe('photo pins', () => {
  const albums = {
    get: entryId => [{id: `photo-${entryId}`, entryId, kind: 'photo'}],
  };
  const at = (id, lng, fields) => anEntry({id, lat: 0, lng, ...fields});
  const look = async (findPins, entries, lng = 0) =>
    (
      await findPins(
        entries,
        albums,
        {region: {lat: 0, lng, zoom: 6}, size},
        () => true,
      )
    ).map(pin => pin.entryId);

  test('go to entries in view that stand alone, may resurface, and have their file', async () => {
    const findPins = createPhotoPins(async ({entryId}) => {
      if (entryId === 'offline') throw new Error('No connection.');
      return entryId;
    });
    expect(
      await look(findPins, [
        at('alone', 0),
        at('crowded', 1),
        at('crowded too', 1.1),
        at('private', -1, {resurface: false}),
        at('offline', -2),
        at('out of view', 9),
      ]),
    ).toEqual(['alone']);
  });

  test('stop at 200 on one map', async () => {
    const findPins = createPhotoPins(async ({id}) => id);
    const entries = Array.from({length: 300}, (_, n) => at(`${n}`, n - 150));
    let shown;
    for (let lng = -150; lng < 150; lng += 4)
      shown = await look(findPins, entries, lng);
    expect(shown).toHaveLength(200);
  });
});
