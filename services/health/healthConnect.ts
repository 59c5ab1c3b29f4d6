import { openURL } from 'expo-linking';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordType,
} from 'react-native-health-connect';
import type { MetricType } from '@/domain/health/types';
import {
  readNewestSample,
  readPeriods,
  readSamples,
  readSleep,
  readStepTotals,
} from './healthConnectRecords';
import type { HealthStore } from './store';

/** One permission covers both of the cycle's record types. */
const RECORD_TYPES: Record<MetricType, RecordType[]> = {
  sleepMin: ['SleepSession'],
  hrv: ['HeartRateVariabilityRmssd'],
  restingHr: ['RestingHeartRate'],
  glucose: ['BloodGlucose'],
  steps: ['Steps'],
  cycleDay: ['MenstruationFlow', 'MenstruationPeriod'],
};

const STORE_PAGE =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** False when Health Connect is missing or needs an update, which can change while the app runs. */
async function connect(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

export const healthConnectStore: HealthStore = {
  name: 'Health Connect',
  hrvStatistic: 'rmssd',

  async status() {
    if (!(await connect())) return 'unavailable';
    return (await getGrantedPermissions()).length > 0 ? 'asked' : 'denied';
  },

  async mayRead(type) {
    if (!(await connect())) return false;
    const granted = await getGrantedPermissions();
    return granted.some(({ recordType }) => RECORD_TYPES[type].some((own) => own === recordType));
  },

  // The history permission is never reported as granted. A refusal is the only sign that it is not.
  isTooFarBack: (error) =>
    error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR',

  async requestAccess(types) {
    if (!(await connect())) return;
    const recordTypes = types.flatMap((type) => RECORD_TYPES[type]);
    await requestPermission([
      ...recordTypes.map((recordType) => ({ accessType: 'read' as const, recordType })),
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      // Lets the widget be refreshed while the app is closed.
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
  },

  async openSettings() {
    if (await connect()) openHealthConnectSettings();
    else await openURL(STORE_PAGE);
  },

  readSamples,
  readNewestSample,
  readSleep,
  readPeriods,
  readStepTotals,
};
