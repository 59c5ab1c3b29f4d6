import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Comparison } from '@/domain/reads/pace';
import { space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

const HEIGHT = 44;

interface Props {
  bars: Comparison[];
  caption: string;
  /** What the first and the last bar stand for. */
  first: string;
  last: string;
}

/** Each value as a slim bar in front of the usual one. The read says it in words, so screen readers skip this. */
export function Bars({ bars, caption, first, last }: Props): ReactNode {
  const { colors } = useTheme();
  const scale = HEIGHT / Math.max(...bars.flatMap(({ value, usual }) => [value ?? 0, usual]));
  return (
    <Stack gap="xs" aria-hidden>
      <View style={styles.bars}>
        {bars.map(({ value, usual }, index) => (
          <View key={index} style={styles.slot}>
            <View
              style={[styles.usual, { height: usual * scale, backgroundColor: colors.hairline }]}
            />
            {value !== null && (
              <View
                style={[styles.value, { height: value * scale, backgroundColor: colors.glow }]}
              />
            )}
          </View>
        ))}
      </View>
      <View style={styles.captions}>
        <Text variant="hint">{first}</Text>
        <Text variant="hint" centered style={styles.caption}>
          {caption}
        </Text>
        <Text variant="hint">{last}</Text>
      </View>
    </Stack>
  );
}

const bar = { position: 'absolute', bottom: 0, borderRadius: 3 } as const;

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', height: HEIGHT },
  slot: { flex: 1, alignItems: 'center' },
  usual: { ...bar, width: '84%', maxWidth: 30 },
  value: { ...bar, width: '48%', maxWidth: 14 },
  captions: { flexDirection: 'row', gap: space.sm },
  caption: { flex: 1 },
});
