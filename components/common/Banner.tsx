import type {ReactNode} from 'react';
import {Text, View} from 'react-native';

import {useAnnouncement} from '@/hooks/common/useAnnouncement';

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
  /** More actions, after the message. */
  children?: ReactNode;
};

export default function Banner({
  message,
  icon,
  alert,
  action,
  onDismiss,
  children,
}: Props) {
  useAnnouncement(alert ? message : null);
  return (
    <Card
      role={alert ? 'alert' : 'status'}
      className={`min-h-12 flex-row items-center gap-3 border border-divider pl-4 ${onDismiss ? 'pr-1' : 'pr-4'}`}
    >
      <Icon
        name={icon ?? (alert ? 'alert-circle-outline' : 'information-outline')}
        tone={alert ? 'alert' : 'accent'}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="shrink py-2.5 text-sm text-ink">{message}</Text>
        {action && <Button look="link" {...action} />}
        {children}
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
