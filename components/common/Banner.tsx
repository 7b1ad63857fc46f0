import {use} from 'react';
import {Text, View} from 'react-native';

import {useAnnouncement} from '@/hooks/common/useAnnouncement';
import {useIsCramped} from '@/hooks/common/useIsCramped';

import {MaxTextScale} from './Bar';
import Button from './Button';
import Card from './Card';
import Icon, {type IconName} from './Icon';
import IconButton from './IconButton';

type Props = {
  message: string;
  icon?: IconName;
  alert?: boolean;
  action?: {label: string; onPress(): void};
  onDismiss?(): void;
};

export default function Banner({
  message,
  icon,
  alert,
  action,
  onDismiss,
}: Props) {
  useAnnouncement(alert ? message : null);
  const isCramped = useIsCramped();
  return (
    <Card
      role={alert ? 'alert' : 'status'}
      className={`min-h-12 flex-row border pl-4 ${isCramped ? 'items-start' : 'items-center gap-3'} ${isCramped && alert ? 'border-alert' : 'border-divider'} ${onDismiss ? 'pr-1' : 'pr-4'}`}
    >
      {!isCramped && (
        <Icon
          name={
            icon ?? (alert ? 'alert-circle-outline' : 'information-outline')
          }
          tone={alert ? 'alert' : 'accent'}
        />
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text
          maxFontSizeMultiplier={use(MaxTextScale)}
          className="shrink py-2.5 text-sm text-ink"
        >
          {message}
        </Text>
        {action && <Button look="link" {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          tone="soft"
          onPress={onDismiss}
        />
      )}
    </Card>
  );
}
