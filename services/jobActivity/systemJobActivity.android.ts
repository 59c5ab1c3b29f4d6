import { PermissionsAndroid, Platform } from 'react-native';
import type { JobStatus } from '@/domain/surfaces/job';
import { androidSystem } from '@/modules/android-system';
import { ABANDONED_AFTER_MS, SHOW_DONE_MS } from './lifetimes';
import type { JobActivity } from './types';

const ANDROID_13 = 33;

let lastJobId = 0;

export const systemJobActivity: JobActivity = {
  async show(first) {
    const id = ++lastJobId;
    // Without the permission Android drops the notification, and after two refusals stops asking.
    if (id === 1 && Number(Platform.Version) >= ANDROID_13) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }

    const post = ({ title, stage, progress }: JobStatus, timeoutMs: number): Promise<void> =>
      androidSystem().showJob(id, title, stage, Math.round(progress * 100), timeoutMs);

    await post(first, ABANDONED_AFTER_MS);
    return {
      update: (status) => post(status, ABANDONED_AFTER_MS),
      finish: (status) => post(status, SHOW_DONE_MS),
      dismiss: () => androidSystem().dismissJob(id),
    };
  },

  dismissAll: async () => androidSystem().dismissAllJobs(),
};
