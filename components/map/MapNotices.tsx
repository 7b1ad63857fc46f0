import type {ReactNode} from 'react';
import {View} from 'react-native';

import AccountBanner from '@/components/account/AccountBanner';
import SaveAreaButton from '@/components/areas/SaveAreaButton';
import Banner from '@/components/common/Banner';
import SafeArea from '@/components/common/SafeArea';
import EncryptionOffer from '@/components/encryption/EncryptionOffer';
import FirstSteps from '@/components/photos/FirstSteps';
import PlaceSearch from '@/components/places/PlaceSearch';
import SyncBanners from '@/components/sync/SyncBanners';
import RecordingBar from '@/components/walks/RecordingBar';
import {isWorthProtecting} from '@/domain/encryption/offers';
import {useDiaryStore} from '@/store/diaryStore';
import {useSyncStore} from '@/store/syncStore';

import DeniedBanner from './DeniedBanner';

function DiaryState() {
  const loading = useDiaryStore(state => state.status === 'loading');
  const isEmpty = useDiaryStore(
    ({entries, damaged}) => !entries.length && !damaged,
  );
  const arrived = useSyncStore(state => state.firstPull === 'done');
  const isGrown = useDiaryStore(({entries}) => isWorthProtecting(entries));
  if (isGrown) return <EncryptionOffer occasion="diary" />;
  if (loading)
    return <Banner icon="book-open-outline" message="Opening your diary…" />;
  return isEmpty && arrived ? (
    <Banner
      icon="gesture-tap-hold"
      message="Long-press the map to leave your first entry."
    >
      <FirstSteps />
    </Banner>
  ) : null;
}

/** The column at the top of the Map. */
export default function MapNotices({chips}: {chips?: ReactNode}) {
  return (
    <SafeArea top pointerEvents="box-none" className="absolute inset-0">
      <View pointerEvents="box-none" className="shrink gap-2 p-4 pt-3">
        <PlaceSearch trailing={<SaveAreaButton />} />
        {chips}
        <AccountBanner />
        <RecordingBar />
        <SyncBanners />
        <DeniedBanner />
        <DiaryState />
      </View>
    </SafeArea>
  );
}
