import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';

import Badge from '@/components/common/Badge';
import {MOOD_LOOKS} from '@/constants/looks';
import {SHADOWS} from '@/constants/theme';
import {usePalette} from '@/hooks/common/useTheme';

const STREETS = Array.from({length: 14}, (_, index) => {
  const at = index * 46 - 120;
  return `M${at} -120V520M-120 ${at + (index % 3) * 9}H520`;
}).join('');

const PINS = [
  {mood: 'loved', left: '16%', top: '20%'},
  {mood: 'excited', left: '66%', top: '14%'},
  {mood: 'calm', left: '43%', top: '44%'},
  {mood: 'happy', left: '74%', top: '70%'},
  {mood: 'nostalgic', left: '12%', top: '76%'},
] as const;

export default function MapDrawing() {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className="min-h-56 grow overflow-hidden rounded-sheet bg-wash"
    >
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 400 400"
          preserveAspectRatio="xMidYMid slice"
        >
          <G transform="rotate(-14 200 200)">
            <Rect
              x={64}
              y={73}
              width={92}
              height={83}
              rx={10}
              fill={MOOD_LOOKS.grateful.color}
              opacity={0.22}
            />
            <Path d={STREETS} stroke={palette.raised} strokeWidth={4} />
            <Path
              d="M202 200V156H248V82H294"
              fill="none"
              stroke={MOOD_LOOKS.excited.color}
              strokeWidth={4}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          </G>
          <Path
            d="M-20 290C90 310 150 250 230 240S360 240 420 200"
            fill="none"
            stroke={palette.rail}
            strokeWidth={38}
          />
        </Svg>
      </View>
      {PINS.map(({mood, ...position}) => (
        <View
          key={mood}
          className="absolute rounded-full bg-white p-[3px]"
          style={[position, SHADOWS.floating]}
        >
          <Badge {...MOOD_LOOKS[mood]} size={40} />
        </View>
      ))}
    </View>
  );
}
