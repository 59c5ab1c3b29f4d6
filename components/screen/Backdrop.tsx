import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Pattern, Rect, Stop } from 'react-native-svg';
import { GLOW_STRENGTH } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

const DOT_GAP = 18;
const GLOW_REACH = 0.62;

/** The page: a flat ground, fine dots that fade upward, and a glow from below. */
export function Backdrop(): ReactNode {
  const { colors, scheme } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: colors.page }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={`${id}dots`} width={DOT_GAP} height={DOT_GAP} patternUnits="userSpaceOnUse">
            <Circle cx={DOT_GAP / 2} cy={DOT_GAP / 2} r={1.1} fill={colors.glow} opacity={0.24} />
          </Pattern>
          <LinearGradient id={`${id}fade`} x1={0} y1={1} x2={0} y2={0}>
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={0.85} stopColor={colors.page} />
          </LinearGradient>
          <LinearGradient id={`${id}glow`} x1={0} y1={1} x2={0} y2={0}>
            <Stop offset={0} stopColor={colors.glow} stopOpacity={GLOW_STRENGTH[scheme]} />
            <Stop offset={GLOW_REACH} stopColor={colors.glow} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {['dots', 'fade', 'glow'].map((layer) => (
          <Rect key={layer} width="100%" height="100%" fill={`url(#${id}${layer})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
