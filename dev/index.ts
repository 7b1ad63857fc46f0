import {registerRootComponent} from 'expo';

import {createApp} from '@/createApp';
import {createBackend} from '@/services/backend/backend';

import {device} from './device';
import {connectEmulators} from './emulators';
import {chooseMediaStore} from './media/mediaStore';
import {fillSampleDiary} from './sample/fillSampleDiary';
import {chooseTestLogin} from './testLogins';

const backend = createBackend(connectEmulators(), chooseTestLogin);
const mediaStore = chooseMediaStore(backend.call, device.files);

registerRootComponent(createApp({...device, ...backend, mediaStore}));
fillSampleDiary();
