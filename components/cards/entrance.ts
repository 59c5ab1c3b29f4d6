import { FadeInDown } from 'react-native-reanimated';

const STAGGER_MS = 60;
const LONGEST_WAIT_MS = 360;
const RISE_MS = 280;

let lastStart = 0;

/** Cards that mount together rise one after another. Reanimated skips it under Reduce Motion. */
export function nextEntrance(): FadeInDown {
  const now = performance.now();
  const delay = Math.min(Math.max(0, lastStart + STAGGER_MS - now), LONGEST_WAIT_MS);
  lastStart = now + delay;
  return new FadeInDown().duration(RISE_MS).delay(delay);
}
