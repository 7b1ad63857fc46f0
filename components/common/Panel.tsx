import type {ReactNode} from 'react';
import {Text, View} from 'react-native';

import type {Tone} from '@/constants/theme';
import {useAnnouncement} from '@/hooks/common/useAnnouncement';
import {useIsCramped} from '@/hooks/common/useIsCramped';

import Card from './Card';
import Emblem from './Emblem';
import type {IconName} from './Icon';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  children?: ReactNode;
};

/** The card that says where a backup, an import or an export stands. */
export default function Panel({icon, tone, title, detail, children}: Props) {
  const isCramped = useIsCramped();
  useAnnouncement(title);
  return (
    <Card role={tone === 'alert' ? tone : undefined} className="gap-4 p-4">
      <View className={`gap-3 ${isCramped ? '' : 'flex-row'}`}>
        <Emblem icon={icon} tone={tone} size={48} />
        <View role="status" className="shrink justify-center">
          <Text className="text-body font-bold text-ink">{title}</Text>
          {detail ? (
            <Text className="text-label text-soft">{detail}</Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}
