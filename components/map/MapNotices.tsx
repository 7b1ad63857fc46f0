import {router} from 'expo-router';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import AccountBanner from '@/components/account/AccountBanner';
import SaveAreaButton from '@/components/areas/SaveAreaButton';
import Banner from '@/components/common/Banner';
import Bar from '@/components/common/Bar';
import SafeArea from '@/components/common/SafeArea';
import EncryptionOffer from '@/components/encryption/EncryptionOffer';
import PlaceSearch from '@/components/places/PlaceSearch';
import SyncBanners from '@/components/sync/SyncBanners';
import RecordingBar from '@/components/walks/RecordingBar';
import {isWorthProtecting} from '@/domain/encryption/offers';
import {useClearance} from '@/store/clearanceStore';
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
      action={{
        label: 'Import a diary',
        onPress: () => router.push('/settings/transfer'),
      }}
    />
  ) : null;
}

function RoomForControls() {
  return (
    <View
      className="pointer-events-none"
      style={{height: useClearance('controls')}}
    />
  );
}

/** The column at the top of the Map. Banners that would reach its controls scroll. */
export default function MapNotices({chips}: {chips?: ReactNode}) {
  return (
    <SafeArea top pointerEvents="box-none" className="absolute inset-0">
      <Bar pointerEvents="box-none" className="flex-1 px-4 pb-2 pt-3">
        <PlaceSearch trailing={<SaveAreaButton />}>
          {chips}
          <ScrollView
            alwaysBounceVertical={false}
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            className="grow-0 rounded-card"
            contentContainerClassName="gap-2"
          >
            <RecordingBar />
            <AccountBanner />
            <SyncBanners />
            <DeniedBanner />
            <DiaryState />
          </ScrollView>
        </PlaceSearch>
      </Bar>
      <RoomForControls />
    </SafeArea>
  );
}
