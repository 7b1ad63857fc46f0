import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import FloatingBar from '@/components/common/FloatingBar';
import IconButton from '@/components/common/IconButton';
import SafeArea from '@/components/common/SafeArea';
import {MAP_COLORS, SHADOWS} from '@/constants/theme';
import {useScreenOpened} from '@/hooks/common/useScreenOpened';
import {useScheme} from '@/hooks/common/useTheme';
import {goBack} from '@/services/navigation';

/** Of the screen's height. */
const MAP_SHARE = 0.3;
const BAR_HEIGHT = 68;
/** How far the map runs on behind the sheet's round corners. */
export const SHEET_OVERLAP = 20;

type Props = {
  /** None for entries that have no pins. */
  map?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
};

/** A map over a sheet, with the way back floating on it. */
export default function StoryFrame({map, actions, children}: Props) {
  const {top} = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const opened = useScreenOpened();
  return (
    <View className="flex-1 bg-paper">
      <SafeArea
        top
        pointerEvents="box-none"
        className="absolute inset-x-0 z-10"
      >
        <View
          pointerEvents="box-none"
          className="flex-row justify-between px-4 pt-3"
        >
          <FloatingBar>
            <IconButton icon="arrow-left" label="Back" onPress={goBack} />
          </FloatingBar>
          {actions && <FloatingBar className="flex-row">{actions}</FloatingBar>}
        </View>
      </SafeArea>
      <View
        style={{
          height: top + (map ? height * MAP_SHARE : BAR_HEIGHT) + SHEET_OVERLAP,
          marginBottom: -SHEET_OVERLAP,
          backgroundColor: MAP_COLORS[useScheme()].water,
        }}
      >
        {opened && map}
      </View>
      <View
        className="flex-1 overflow-hidden rounded-t-sheet bg-paper"
        style={SHADOWS.floating}
      >
        {children}
      </View>
    </View>
  );
}
