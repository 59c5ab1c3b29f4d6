import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { space } from '@/theme/layout';

/** Says that redaction is imperfect, and who gets the request. */
export function Caveats({ provider, hasText }: { provider: string; hasText: boolean }): ReactNode {
  const { t } = useWording();
  return (
    <Stack gap="sm">
      {hasText && (
        <View style={styles.line}>
          <Icon name="warning" size={16} tone="outside" />
          <Text variant="hint" tone="secondary" style={styles.words}>
            {t('redaction.warning')}
          </Text>
        </View>
      )}
      <View style={styles.line}>
        <Icon name="paper-plane-outline" size={16} tone="muted" />
        <Text variant="hint" tone="secondary" style={styles.words}>
          {t('redaction.goesTo', { provider })}
        </Text>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
