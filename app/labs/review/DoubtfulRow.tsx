import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { CardLabel } from '@/components/cards/CardLabel';
import { cardSurface } from '@/components/cards/surface';
import { CheckRow } from '@/components/fields/CheckRow';
import { Stack } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { ownDoubts } from '@/domain/labs/review/draft';
import { fixAlike, toggle } from '@/domain/labs/review/rows';
import { space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Doubts } from '../editor/Doubts';
import { ResultDateField, ResultFields } from '../editor/ResultFields';
import { editorFor, type RowProps } from './rowProps';

interface Props extends RowProps {
  /** How many other rows still need the fix that this one got. */
  alike: number;
}

export const DoubtfulRow = memo(function DoubtfulRow(props: Props): ReactNode {
  const { row, showsDate, alike, setRows } = props;
  const { t } = useWording();
  const { colors } = useTheme();
  const editor = editorFor(row, setRows);
  const isSettled = row.candidate !== null && ownDoubts(row).length === 0;
  const edge = row.included && !isSettled ? colors.outside : undefined;
  const toggleIncluded = (): void => setRows((rows) => toggle(rows, row.key, 'included'));

  const fields = (
    <>
      <CardLabel
        label={t(isSettled ? 'labs.review.checked' : 'labs.review.needsLook')}
        icon={isSettled ? 'checkmark-circle' : 'alert-circle'}
      />
      <ResultFields {...editor} />
      {(showsDate || row.open) && <ResultDateField {...editor} />}
      <Doubts {...editor}>
        {alike > 0 && (
          <Button
            label={t('labs.review.fixAlike', { count: alike })}
            onPress={() => setRows((rows) => fixAlike(rows, row))}
          />
        )}
        <Button label={t('labs.review.leaveOut')} tone="secondary" onPress={toggleIncluded} />
        {!showsDate && !row.open && (
          <Button
            label={t('labs.review.ownDate')}
            icon="calendar-outline"
            iconOnly
            tone="secondary"
            onPress={() => setRows((rows) => toggle(rows, row.key, 'open'))}
          />
        )}
      </Doubts>
    </>
  );

  // A `Card` would rise again each time that the list scrolls it back in.
  return (
    <Stack gap="sm" style={[styles.card, cardSurface(colors, edge)]}>
      {row.included ? (
        fields
      ) : (
        <CheckRow
          title={row.original.name}
          subtitle={t('labs.review.leftOut')}
          checked={false}
          onChange={toggleIncluded}
        />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
});
