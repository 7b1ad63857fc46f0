import {router} from 'expo-router';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import {useDiaryIsEmpty} from '@/hooks/timeline/useTimeline';
import {startFromPhotos} from '@/store/photosStore';

/** The ways to fill a diary other than by writing. Nothing once it has an entry. */
export default function FirstSteps() {
  const isEmpty = useDiaryIsEmpty();
  return isEmpty ? (
    <View className="max-w-full flex-row flex-wrap justify-center gap-x-6">
      <Button
        look="link"
        icon="image-multiple-outline"
        label="From photos"
        onPress={startFromPhotos}
      />
      <Button
        look="link"
        icon="tray-arrow-down"
        label="Import a diary"
        onPress={() => router.push('/settings/transfer')}
      />
    </View>
  ) : null;
}
