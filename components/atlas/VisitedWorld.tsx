import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {MOOD_LOOKS} from '@/constants/looks';
import type {VisitedPlace} from '@/domain/atlas/places';
import type {Projection} from '@/domain/map/camera';
import {outlineCountries} from '@/domain/map/land';
import {usePalette} from '@/hooks/common/useTheme';

/** Cut through the Bering Strait, and without Antarctica. */
const VIEW = {north: 84, south: -57, west: -169, east: 191};
/** Degrees of latitude are drawn a little taller, so that Europe is not squat. */
const STRETCH = 1.25;
const SIZE = {width: 360, height: (VIEW.north - VIEW.south) * STRETCH};

const project: Projection = ({lat, lng}) => [
  lng - VIEW.west,
  (VIEW.north - lat) * STRETCH,
];

let outlines: Map<string, string> | undefined;

type Props = {countries: VisitedPlace[]; cities: VisitedPlace[]};

/** The world with the countries written in filled, and a dot in each city's mood. */
export default function VisitedWorld({countries, cities}: Props) {
  const palette = usePalette();
  const land = (outlines ??= outlineCountries('coarse', VIEW, project, SIZE));

  const byColor = new Map<string, string>();
  for (const {point, tally} of cities) {
    if (!point) continue;
    const [x, y] = project(point);
    const mood = tally.commonestMood();
    const color = mood ? MOOD_LOOKS[mood].color : palette.accent;
    // A round cap makes a dot of the shortest line, so one path draws hundreds.
    const dot = `M${((x + 360) % 360).toFixed(1)} ${y.toFixed(1)}h.01`;
    byColor.set(color, (byColor.get(color) ?? '') + dot);
  }

  return (
    <View aria-hidden style={{aspectRatio: SIZE.width / SIZE.height}}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
        strokeLinecap="round"
      >
        <Path d={[...land.values()].join('')} fill={palette.rail} />
        <Path
          testID="visited-countries"
          d={countries.map(({key}) => land.get(key) ?? '').join('')}
          fill={palette.accent}
          stroke={palette.raised}
          strokeWidth={0.3}
        />
        <Path
          d={[...byColor.values()].join('')}
          stroke={palette.raised}
          strokeWidth={5}
        />
        {[...byColor].reverse().map(([color, dots]) => (
          <Path key={color} d={dots} stroke={color} strokeWidth={3.5} />
        ))}
      </Svg>
    </View>
  );
}
