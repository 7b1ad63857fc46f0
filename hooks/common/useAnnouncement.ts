import {useIsFocused} from 'expo-router';
import {useEffect, useRef} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

import {useLockStore} from '@/store/lockStore';

// On a phone the roles alert and status make a screen reader say nothing, and
// iOS has no live regions. So whatever must be heard is announced.

type Message = string | null | undefined;

const STEADY_MS = 800;

export const announce = (message: string) =>
  Platform.OS === 'ios'
    ? // Or it cuts off what VoiceOver is saying.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      })
    : AccessibilityInfo.announceForAccessibility(message);

/** Screens stay mounted below the open one, and below the lock. */
function useIsInView() {
  const locked = useLockStore(state => state.locked);
  return useIsFocused() && !locked;
}

/** Has a screen reader say each message once, when it comes into view. */
export function useAnnouncement(message: Message) {
  const inView = useIsInView();
  const said = useRef<Message>(null);
  useEffect(() => {
    if (!inView || message === said.current) return;
    said.current = message;
    if (message) announce(message);
  }, [inView, message]);
}

/** For a count or a state: says what it has changed to, once that holds still. */
export function useStatusAnnouncement(status: Message) {
  const inView = useIsInView();
  const said = useRef(status);
  useEffect(() => {
    if (!inView || !status || status === said.current) return;
    const timer = setTimeout(() => {
      said.current = status;
      announce(status);
    }, STEADY_MS);
    return () => clearTimeout(timer);
  }, [inView, status]);
}
