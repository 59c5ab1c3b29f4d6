import { common } from './common';

/**
 * What the system shows for the app, in the phone's language. These go into the native projects,
 * not the bundle. Swift uses the English labels and phrases as its keys, so change both together.
 */
export const system = {
  permissions: {
    NSHealthShareUsageDescription:
      'Nadilo reads your steps, sleep, resting heart rate, HRV, glucose and cycle to work out your daily reads on this phone.',
    // The App Store refuses an app that links HealthKit and lacks this one.
    NSHealthUpdateUsageDescription:
      'Nadilo only reads your health data. It never writes to Health.',
    NSCameraUsageDescription:
      'Nadilo uses the camera to photograph a lab report or document. The photo is read on this phone.',
    NSPhotoLibraryUsageDescription:
      'Nadilo opens the photo of a lab report or document that you choose. It is read on this phone.',
    NSFaceIDUsageDescription:
      'Nadilo uses Face ID to unlock the app when you turn the app lock on.',
  },
  labels: {
    getBrief: 'Get my brief',
    startVisitPrep: 'Start visit prep',
    widgetName: 'Daily read',
    widgetDescription: 'Your latest read and Vitality.',
    widgetEmpty: 'Open Nadilo to see your read',
    watchEmpty: 'Open Nadilo on your iPhone',
    notAdvice: common.notAdvice,
    jobChannel: 'AI progress',
  },
  /** Siri needs the app's name in each. */
  siri: {
    getBrief: 'Get my brief from Nadilo',
    getBriefVariant: 'Get my Nadilo brief',
    startVisitPrep: 'Start visit prep in Nadilo',
    startVisitPrepVariant: 'Prepare my visit with Nadilo',
  },
};
