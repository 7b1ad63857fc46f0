import type {ViewProps} from 'react-native';

import Bar from './Bar';
import KeepClear from './KeepClear';
import SafeArea from './SafeArea';

type Props = ViewProps & {
  /** On paper, under a divider. */
  ruled?: boolean;
};

/** What stays at the foot of a screen, above the home bar. */
export default function BottomBar({ruled, ...props}: Props) {
  return (
    <SafeArea
      bottom
      className={ruled ? 'border-t border-divider bg-paper' : ''}
    >
      <KeepClear layer="bar">
        <Bar {...props} />
      </KeepClear>
    </SafeArea>
  );
}
