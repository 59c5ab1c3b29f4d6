const NAMES = new Map([
  ['com.fitbit.FitbitMobile', 'Fitbit'],
  ['com.garmin.android.apps.connectmobile', 'Garmin Connect'],
  ['com.google.android.apps.fitness', 'Google Fit'],
  ['com.huami.watch.hmwatchmanager', 'Zepp'],
  ['com.ouraring.oura', 'Oura'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.whoop.android', 'WHOOP'],
  ['com.withings.wiscale2', 'Withings'],
  ['com.xiaomi.wearable', 'Mi Fitness'],
  ['fi.polar.polarflow', 'Polar Flow'],
]);

/** Health Connect names an app only by its package. */
export function healthAppName(packageName: string): string {
  return NAMES.get(packageName) ?? packageName;
}
