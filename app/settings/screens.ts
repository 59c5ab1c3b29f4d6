import { LicencesScreen } from './LicencesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = { Settings: SettingsScreen, Licences: LicencesScreen };

/** Health Connect links to this page, also for someone who has not been through onboarding. */
export const alwaysOpenScreens = { Privacy: PrivacyScreen };
