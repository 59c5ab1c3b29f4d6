import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { space } from '@/theme/layout';

const POINTS = [
  { name: 'information', icon: 'information-circle' },
  { name: 'mistakes', icon: 'help-buoy' },
  { name: 'emergencies', icon: 'call' },
] as const;

export function DisclaimerPoints(): ReactNode {
  const { t } = useWording();
  return (
    <Stack gap="lg">
      {POINTS.map(({ name, icon }) => (
        <View key={name} style={styles.point}>
          <IconTile name={icon} />
          <View style={styles.words}>
            <Text variant="rowTitle">{t(`settings.disclaimer.${name}.title`)}</Text>
            <Text>{t(`settings.disclaimer.${name}.text`)}</Text>
          </View>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
