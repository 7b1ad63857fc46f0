import {memo} from 'react';
import {Text, View} from 'react-native';

import {BAR_TEXT_SCALE} from '@/constants/theme';
import {useEntryMedia} from '@/hooks/media/useEntryMedia';

import RetryBadge from './RetryBadge';
import Thumbnail from './Thumbnail';

/** A card's picture. The entry that the card opens has the Retry button. */
export default memo(function EntryThumbnail({entryId}: {entryId: string}) {
  const {attachments, failed} = useEntryMedia(entryId);
  if (!attachments.length) return null;
  return (
    <View>
      <Thumbnail attachment={attachments[0]} />
      {attachments.length > 1 && (
        <View className="absolute bottom-1 right-1 rounded-md bg-black/70 px-1">
          <Text
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="text-xs font-semibold text-white"
          >
            +{attachments.length - 1}
          </Text>
        </View>
      )}
      {failed > 0 && <RetryBadge />}
    </View>
  );
});
