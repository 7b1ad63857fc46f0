/** The device's own biometrics or passcode. */
export type DeviceLock = {
  /** 'unprotected' means that the device has no passcode to ask for. */
  verifyOwner(reason: string): Promise<'passed' | 'refused' | 'unprotected'>;
  hideInAppSwitcher(): Promise<void>;
  showInAppSwitcher(): Promise<void>;
};
