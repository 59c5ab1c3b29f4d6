import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TOUCH_TARGET } from '@/theme/layout';
import { playHaptic, type Haptic } from '../haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS = { duration: 90 };
const SHRINK = 0.03;
const FADE = 0.2;
const DISABLED_OPACITY = 0.45;

/** For a control that looks smaller than a thumb needs. */
export const FULL_TARGET = {
  minHeight: TOUCH_TARGET,
  minWidth: TOUCH_TARGET,
  maxWidth: '100%',
  paddingVertical: 2,
  justifyContent: 'center',
} as const;

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of all that can be tapped: it gives under the thumb, and the phone answers. */
export function Touchable({
  onPress,
  haptic = 'select',
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const shrink = useReducedMotion() ? 0 : SHRINK;
  const pressed = useSharedValue(0);
  const feedback = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - FADE * pressed.get(),
    transform: [{ scale: 1 - shrink * pressed.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressed.set(withTiming(1, PRESS))}
      onPressOut={() => pressed.set(withTiming(0, PRESS))}
      onPress={() => {
        playHaptic(haptic);
        onPress();
      }}
      style={[style, feedback]}
      {...rest}
    />
  );
}
