import {router} from 'expo-router';

import {noonOn} from '@/domain/dates';
import {applyAutomatic} from '@/domain/draft';
import {hasPlace} from '@/domain/entry';
import type {Region} from '@/domain/map/camera';
import {hasOwnName, movePin} from '@/domain/places/naming';
import type {Entry, Point} from '@/domain/records/schemas';
import {haptics} from '@/services/haptics';
import {findPosition} from '@/services/map/position';
import {showEditor} from '@/services/navigation';

import {createAccountStore, currentAccount} from './accountStore';
import {draftNewEntry, getDraft, reviseDraft} from './draftStore';
import {permitLocation} from './locationStore';
import {flyToDevice, lastRegion} from './mapStore';
import {notify, reportFailure} from './noticeStore';
import {chosenNameAt, chosenPlace} from './placeSearchStore';

type WritingState = {
  /** The entry that was begun last, whose pin the Map raises. */
  begunId: string | null;
  /** The entry that waits for the device's position. */
  locating: {id: string; ended: Promise<void>} | null;
};

export const useWritingStore = createAccountStore<WritingState>(() => ({
  begunId: null,
  locating: null,
}));

const FIX_TIMEOUT_MS = 20_000;
/** From further out, the map's centre is no place that anyone chose. */
const AIMED_ZOOM = 8;

export const lowerBegunPin = () => useWritingStore.setState({begunId: null});

/** Returns the draft's id. An earlier day's entry starts at noon. */
export function beginEntry(at: Region | null, date?: string) {
  const {drafts, services, hereAndNow} = currentAccount();
  const id = draftNewEntry({
    ...(at && {lat: at.lat, lng: at.lng, ...chosenNameAt(at)}),
    ...(date &&
      date !== hereAndNow().localDate &&
      noonOn(date, services.deviceZone())),
  });
  drafts.revise(id, () => ({pinZoom: at?.zoom}));
  useWritingStore.setState({begunId: id});
  haptics.drop();
  return id;
}

/** Opens the editor for a point on the Map. */
export const writeAt = ({lat, lng}: Point, date?: string) =>
  showEditor(beginEntry({...lastRegion(), lat, lng}, date));

export const moveDraftPin = (id: string, to: Region) =>
  reviseDraft(id, ({entry}) => ({
    entry: {
      ...entry,
      ...movePin(entry, to),
      ...(!hasOwnName(entry) && chosenNameAt(to)),
    },
    pinZoom: to.zoom,
  }));

/** Takes a pin that is still on `guess` to the device, even once its entry is saved. */
async function followDevice(id: string, guess: Point | null) {
  const {drafts, diary, lifetime} = currentAccount();
  const isUntouched = (entry: Entry) =>
    guess
      ? entry.lat === guess.lat && entry.lng === guess.lng
      : !hasPlace(entry);

  const here = await findPosition(FIX_TIMEOUT_MS);
  const draft = drafts.get(id);
  if (!lifetime.isAlive() || (draft && !isUntouched(draft.entry))) return;
  if (here) {
    if (draft) flyToDevice(here);
    drafts.revise(id, open => ({
      ...applyAutomatic(open, movePin(open.entry, here)),
      pinZoom: undefined,
    }));
    await diary.changeEntries([id], saved =>
      isUntouched(saved) ? movePin(saved, here) : {},
    );
  } else if (draft)
    notify({
      message: `Your position was not found${guess ? ", so the pin is at the map's centre" : ''}.`,
    });
}

/**
 * For a diarist who has pointed at nothing: at the place just found, or else at
 * the device, or else where the Map is aimed. Failing all three, it asks.
 */
export async function startEntry(date?: string) {
  const found = chosenPlace();
  if (found) return writeAt(found, date);

  const permitted = await permitLocation();
  const guess = lastRegion().zoom >= AIMED_ZOOM ? lastRegion() : null;
  if (!permitted && !guess)
    return router.push({pathname: '/pin', params: date ? {date} : {}});

  const id = beginEntry(guess, date);
  showEditor(id);
  if (!permitted) return;
  const ended = followDevice(id, guess)
    .catch(reportFailure('The pin was not moved to where you are.'))
    .finally(() => {
      if (useWritingStore.getState().locating?.id === id)
        useWritingStore.setState({locating: null});
    });
  useWritingStore.setState({locating: {id, ended}});
}

/** For Save: an entry with no pin yet waits for the position that is on its way. */
export async function awaitPin(id: string) {
  const {locating} = useWritingStore.getState();
  if (locating?.id === id && getDraft(id)?.entry.lat === null)
    await locating.ended;
}
