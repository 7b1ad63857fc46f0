import {Dimensions} from 'react-native';
import * as v from 'valibot';

import {
  atZoom,
  RegionSchema,
  WORLD,
  ZOOM,
  type Region,
} from '@/domain/map/camera';
import {regionToShow, showsAny} from '@/domain/map/inView';
import type {Point} from '@/domain/records/schemas';
import {
  askLocationAccess,
  findPosition,
  readLocationAccess,
  type LocationAccess,
} from '@/services/map/position';

import {createAccountStore, currentAccount} from './accountStore';
import {notify, reportFailure} from './noticeStore';

type MapState = {
  /** Where the Map tab was last sent. Null until the stored region is read. */
  target: Region | null;
  /** Where it has come to rest. */
  viewed: Region;
  access: LocationAccess;
  /** The diarist has put away the banner about denied location. */
  denialDismissed: boolean;
};

export const useMapStore = createAccountStore<MapState>(() => ({
  target: null,
  viewed: WORLD,
  access: 'undetermined',
  denialDismissed: false,
}));

/** Any later, and the diarist may have begun to look around. */
const OPENING_PATIENCE_MS = 3000;
const LOOKING_PATIENCE_MS = 12_000;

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
  // The world will do in place of a region that cannot be read.
  const stored = await storedRegion()
    .read()
    .catch(() => null);
  const region = stored ?? WORLD;
  if (!useMapStore.getState().target)
    useMapStore.setState({target: region, viewed: region});
}

export function rememberRegion(viewed: Region) {
  if (!useMapStore.getState().target) return;
  useMapStore.setState({viewed});
  storedRegion()
    .write(viewed)
    .catch(reportFailure('Your place on the map is not being kept.'));
}

async function learnAccess(learn: () => Promise<LocationAccess>) {
  const access = await learn().catch(() => 'undetermined' as const);
  useMapStore.setState({access});
  return access === 'granted';
}

const storedRefusal = () =>
  currentAccount().storedValue('locationRefused', v.boolean());

/** Whether location is permitted, without asking for it. */
export const checkLocationAccess = () =>
  learnAccess(async () =>
    readLocationAccess(Boolean(await storedRefusal().read())),
  );

async function askAndRemember() {
  const access = await askLocationAccess();
  storedRefusal()
    .write(access === 'denied')
    .catch(reportFailure('Your answer was not kept.'));
  return access;
}

/** Asks for permission if need be. */
export const permitLocation = async () =>
  (await checkLocationAccess()) || learnAccess(askAndRemember);

export const flyToDevice = (here: Point) =>
  flyTo(here, Math.max(lastRegion().zoom, ZOOM.district));

/** On the last region. With none, on the device if that needs no asking. */
export async function openMap() {
  await restoreRegion();
  if (lastRegion() !== WORLD || !(await checkLocationAccess())) return;
  const here = await findPosition(OPENING_PATIENCE_MS);
  if (here && useMapStore.getState().target === WORLD) flyToDevice(here);
}

export const dismissDenial = () =>
  useMapStore.setState({denialDismissed: true});

export async function showMyLocation(
  show: (here: Point) => void = flyToDevice,
) {
  useMapStore.setState({denialDismissed: false});
  if (!(await permitLocation())) return;
  const here = await findPosition(LOOKING_PATIENCE_MS);
  if (here) show(here);
  else
    notify({
      message: 'Your position was not found. Check that location is on.',
    });
}
