import {Text, View} from 'react-native';

import Spinner from '@/components/common/Spinner';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {useAnnouncement} from '@/hooks/common/useAnnouncement';

import {DiscButton} from './Disc';
import {OVER_MEDIA} from './looks';

type Props = {failure?: string; retry(): void};

/** Over a slide whose file is on its way, or did not come. */
export default function FileStatus({failure, retry}: Props) {
  useAnnouncement(failure);
  if (!failure)
    return (
      <View className="rounded-full bg-black/60 p-3">
        <Spinner label="Fetching" color={OVER_MEDIA.ink} />
      </View>
    );
  return (
    <View className="mx-6 flex-row items-center gap-1 rounded-card bg-black/80 py-1 pl-4 pr-1">
      <Text
        role="alert"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="shrink py-2 text-sm text-white"
      >
        {failure}
      </Text>
      <DiscButton icon="refresh" label="Try again" onPress={retry} />
    </View>
  );
}
