import type { ScreenLock } from '@/services/screenLock/types';

interface FakeScreenLock extends ScreenLock {
  hasPasscode: boolean;
  heldByOwner: boolean;
  hidesInAppSwitcher: boolean;
}

export function createFakeScreenLock() {
  const lock: FakeScreenLock = {
    hasPasscode: true,
    heldByOwner: true,
    hidesInAppSwitcher: false,
    isSetUp: async () => lock.hasPasscode,
    verifyOwner: async () => lock.hasPasscode && lock.heldByOwner,
    async hideInAppSwitcher() {
      lock.hidesInAppSwitcher = true;
    },
  };
  return lock;
}
