import { iosSystem } from '@/modules/ios-system';
import { PALETTES } from '@/widgets/palettes';
import { ABANDONED_AFTER_MS, SHOW_DONE_MS } from './lifetimes';
import type { JobActivity } from './types';

const fromNow = (milliseconds: number): Date => new Date(Date.now() + milliseconds);

let lastJobId = 0;

export const systemJobActivity: JobActivity = {
  async show(first) {
    const { jobActivities } = await import('@/widgets/JobActivity');
    const activity = jobActivities.start(
      { status: first, palettes: PALETTES },
      undefined,
      fromNow(ABANDONED_AFTER_MS),
    );
    // The activity is seen only from outside the app, where iOS would suspend the job at once.
    const id = ++lastJobId;
    await iosSystem().beginBackgroundTime(id);

    return {
      update: (status) =>
        activity.update({ status, palettes: PALETTES }, fromNow(ABANDONED_AFTER_MS)),
      finish: (status) =>
        activity
          .end({ after: fromNow(SHOW_DONE_MS) }, { status, palettes: PALETTES })
          .finally(() => iosSystem().endBackgroundTime(id)),
      dismiss: () => activity.end('immediate').finally(() => iosSystem().endBackgroundTime(id)),
    };
  },

  async dismissAll() {
    const { jobActivities } = await import('@/widgets/JobActivity');
    await Promise.all(jobActivities.getInstances().map((activity) => activity.end('immediate')));
  },
};
