import { StyleSheet, type ViewStyle } from 'react-native';
import type { Colors } from '@/theme/colors';
import { radius } from '@/theme/layout';

/** What makes a card float: its ground, hairline, coloured top edge and shadow. */
export function cardSurface(colors: Colors, edge: string = colors.glow): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    borderTopWidth: 1.5,
    borderTopColor: edge,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  };
}
