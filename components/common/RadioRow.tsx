import {haptics} from '@/services/haptics';

import Icon from './Icon';
import Row, {type RowProps} from './Row';
import Tap from './Tap';

type Props = Pick<RowProps, 'label' | 'icon' | 'detail'> & {
  checked: boolean;
  onPress(): void;
};

/** One of several choices, in a view whose role is radiogroup. */
export default function RadioRow({checked, onPress, ...row}: Props) {
  return (
    <Tap
      role="radio"
      aria-label={row.label}
      accessibilityHint={row.detail}
      aria-checked={checked}
      onPress={() => {
        haptics.select();
        onPress();
      }}
    >
      <Row {...row}>{checked && <Icon name="check" tone="accent" />}</Row>
    </Tap>
  );
}
