import type {BottomTabBarProps} from 'expo-router/js-tabs';
import {Text, View} from 'react-native';

import BottomBar from '@/components/common/BottomBar';
import Icon, {type IconName} from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {useIsCramped} from '@/hooks/common/useIsCramped';
import {useIsChoosing} from '@/store/choiceStore';

const TABS: {name: string; label: string; icon: IconName}[] = [
  {name: 'index', label: 'Map', icon: 'map-outline'},
  {name: 'on-this-day', label: 'On This Day', icon: 'history'},
  {name: 'search', label: 'Search', icon: 'magnify'},
  {name: 'settings', label: 'Settings', icon: 'cog-outline'},
];

export default function TabBar({state, navigation}: BottomTabBarProps) {
  const isCramped = useIsCramped();
  const open = state.routes[state.index].name;
  // Search then has a bar of its own.
  if (useIsChoosing() && open === 'search') return null;
  return (
    <BottomBar ruled role="tablist" className="flex-row">
      {TABS.map(({name, label, icon}) => {
        const selected = open === name;
        return (
          <Tap
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            className={`items-center gap-0.5 py-2 ${isCramped ? 'shrink grow' : 'flex-1'}`}
            onPress={() => navigation.navigate(name)}
          >
            <View
              className={`h-8 w-14 items-center justify-center overflow-hidden rounded-full ${selected ? 'bg-rail' : ''}`}
            >
              <Icon name={icon} tone={selected ? 'ink' : 'soft'} />
            </View>
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              className={`text-xs ${selected ? 'font-bold text-ink' : 'text-soft'}`}
            >
              {label}
            </Text>
          </Tap>
        );
      })}
    </BottomBar>
  );
}
