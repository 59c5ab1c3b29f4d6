import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { isJudged, type SignalReading } from '@/domain/reads/signals';
import { space, TOUCH_TARGET } from '@/theme/layout';
import { readingFigures, whyNotJudged } from '@/workflows/reads/signalWords';
import { PositionBadge } from './PositionBadge';
import { useSignalWording } from './useSignalWording';

interface Props {
  title: string;
  reading: SignalReading;
  note?: string;
  onPress?: () => void;
}

/** A value with its usual range and where it falls, or why it was not judged. */
export function SignalRow({ title, reading, note, onPress }: Props): ReactNode {
  const wording = useSignalWording();
  const { value, unit, range } = readingFigures(wording, reading);
  const content = (
    <View style={styles.lines}>
      <Inline style={styles.line}>
        <Text variant="rowTitle">{title}</Text>
        {reading.value !== null && <Figure value={value} unit={unit} />}
      </Inline>
      <Inline style={styles.line}>
        {range !== null && <Text variant="hint">{wording.t('reads.usually', { range })}</Text>}
        {isJudged(reading) ? (
          <PositionBadge signal={reading} />
        ) : (
          <Text variant="hint">{whyNotJudged(wording, reading)}</Text>
        )}
      </Inline>
      {note ? <Text variant="hint">{note}</Text> : null}
    </View>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 10,
  },
  lines: { flex: 1 },
  line: { justifyContent: 'space-between' },
});
