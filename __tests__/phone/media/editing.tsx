import * as ImagePicker from 'expo-image-picker';
import {act, screen} from 'expo-router/testing-library';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

import {showEditor} from '@/services/navigation';
import {services} from '@/services/services';
import {draftNewEntry} from '@/store/draftStore';

import {jpegOf} from '../../support/fakeMedia';
import {press, renderApp, settle} from '../../support/renderApp';

// The strip's scroll view has no native half here, which Reanimated warns of.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

export async function openEditor(options = {}) {
  const app = await renderApp({url: '/settings', ...options});
  let id;
  act(() => showEditor((id = draftNewEntry({lat: 41.14, lng: -8.61}))));
  await settle();
  return {...app, id};
}

/** Kills the app, and opens it again on the same disk. */
export function relaunch({unmount, storage, files, mediaStore, inspectVideo}) {
  unmount();
  return renderApp({
    url: '/settings',
    storage,
    files,
    mediaStore,
    inspectVideo,
  });
}

/** A file as the picker leaves it in the cache. */
export function anAsset(fileName = 'a.jpg', bytes = jpegOf(), fields = {}) {
  const uri = `cache/ImagePicker/${fileName}`;
  services().files.contents.set(uri, bytes);
  const type = /\.(mov|mp4)$/.test(fileName) ? 'video' : 'image';
  return {uri, fileName, type, ...fields};
}

export async function chooseFromLibrary(...assets) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({assets});
  await press('Library');
}

export const tiles = () =>
  screen.queryAllByRole('button', {name: /^(Photo|Video) \d+ of/});

/** What the app holds, leaving out what its stand-in server does. */
export const onDevice = () =>
  [...services().files.contents.keys()].filter(
    path => !path.includes('fake-media-server'),
  );
