import {Dimensions} from 'react-native';

import {
  atZoom,
  RegionSchema,
  WORLD,
  worldAround,
  ZOOM,
  type Region,
} from '@/domain/map/camera';
import {regionToShow, showsAny} from '@/domain/map/inView';
import type {Point} from '@/domain/records/schemas';
import {findPosition} from '@/services/map/position';

import {createAccountStore, currentAccount} from './accountStore';
import {
  checkLocationAccess,
  permitLocation,
  showDenialAgain,
} from './locationStore';
import {notify, reportFailure} from './noticeStore';

type MapState = {
  /** Where the Map tab was last sent. Null until the stored region is read. */
  target: Region | null;
  /** Where it has come to rest. */
  viewed: Region;
  /** Where it opens when it has been nowhere yet. */
  world: Region;
};

export const useMapStore = createAccountStore<MapState>(() => ({
  target: null,
  viewed: WORLD,
  world: WORLD,
}));

/** Any later, and the diarist may have begun to look around. */
const OPENING_TIMEOUT_MS = 3000;
const LOOKING_TIMEOUT_MS = 12_000;

const storedRegion = () => currentAccount().storedValue('region', RegionSchema);

export const lastRegion = () => useMapStore.getState().viewed;

export function flyTo(point: Point, zoom: number = ZOOM.district) {
  const target = atZoom(point, zoom);
  useMapStore.setState({target, viewed: target});
}

export function showOnMap(points: readonly Point[]) {
  if (!points.length) return;
  const region = regionToShow(points, Dimensions.get('window'));
  flyTo(region, region.zoom);
}

/** Moves the Map only if it shows none of the points. */
export function keepInView(points: readonly Point[]) {
  if (!showsAny(lastRegion(), points, Dimensions.get('window')))
    showOnMap(points);
}

async function restoreRegion() {
  const world = worldAround(currentAccount().services.deviceZone());
  // The world will do in place of a region that cannot be read.
  const stored = await storedRegion()
    .read()
    .catch(() => null);
  const region = stored ?? world;
  if (!useMapStore.getState().target)
    useMapStore.setState({target: region, viewed: region, world});
}

export function rememberRegion(viewed: Region) {
  if (!useMapStore.getState().target) return;
  useMapStore.setState({viewed});
  storedRegion()
    .write(viewed)
    .catch(reportFailure('Your place on the map is not being kept.'));
}

export const flyToDevice = (here: Point) =>
  flyTo(here, Math.max(lastRegion().zoom, ZOOM.district));

/** On the last region. With none, on the device if that needs no asking. */
export async function openMap() {
  await restoreRegion();
  const {world} = useMapStore.getState();
  if (lastRegion() !== world || !(await checkLocationAccess())) return;
  const here = await findPosition(OPENING_TIMEOUT_MS);
  if (here && useMapStore.getState().target === world) flyToDevice(here);
}

export async function showMyLocation(
  show: (here: Point) => void = flyToDevice,
) {
  showDenialAgain();
  if (!(await permitLocation())) return;
  const here = await findPosition(LOOKING_TIMEOUT_MS);
  if (here) show(here);
  else
    notify({
      message: 'Your position was not found. Check that location is on.',
    });
}
