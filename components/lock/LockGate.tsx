import type {ReactNode} from 'react';
import {BackHandler, Modal, Platform, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

import {useAppLock} from '@/hooks/useAppLock';

import LockScreen from './LockScreen';

type Props = {children: ReactNode};

/** iOS presents no modal beside an open one, so there it takes the window. */
const AboveEverything = ({children}: Props) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {children}
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Inkmile is locked"
      onRequestClose={BackHandler.exitApp}
    >
      {children}
    </Modal>
  );

/**
 * The lock is no route, so no link leads past it. The screens stay mounted
 * beneath it, and keep whatever was typed.
 */
export default function LockGate({children}: Props) {
  const hidden = useAppLock();
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={hidden}
        className={`flex-1 ${hidden ? 'opacity-0' : ''}`}
      >
        {children}
      </View>
      {hidden && (
        <AboveEverything>
          <LockScreen />
        </AboveEverything>
      )}
    </>
  );
}
