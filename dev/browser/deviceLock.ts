import type {DeviceLock} from '@/services/lock/deviceLock';

/** A browser has neither a passcode to ask for nor an app switcher. */
export const deviceLock: DeviceLock = {
  async verifyOwner(reason) {
    // The question stops the page, so the lock screen is drawn first.
    await new Promise(resolve => setTimeout(resolve, 100));
    const question = `${reason}\n\nA phone asks for a face, finger or passcode here. OK passes.`;
    return confirm(question) ? 'passed' : 'refused';
  },
  hideInAppSwitcher: async () => {},
  showInAppSwitcher: async () => {},
};
