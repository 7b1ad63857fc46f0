import type {ReactNode} from 'react';
import {Modal, Platform, type ModalProps} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

type Props = Pick<
  ModalProps,
  'aria-label' | 'visible' | 'animationType' | 'onRequestClose'
> & {
  /**
   * iOS presents no modal while another is open or still leaving, so there this
   * takes the window. A date picker inside it would open underneath.
   */
  topmost?: boolean;
  children: ReactNode;
};

/** A layer over the whole app, the system's bars included. */
export default function Overlay({topmost, visible = true, ...props}: Props) {
  if (topmost && Platform.OS === 'ios')
    return (
      visible && (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
          {props.children}
        </FullWindowOverlay>
      )
    );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      {...props}
    />
  );
}
