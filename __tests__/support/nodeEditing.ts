import {jpegOf} from './fakeMedia';
import {anAccount} from './nodeAccount';

// What the editor does, on an account from nodeAccount and under fake timers.

export const settle = (ms = 50) => jest.advanceTimersByTimeAsync(ms);

/** Moves the clock on for as long as the work waits for it. */
export async function runToEnd(work) {
  let ended = false;
  void Promise.allSettled([work]).then(() => (ended = true));
  while (!ended) await settle();
  return work;
}

/** A file as the picker leaves it in the cache. */
export function aPick({services}, name = 'a.jpg', bytes = jpegOf()) {
  const uri = `cache/ImagePicker/${name}`;
  services.files.contents.set(uri, bytes);
  const kind = /\.(mov|mp4)$/.test(name) ? 'video' : 'photo';
  return {uri, name, kind, isCopy: true};
}

/** Begins an entry with these picks, and returns its id. */
export async function draftWith({drafts, picks}, ...picked) {
  const id = drafts.beginNew({lat: 41.14, lng: -8.61});
  picks.attach(id, {open: async () => picked});
  await settle();
  return id;
}

export async function saveDraft({drafts}, id) {
  await drafts.save(drafts.get(id));
  await drafts.drop(id);
}

/** Kills the app, and opens it again on the same disk. */
export async function relaunch(account, overrides = {}) {
  const {storage, files, mediaStore} = account.services;
  void account.close();
  await settle();
  const next = await anAccount({storage, files, mediaStore, ...overrides});
  await settle();
  return next;
}

/** What the app holds, leaving out what its stand-in server does. */
export const onDevice = ({services}) =>
  [...services.files.contents.keys()].filter(
    path => !path.includes('fake-media-server'),
  );
