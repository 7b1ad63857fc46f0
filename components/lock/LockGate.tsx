import {useEffect, type ReactNode} from 'react';
import {BackHandler, Keyboard, View} from 'react-native';

import Overlay from '@/components/common/Overlay';
import {useLockStore} from '@/store/lockStore';

import LockScreen from './LockScreen';

/**
 * The lock is no route, so no link leads past it. The screens stay mounted
 * beneath it, and keep whatever was typed.
 */
export default function LockGate({children}: {children: ReactNode}) {
  const locked = useLockStore(state => state.locked);
  const hidden = useLockStore(
    state => state.enabled && (state.locked || state.covered),
  );
  useEffect(() => {
    // The keyboard lies above every screen, and its suggestions hold words.
    if (locked) Keyboard.dismiss();
  }, [locked]);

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
