import { PermissionsAndroid } from 'react-native';
import { androidSystem } from '@/modules/android-system';
import { iosSystem } from '@/modules/ios-system';
import { jobActivities } from '@/widgets/JobActivity';
import { ABANDONED_AFTER_MS, SHOW_DONE_MS } from './lifetimes';
import { systemJobActivity as notification } from './systemJobActivity.android';
import { systemJobActivity as liveActivity } from './systemJobActivity.ios';

jest.mock('expo', () => {
  const native = {
    beginBackgroundTime: jest.fn(),
    endBackgroundTime: jest.fn(),
    showJob: jest.fn(),
  };
  return { requireNativeModule: () => native };
});
jest.mock('react-native', () => ({
  Platform: { Version: 35 },
  PermissionsAndroid: { request: jest.fn() },
}));
jest.mock('@/widgets/JobActivity', () => ({ jobActivities: { start: jest.fn() } }));

const redacting = { title: 'Nadilo', stage: 'Redacting', progress: 0.25 };
const done = { title: 'Nadilo', stage: 'Done', progress: 1 };

beforeEach(() => jest.resetAllMocks());

describe('on iOS', () => {
  it('gives back its background time even when the user has swiped the activity away', async () => {
    jobActivities.start.mockReturnValue({ end: () => Promise.reject(new Error('Not found')) });
    const job = await liveActivity.show(redacting);
    await expect(job.finish(done)).rejects.toThrow('Not found');
    const [id] = iosSystem().beginBackgroundTime.mock.lastCall;
    expect(iosSystem().endBackgroundTime).toHaveBeenCalledWith(id);
  });
});

describe('on Android', () => {
  it('does not ask for the permission again with each job', async () => {
    await notification.show(redacting);
    PermissionsAndroid.request.mockClear();
    await notification.show(redacting);
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it('replaces one notification, which times out even if the app is closed', async () => {
    const job = await notification.show(redacting);
    await job.finish(done);
    const [id] = androidSystem().showJob.mock.lastCall;
    expect(androidSystem().showJob.mock.calls).toEqual([
      [id, 'Nadilo', 'Redacting', 25, ABANDONED_AFTER_MS],
      [id, 'Nadilo', 'Done', 100, SHOW_DONE_MS],
    ]);
  });
});
