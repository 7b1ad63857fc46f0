import {registerRootComponent} from 'expo';

import {createApp} from '@/createApp';
import {createBackend} from '@/services/backend/backend';
import {expoServices} from '@/services/expoServices';
import {notify} from '@/store/noticeStore';

import {device} from './device';
import {connectEmulators} from './emulators';
import {chooseMediaStore} from './media/mediaStore';
import {fillSampleDiary} from './sample/fillSampleDiary';
import {chooseTestLogin} from './testLogins';

const backend = createBackend(connectEmulators(), chooseTestLogin);
const mediaStore = chooseMediaStore(backend.api, device.files);
const openPrivacyPolicy = async () =>
  notify({message: "A release opens its operator's privacy policy here."});

registerRootComponent(
  createApp({
    ...expoServices,
    ...device,
    ...backend,
    mediaStore,
    openPrivacyPolicy,
  }),
);
fillSampleDiary();
