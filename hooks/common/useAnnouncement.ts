import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** On a phone, role="alert" makes a screen reader say nothing by itself. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
