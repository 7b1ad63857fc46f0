import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {MOOD_LOOKS} from '@/constants/looks';
import {WORLD_DOTS} from '@/constants/worldDots';
import type {VisitedPlace} from '@/domain/atlas/places';
import {usePalette} from '@/hooks/common/useTheme';

const {north, degrees, rows} = WORLD_DOTS;
const COLUMNS = 360 / degrees;

// A round cap makes a dot of the shortest line, so one path draws hundreds.
const dot = (column: number, row: number) => `M${column} ${row}h.01`;

const LAND = rows
  .flatMap((line, row) =>
    [...line].map((mark, column) => (mark === '#' ? dot(column, row) : '')),
  )
  .join('');

const squareOf = (offset: number, squares: number) =>
  Math.max(0, Math.min(squares - 1, Math.floor(offset / degrees)));

/** The world in dots, lit in the commonest mood of each city that was written in. */
export default function DottedWorld({cities}: {cities: VisitedPlace[]}) {
  const palette = usePalette();
  const lit = new Set<string>();
  const byColor = new Map<string, string>();
  for (const {point, tally} of cities) {
    if (!point) continue;
    const mark = dot(
      squareOf(point.lng + 180, COLUMNS),
      squareOf(north - point.lat, rows.length),
    );
    if (lit.has(mark)) continue;
    lit.add(mark);
    const mood = tally.commonestMood();
    const color = mood ? MOOD_LOOKS[mood].color : palette.accent;
    byColor.set(color, (byColor.get(color) ?? '') + mark);
  }

  return (
    <View aria-hidden style={{aspectRatio: (COLUMNS + 2) / (rows.length + 2)}}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`-1.5 -1.5 ${COLUMNS + 2} ${rows.length + 2}`}
        strokeLinecap="round"
      >
        <Path
          d={LAND}
          stroke={palette.accent}
          strokeOpacity={0.3}
          strokeWidth={0.72}
        />
        <Path d={[...lit].join('')} stroke={palette.raised} strokeWidth={2.5} />
        {[...byColor].reverse().map(([color, marks]) => (
          <Path key={color} d={marks} stroke={color} strokeWidth={1.7} />
        ))}
      </Svg>
    </View>
  );
}
