import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Card } from '@/components/cards/Card';
import { Dialog } from '@/components/dialogs/Dialog';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { PAPER_SIZES, type Page } from '@/domain/handout/page';
import { useTheme } from '@/theme/theme';
import { PageText } from './PageText';
import { PAPER_COLORS } from './paperColors';

/** A picture of the PDF itself. A tap opens its words, for large text and for screen readers. */
export function Preview({ page, uri }: { page: Page; uri: string | null }): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const [reading, setReading] = useState(false);
  const { width, height } = PAPER_SIZES[page.paper];

  if (!uri) {
    return (
      <Card label={page.title}>
        <PageText page={page} />
      </Card>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('handout.preview.label')}
        onPress={() => setReading(true)}
        style={[
          styles.sheet,
          { aspectRatio: width / height, boxShadow: `0 4px 12px ${colors.shadow}` },
        ]}
      >
        <Image source={{ uri }} cachePolicy="none" contentFit="contain" style={styles.picture} />
      </Touchable>
      <Text variant="hint" tone="secondary" centered aria-hidden>
        {t('handout.preview.hint')}
      </Text>
      {reading && (
        <Dialog fullScreen title={page.title} onClose={() => setReading(false)}>
          <PageText page={page} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: PAPER_COLORS.sheet },
  picture: { flex: 1 },
});
