import {Text, View} from 'react-native';

import ProgressBar from '@/components/common/ProgressBar';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {formats} from '@/services/formats';
import {useSyncStore} from '@/store/syncStore';

export default function FirstPullProgress() {
  const progress = useSyncStore(state => state.firstPullProgress);
  const cutOff = useSyncStore(state => state.failure !== null);
  if (!progress?.total) return null;

  const {done, total} = progress;
  const label = cutOff ? 'Waiting to fetch the rest' : 'Fetching your diary';
  return (
    <View className="gap-2 self-stretch">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-sm font-semibold text-ink"
        >
          {label}
        </Text>
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-sm text-soft"
        >
          {formats.number(done)} of {formats.entries(total)}
        </Text>
      </View>
      <ProgressBar label={label} fraction={done / total} />
    </View>
  );
}
