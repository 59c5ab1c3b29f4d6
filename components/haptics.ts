import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const STYLES = {
  select: ImpactFeedbackStyle.Light,
  save: ImpactFeedbackStyle.Medium,
  destroy: ImpactFeedbackStyle.Heavy,
};

export type Haptic = keyof typeof STYLES;

export function playHaptic(haptic: Haptic): void {
  // A phone with no motor refuses, and the tap has worked all the same.
  impactAsync(STYLES[haptic]).catch(() => undefined);
}
