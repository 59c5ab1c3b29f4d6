import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = { Settings: SettingsScreen };

/** Health Connect links to this page, also for someone who has not been through onboarding. */
export const alwaysOpenScreens = { Privacy: PrivacyScreen };
