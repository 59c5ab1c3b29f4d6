import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenLock } from './types';

const FULL_BLUR = 1;

export const systemScreenLock: ScreenLock = {
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  verifyOwner: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  hideInAppSwitcher() {
    if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(FULL_BLUR);
    // Android's one switch for this also bars screenshots. It belongs to a window, and the library
    // skips a key that it has seen, so each new window needs a new key.
    return preventScreenCaptureAsync(String(Date.now()));
  },
};
