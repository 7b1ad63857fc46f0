import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon, {type IconName} from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import {wallTime} from '@/domain/dates';
import {formatPoint} from '@/domain/geo';
import type {Offer} from '@/domain/media/offer';
import {useAccount} from '@/hooks/account/useAccount';
import {formats} from '@/services/formats';

type LineProps = {icon: IconName; fact: string; label: string; onPress(): void};

function Line({icon, fact, ...button}: LineProps) {
  return (
    <View className="flex-row items-center gap-2 pr-3">
      <Icon name={icon} size={20} tone="soft" />
      <Text className="flex-1 text-label text-ink">{fact}</Text>
      <Button look="link" {...button} />
    </View>
  );
}

export default function PhotoOffer({id, offer}: {id: string; offer: Offer}) {
  const {picks} = useAccount();
  const {when, point} = offer;
  return (
    <Card role="status" className="border border-divider pb-1 pl-4 pr-1">
      <View className="flex-row items-center">
        <Text className="flex-1 text-caption font-semibold text-soft">
          From your photo
        </Text>
        <IconButton
          icon="close"
          tone="soft"
          label="Keep the entry as it is"
          onPress={() => picks.dismissOffer(id)}
        />
      </View>
      {when && (
        <Line
          icon="clock-outline"
          fact={`${formats.shortDate(when.localDate)}, ${formats.time(wallTime(when))}`}
          label="Use date"
          onPress={() => picks.acceptOffer(id, 'when')}
        />
      )}
      {point && (
        <Line
          icon="map-marker-outline"
          fact={formatPoint(point)}
          label="Use place"
          onPress={() => picks.acceptOffer(id, 'point')}
        />
      )}
    </Card>
  );
}
