import type {ReactNode} from 'react';
import {BackHandler, View} from 'react-native';

import Overlay from '@/components/common/Overlay';
import {useAppLock} from '@/hooks/useAppLock';

import LockScreen from './LockScreen';

/**
 * The lock is no route, so no link leads past it. The screens stay mounted
 * beneath it, and keep whatever was typed.
 */
export default function LockGate({children}: {children: ReactNode}) {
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
        <Overlay
          topmost
          aria-label="Inkmile is locked"
          onRequestClose={BackHandler.exitApp}
        >
          <LockScreen />
        </Overlay>
      )}
    </>
  );
}
