import * as ImagePicker from 'expo-image-picker';
import {fireEvent, screen} from 'expo-router/testing-library';
import {Platform} from 'react-native';

import {LIMITS} from '@/domain/limits';
import {useDiaryStore} from '@/store/diaryStore';
import {getDraft} from '@/store/draftStore';

import {
  anAsset,
  chooseFromLibrary,
  onDevice,
  openEditor,
  relaunch,
  tiles,
} from './editing';
import {unreleased} from '../../support/fakeManipulator';
import {jpegOf} from '../../support/fakeMedia';
import {press, settle} from '../../support/renderApp';

jest.mock('expo-image-picker', () => require('../../support/fakePicker'));
jest.mock('expo-image-manipulator', () =>
  require('../../support/fakeManipulator'),
);

const NEVER = new Promise(() => {});
const TOO_LARGE = {length: LIMITS.videoBytes + 1};
const says = words => expect(screen.getByText(words)).toBeOnTheScreen();

beforeEach(() => jest.clearAllMocks());

async function openCamera(choiceOnAndroid = 'Take a photo') {
  await press('Camera');
  if (Platform.OS === 'android') await press(choiceOnAndroid);
}

test('the library offers both kinds, for the room that is left, and asks no permission', async () => {
  await openEditor();
  await chooseFromLibrary(anAsset());
  await press('Library');
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaTypes: ['images', 'videos'],
      selectionLimit: 9,
      shouldDownloadFromNetwork: true,
    }),
  );
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('acceptance 3: with 10 attachments the picker stays shut, and an 11th is refused', async () => {
  await openEditor();
  await chooseFromLibrary(
    ...Array.from({length: 11}, (_, n) => anAsset(`${n + 1}.jpg`)),
  );
  expect(tiles()).toHaveLength(10);
  says(/“11.jpg” was not added. The limit is 10/);
  await press('Library');
  says(/^The limit is 10/);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

test("Android's camera is told which kind, and iOS's offers both", async () => {
  await openEditor();
  await openCamera('Film a video');
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({
    mediaTypes: Platform.select({
      ios: ['images', 'videos'],
      android: ['videos'],
    }),
    videoMaxDuration: Platform.select({ios: 45, android: 60}),
  });
});

test('a refused camera links to Settings, and the editor stays usable', async () => {
  const {openSystemSettings} = await openEditor();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });
  await openCamera();
  await press('Open Settings');
  expect(openSystemSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  await chooseFromLibrary(anAsset());
  expect(tiles()).toHaveLength(1);
});

test('every photo, small or HEIC, leaves the cache as a new JPEG within 2048 px', async () => {
  const {files} = await openEditor();
  await chooseFromLibrary(
    anAsset('IMG_1.HEIC', jpegOf('3024x4032 Exif')),
    anAsset('small.jpg', jpegOf('640x480 Exif')),
  );
  expect(onDevice().map(path => files.contents.get(path))).toEqual(
    ['360x480', '1536x2048', '480x360', '640x480'].map(size =>
      jpegOf(`${size} jpeg 0.8`),
    ),
  );
  for (const path of onDevice()) expect(path).toMatch(/^documents\/.*\.jpg$/);
  expect(unreleased.size).toBe(0);
});

test('bad files are refused by name and cause, and the rest of the pick stays', async () => {
  const {id, inspectVideo} = await openEditor();
  const inspect = inspectVideo.getMockImplementation();
  inspectVideo.mockImplementationOnce(async () => ({
    ...(await inspect()),
    seconds: 90,
  }));
  await chooseFromLibrary(
    anAsset('long.mov'),
    anAsset('large.mov', TOO_LARGE),
    anAsset('empty.jpg', Buffer.alloc(0)),
    anAsset('torn.jpg', Buffer.from('noise')),
    {uri: 'content://notes', fileName: 'notes.txt', type: null},
    // A phone's picker counts in milliseconds.
    anAsset('fine.mov', jpegOf(), {duration: 12_000}),
  );
  says(/“long.mov”.* 90 seconds long, and the limit is 60/);
  says(/“large.mov”.* 101 MB, and the limit is 100 MB/);
  says(/“empty.jpg”.* empty/);
  says(/“torn.jpg”.* damaged/);
  says(/“notes.txt”.* neither a photo nor a video/);
  expect(getDraft(id).attachments).toMatchObject([{durationSec: 12}]);
  expect(onDevice()).toHaveLength(2);
});

test.each([
  ['is saved with the entry', jpegOf(), 1],
  ['keeps the editor open if it is refused', Buffer.alloc(0), undefined],
])('a pick that Save had to wait for %s', async (_outcome, bytes, saved) => {
  const {id} = await openEditor();
  let handOver;
  ImagePicker.launchImageLibraryAsync.mockReturnValueOnce(
    new Promise(resolve => (handOver = resolve)),
  );
  fireEvent.changeText(screen.getByLabelText('Body'), 'From iCloud');
  await press('Library');
  await press('Save');
  handOver({assets: [anAsset('slow.mov', bytes)]});
  await settle();
  expect(useDiaryStore.getState().attachments.get(id)?.length).toBe(saved);
  expect(Boolean(getDraft(id))).toBe(!saved);
});

test('a shot outlasts the app being destroyed behind the camera, even with nothing typed', async () => {
  const app = await openEditor();
  ImagePicker.launchCameraAsync.mockReturnValueOnce(NEVER);
  await openCamera();
  // The camera writes its file, and the library never hears of it.
  anAsset();
  await relaunch(app);
  await settle();
  expect(tiles()).toHaveLength(1);
  expect(getDraft(app.id).entry).toMatchObject({lat: 41.14, lng: -8.61});
});
