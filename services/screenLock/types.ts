/** The phone's own face, fingerprint or passcode check. */
export interface ScreenLock {
  isSetUp(): Promise<boolean>;
  /** Shows the system's prompt. False when the user fails it or backs out. */
  verifyOwner(reason: string): Promise<boolean>;
  /** Has the system blank the app's picture in the app switcher. */
  hideInAppSwitcher(): Promise<void>;
}
