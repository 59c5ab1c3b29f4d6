import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon, IconTile } from '@/components/Icon';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { IsoDate } from '@/domain/calendar';
import { space, TOUCH_TARGET } from '@/theme/layout';
import { formatDates } from './words';

interface Props {
  /** Oldest first. */
  dates: IsoDate[];
  onChangeDate?: () => void;
  onViewSource: () => void;
}

/** When a document's results were collected, and the way to the document itself. */
export function SourceSummary({ dates, onChangeDate, onViewSource }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const collected = (
    <>
      <IconTile name="document-text" />
      <View style={styles.words}>
        <Inline gap="xs">
          <Text variant="hint">{t('labs.fields.date')}</Text>
          {onChangeDate && <Icon name="pencil" size={12} />}
        </Inline>
        <Text variant="rowTitle">{formatDates(dates, wording)}</Text>
      </View>
    </>
  );
  return (
    <Inline style={styles.summary}>
      {onChangeDate ? (
        <Touchable
          accessibilityHint={t('labs.review.changeDate')}
          onPress={onChangeDate}
          style={styles.collected}
        >
          {collected}
        </Touchable>
      ) : (
        <View style={styles.collected}>{collected}</View>
      )}
      <Button label={t('labs.viewSource')} onPress={onViewSource} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -space.xs },
  collected: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  words: { flexShrink: 1 },
});
