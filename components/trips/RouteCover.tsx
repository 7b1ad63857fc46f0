import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';

import {INK_ON_COLOR, MAP_COLORS, PALETTES} from '@/constants/theme';
import {drawRoutePicture} from '@/domain/story/routePicture';
import {stopsOf, TOWN_M} from '@/domain/story/stops';
import type {Timeline} from '@/domain/timeline';
import {useScheme} from '@/hooks/common/useTheme';
import {tintOf} from '@/services/map/markers';

/** More than this many are dots, since their numbers would cover each other. */
const MAX_NUMBERED = 9;

type Props = {
  entries: Timeline;
  width?: number;
  height?: number;
  /** In the light colours, whatever the theme. */
  onPaper?: boolean;
};

/** The cover of entries with no photo: their stops, on the bundled land. */
export default function RouteCover({
  entries,
  width = 358,
  height = 120,
  onPaper,
}: Props) {
  const theme = useScheme();
  const scheme = onPaper ? 'light' : theme;
  const {accent, paper} = PALETTES[scheme];
  const colors = MAP_COLORS[scheme];
  const {land, legs, stops} = useMemo(
    () => drawRoutePicture(stopsOf(entries, TOWN_M), {width, height}),
    [entries, width, height],
  );
  const numbered = stops.length > 1 && stops.length <= MAX_NUMBERED;

  return (
    <View
      aria-hidden
      testID="route-cover"
      style={{
        aspectRatio: width / height,
        backgroundColor: colors.water,
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={land}
          fill={scheme === 'dark' ? PALETTES.dark.rail : colors.land}
          stroke={colors.line}
          strokeWidth={0.5}
          strokeLinejoin="round"
        />
        <Path
          d={legs}
          fill="none"
          stroke={accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={[0.1, 6]}
        />
        {[...stops].reverse().map(({number, x, y, entries: [{mood}]}) => (
          <G key={number} transform={`translate(${x} ${y})`}>
            <Circle
              r={numbered ? 10 : 7}
              fill={tintOf(mood, scheme).color}
              stroke={PALETTES.light.paper}
              strokeWidth={2}
            />
            {numbered && (
              <Text
                y={4}
                textAnchor="middle"
                fontFamily="sans-serif"
                fontSize={11}
                fontWeight="bold"
                fill={mood ? INK_ON_COLOR : paper}
              >
                {number}
              </Text>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
