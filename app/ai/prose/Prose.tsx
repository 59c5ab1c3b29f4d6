import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { blocksOf } from '@/domain/ai/prose';
import { space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { typeStyle } from '@/theme/type';

/** An AI's words as paragraphs and lists. Nothing in them can be tapped or is fetched. */
export function Prose({ text }: { text: string }): ReactNode {
  const { fontFamily: boldFace } = typeStyle('headline', useTheme().language);
  const bold = (piece: string, key: number): ReactNode => (
    <Text key={key} variant="voice" tone="text" style={{ fontFamily: boldFace }}>
      {piece}
    </Text>
  );
  return (
    <Stack gap="sm">
      {blocksOf(text).map(({ marker, pieces }, line) => (
        <View key={line} style={styles.block}>
          {marker && (
            <Text variant="voice" tone="accent">
              {marker}
            </Text>
          )}
          <Text variant="voice" tone="text" style={styles.words}>
            {pieces.map((piece, index) => (index % 2 === 0 ? piece : bold(piece, index)))}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: space.sm },
  words: { flexShrink: 1 },
});
