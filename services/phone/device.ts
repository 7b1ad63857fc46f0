import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import {Appearance} from 'react-native';

import type {Services} from '@/services/services';
import {createRecorder} from '@/services/walks/recorder';

import DateTimeInput from './DateTimeInput';
import {deviceLock} from './deviceLock';
import {documents} from './documents';
import {files} from './files';
import {inspectVideo} from './inspectVideo';
import {keyStore} from './keyStore';
import {createMapbox} from './mapbox';
import {reminder} from './reminder';
import {tracker} from './tracker';

/** What the phone itself provides, to the release and to a development build. */
export const createDeviceServices = ({mapboxToken}: {mapboxToken: string}) =>
  ({
    storage: AsyncStorage,
    keyStore,
    reminder,
    recorder: createRecorder(AsyncStorage, tracker),
    deviceLock,
    map: createMapbox(mapboxToken),
    files,
    inspectVideo,
    documents,
    DateTimeInput,
    openSystemSettings: () => void Linking.openSettings(),
    applyTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  }) satisfies Partial<Services>;
