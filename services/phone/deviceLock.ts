import {authenticateAsync} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import {Platform} from 'react-native';

import type {DeviceLock} from '@/services/lock/deviceLock';

const IS_IOS = Platform.OS === 'ios';
const NO_PASSCODE = IS_IOS ? 'passcode_not_set' : 'not_enrolled';
const FULL_BLUR = 1;

export const deviceLock: DeviceLock = {
  async verifyOwner(promptMessage) {
    const result = await authenticateAsync({
      promptMessage,
      requireConfirmation: false,
    });
    if (result.success) return 'passed';
    return result.error === NO_PASSCODE ? 'unprotected' : 'refused';
  },
  // Android hides an app's preview only by the flag that also stops screenshots.
  hideInAppSwitcher: () =>
    IS_IOS
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.preventScreenCaptureAsync(),
  showInAppSwitcher: () =>
    IS_IOS
      ? ScreenCapture.disableAppSwitcherProtectionAsync()
      : ScreenCapture.allowScreenCaptureAsync(),
};
