import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Divider } from './Rows';
import { cardSurface } from './surface';

/** Far enough that the surface's corners and their shadow fall outside the slice. */
const OVERHANG = -48;

interface Props {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualised list. Slices that follow each other look like one card. */
export function CardSlice({ first, last, children }: Props): ReactNode {
  const { colors } = useTheme();
  const ends = { top: first ? 0 : OVERHANG, bottom: last ? space.md : OVERHANG };
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      <View style={[styles.surface, cardSurface(colors), ends]} />
      {!first && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches to the screen's edges, so that clipping spares the shadow at the sides.
  slice: { marginHorizontal: -space.lg, paddingHorizontal: 2 * space.lg, overflow: 'hidden' },
  first: { paddingTop: space.xs },
  last: { paddingBottom: space.lg },
  surface: { position: 'absolute', left: space.lg, right: space.lg },
});
