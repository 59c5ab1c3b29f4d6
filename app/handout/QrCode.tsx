import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Code from 'react-native-qrcode-svg';
import { radius } from '@/theme/layout';
import { PAPER_COLORS } from './paperColors';

const SIDE = 200;
/** The blank border by which a camera finds the code. */
const QUIET_ZONE = 18;

export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.tile}>
      <Code
        value={text}
        size={SIDE}
        color={PAPER_COLORS.ink}
        backgroundColor={PAPER_COLORS.sheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'center',
    width: SIDE + 2 * QUIET_ZONE,
    aspectRatio: 1,
    padding: QUIET_ZONE,
    borderRadius: radius.tile,
    backgroundColor: PAPER_COLORS.sheet,
  },
});
