import {router} from 'expo-router';
import {Text, View} from 'react-native';

import Bar from '@/components/common/Bar';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Emblem from '@/components/common/Emblem';
import type {IconName} from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import ProgressBar from '@/components/common/ProgressBar';
import Tap from '@/components/common/Tap';
import type {Area} from '@/domain/areas/area';
import {zoomAround} from '@/domain/map/camera';
import {joinWithDots} from '@/domain/text';
import {useStatusAnnouncement} from '@/hooks/common/useAnnouncement';
import {useIsCramped} from '@/hooks/common/useIsCramped';
import {formats} from '@/services/formats';
import {removeArea, retryArea, useAreaStore} from '@/store/areaStore';
import {confirmLoss} from '@/store/dialogStore';
import {flyTo} from '@/store/mapStore';
import {usePresenceStore} from '@/store/presenceStore';

import {describeWidth} from './describeArea';

type AreaStatus = {
  icon: IconName;
  words: string;
  fraction?: number;
  hasFailed?: boolean;
};

function useAreaStatus({id, bytes, sideKm}: Area): AreaStatus {
  const fraction = useAreaStore(({progress}) =>
    progress?.id === id ? progress.fraction : undefined,
  );
  const failure = useAreaStore(state => state.failures[id]);
  const wifiOnly = useAreaStore(state => state.wifiOnly);
  const {online, cellular} = usePresenceStore(state => state);

  if (bytes !== null)
    return {
      icon: 'map-check-outline',
      words: joinWithDots(
        'Saved',
        describeWidth(sideKm),
        formats.megabytes(bytes),
      ),
    };
  if (!online) return {icon: 'wifi-off', words: 'Waiting for a connection'};
  if (wifiOnly && cellular) return {icon: 'wifi', words: 'Waiting for Wi-Fi'};
  if (failure)
    return {
      icon: 'alert-circle-outline',
      words: `Not saved. ${failure}`,
      hasFailed: true,
    };
  if (fraction === undefined)
    return {icon: 'tray-arrow-down', words: 'Waiting for its turn'};
  const words = `Downloading… ${Math.round(fraction * 100)}%`;
  return {icon: 'tray-arrow-down', words, fraction};
}

function showOnMap(area: Area) {
  flyTo(area, zoomAround(area, (area.sideKm * 1000) / 2));
  router.dismissTo('/');
}

async function askToRemove({id, name}: Area) {
  const isSure = await confirmLoss({
    title: `Remove ${name}?`,
    message: 'Its map will need a connection again. Your entries there stay.',
    proceed: 'Remove',
    stay: 'Keep it',
  });
  if (isSure) await removeArea(id);
}

export default function AreaCard({area}: {area: Area}) {
  const {icon, words, fraction, hasFailed} = useAreaStatus(area);
  // While it downloads, its bar speaks.
  useStatusAnnouncement(
    fraction === undefined ? `${area.name}: ${words}` : null,
  );
  const isCramped = useIsCramped();
  return (
    <Card className="gap-2 p-3">
      <Bar className="flex-row items-center gap-2">
        <Tap
          className="flex-1 flex-row items-center gap-3"
          onPress={() => showOnMap(area)}
        >
          {!isCramped && (
            <Emblem
              icon={icon}
              size={44}
              tone={hasFailed ? 'alert' : 'accent'}
            />
          )}
          <View className="flex-1">
            <Text className="text-base font-semibold text-ink">
              {area.name}
            </Text>
            <Text className="text-caption text-soft">{words}</Text>
          </View>
        </Tap>
        {area.bytes === null ? (
          <Button
            look="link"
            label="Cancel"
            className="px-1"
            onPress={() => removeArea(area.id)}
          />
        ) : (
          <IconButton
            icon="trash-can-outline"
            tone="soft"
            label={`Remove ${area.name}`}
            onPress={() => askToRemove(area)}
          />
        )}
      </Bar>
      {fraction !== undefined && (
        <ProgressBar label={`Downloading ${area.name}`} fraction={fraction} />
      )}
      {hasFailed && (
        <Button
          look="plain"
          label="Try again"
          onPress={() => retryArea(area.id)}
        />
      )}
    </Card>
  );
}
