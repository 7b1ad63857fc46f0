import {reloadAppAsync} from 'expo';
import {getDocumentAsync} from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import {PermissionsAndroid, Platform} from 'react-native';

import {LIMITS} from '@/domain/limits';
import type {MediaKind} from '@/domain/media/names';
import {askIfOpen} from '@/services/permission';

/**
 * A file in the cache, or a lent one. The picker's measures are left out: its duration is in
 * milliseconds on a phone and in seconds in a browser.
 */
export type Picked = {
  uri: string;
  kind: MediaKind | null;
  name: string | null;
  /** The library keeps the original. */
  isCopy: boolean;
};

export type PickResult = Picked[] | 'denied';

/** Android's camera app takes either a photo or a video. */
const cameraTakesBoth = () => Platform.OS !== 'android';

const MEDIA_TYPES = {photo: 'images', video: 'videos'} as const;
const BOTH = Object.values(MEDIA_TYPES);

/** Of the picker's word for a type, or of a MIME type. */
const kindOf = (type?: string | null) =>
  type?.startsWith('image')
    ? 'photo'
    : type?.startsWith('video')
      ? 'video'
      : null;

const pickedFrom = (
  {assets}: ImagePicker.ImagePickerResult,
  isCopy = false,
): Picked[] =>
  (assets ?? []).map(({uri, type, fileName}) => ({
    uri,
    kind: kindOf(type),
    // A camera's file has a random name, which means nothing to anyone.
    name: (isCopy && fileName) || null,
    isCopy,
  }));

const launch = (
  open: () => Promise<ImagePicker.ImagePickerResult>,
  {isCopy} = {isCopy: false},
) =>
  open().then(
    result => pickedFrom(result, isCopy),
    (error: {code?: string}) => {
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS')
        return 'denied' as const;
      throw error;
    },
  );

/** The system's picker needs no permission. `room` must not be 0: no limit. */
const pickFromLibrary = (room: number) =>
  launch(
    () =>
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: BOTH,
        allowsMultipleSelection: true,
        selectionLimit: room,
        orderedSelection: true,
        // The original file, with its date and place, even from iCloud.
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
        shouldDownloadFromNetwork: true,
      }),
    {isCopy: true},
  );

/** iOS copies every file before it answers, and shows no progress meanwhile. */
const MAX_COPIES = 100;

/**
 * For hundreds of files, which the caller removes when it is done. Android's photo
 * picker would strip their positions, so there the document picker lends them,
 * and it cannot be held to `room`.
 */
async function pickMany(room: number): Promise<PickResult> {
  if (Platform.OS !== 'android')
    return pickFromLibrary(Math.min(room, MAX_COPIES));

  // Refused, the files still come, without their positions.
  const {ACCESS_MEDIA_LOCATION} = PermissionsAndroid.PERMISSIONS;
  await PermissionsAndroid.request(ACCESS_MEDIA_LOCATION);
  const {assets} = await getDocumentAsync({
    type: ['image/*', 'video/*'],
    multiple: true,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({uri, name, mimeType}) => ({
    uri,
    name,
    kind: kindOf(mimeType),
    isCopy: true,
  }));
}

/** An iPhone films 130 MB a minute, and its next quality down is 640 by 480. */
const FILMING_SECONDS = Platform.OS === 'ios' ? 45 : LIMITS.videoSeconds;

async function pickFromCamera(kind?: MediaKind): Promise<PickResult> {
  const {granted} = await askIfOpen(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  );
  if (!granted) return 'denied';
  return launch(() =>
    ImagePicker.launchCameraAsync({
      mediaTypes: kind ? [MEDIA_TYPES[kind]] : BOTH,
      videoMaxDuration: FILMING_SECONDS,
    }),
  );
}

/** What was picked while Android had destroyed the app, if the library has heard of it. */
async function takePending() {
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result ? pickedFrom(result) : [];
}

export const picker = {
  cameraTakesBoth,
  pickFromCamera,
  pickFromLibrary,
  pickMany,
  takePending,
  /** Nothing less frees a native picker that still waits for a lost answer. */
  restartApp: () => reloadAppAsync(),
};
