import {Platform, Switch} from 'react-native';

import {PALETTES} from '@/constants/theme';
import {usePalette} from '@/hooks/common/useTheme';
import {haptics} from '@/services/haptics';

import Row, {type RowProps} from './Row';

type Props = Pick<RowProps, 'icon' | 'label' | 'detail'> & {
  value: boolean;
  onChange(value: boolean): void;
};

export default function ToggleRow({value, onChange, ...row}: Props) {
  const palette = usePalette();
  return (
    <Row {...row}>
      <Switch
        accessibilityLabel={row.label}
        value={value}
        onValueChange={on => {
          // iOS's switch ticks by itself.
          if (Platform.OS === 'android') haptics.select();
          return onChange(on);
        }}
        hitSlop={12}
        // On iOS a switch asks to stand at the top of its row.
        style={{alignSelf: 'center'}}
        trackColor={{true: palette.accent, false: palette.off}}
        ios_backgroundColor={palette.off}
        thumbColor={PALETTES.light.paper}
      />
    </Row>
  );
}
