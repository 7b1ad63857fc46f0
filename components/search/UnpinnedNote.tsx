import {Text} from 'react-native';

import {showPlacing} from '@/components/choosing/bulkActions';
import Bar from '@/components/common/Bar';
import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import type {Timeline} from '@/domain/timeline';
import {formats} from '@/services/formats';

type Props = {unpinned: Timeline; isAll: boolean};

/** Above the map, for the results that it cannot show. */
export default function UnpinnedNote({unpinned, isAll}: Props) {
  const isOne = unpinned.length === 1;
  return (
    <Bar className="flex-row items-center gap-2 px-4">
      <Icon name="map-marker-off-outline" size={18} tone="soft" />
      <Text
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="flex-1 py-2 text-sm text-soft"
      >
        {isAll
          ? 'None of these has a pin, so there is no map to show.'
          : `${formats.entries(unpinned.length)} ${isOne ? 'has' : 'have'} no pin.`}
      </Text>
      <Button
        look="link"
        label={isOne ? 'Place it' : 'Place them'}
        onPress={() => showPlacing(unpinned)}
      />
    </Bar>
  );
}
