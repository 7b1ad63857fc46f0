import {registerRootComponent} from 'expo';

import {createApp} from '@/createApp';
import {createBackend} from '@/services/backend/backend';

import {device} from './device';
import {connectEmulators} from './emulators';
import {fillSampleDiary} from './sample/fillSampleDiary';
import {chooseTestLogin} from './testLogins';

registerRootComponent(
  createApp({...device, ...createBackend(connectEmulators(), chooseTestLogin)}),
);
fillSampleDiary();
