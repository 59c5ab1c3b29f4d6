import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { CardSlice } from '@/components/cards/CardSlice';
import { Row } from '@/components/cards/Row';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { dateOf, ownDoubts } from '@/domain/labs/review/draft';
import { toggle } from '@/domain/labs/review/rows';
import { resultName } from '@/locales/labResults';
import { space, TOUCH_TARGET } from '@/theme/layout';
import { Doubts } from '../editor/Doubts';
import { ResultDateField, ResultFields } from '../editor/ResultFields';
import { HeadingSlice } from '../HeadingSlice';
import { ResultFigure } from '../ResultFigure';
import { describeRange } from '../words';
import { editorFor, type RowProps } from './rowProps';

interface Props extends RowProps {
  first: boolean;
  last: boolean;
}

export const ReadyRow = memo(function ReadyRow(props: Props): ReactNode {
  const { row, showsDate, first, last, setRows } = props;
  const wording = useWording();
  const { t, format } = wording;
  const { candidate, included, key } = row;
  const editor = editorFor(row, setRows);
  const name = resultName(candidate ?? row.original, wording) || t('labs.review.newRow');
  const date = dateOf(row);
  const details = [
    candidate && describeRange(candidate, wording),
    showsDate && date && format.date(date),
  ];
  // Folding the fields away must not hide what is wrong with them.
  const open = row.open || (included && (!candidate || ownDoubts(row).length > 0));

  return (
    <>
      {first && <HeadingSlice label={t('labs.review.ready')} icon="checkmark-circle" />}
      <CardSlice first={false} last={last}>
        <View style={styles.line}>
          <Touchable
            role="checkbox"
            aria-label={name}
            aria-checked={included}
            onPress={() => setRows((rows) => toggle(rows, key, 'included'))}
            style={styles.tick}
          >
            <Icon
              name={included ? 'checkbox' : 'square-outline'}
              size={24}
              tone={included ? 'accent' : 'muted'}
            />
          </Touchable>
          <View style={styles.summary}>
            <Row
              title={name}
              subtitle={included ? details.filter(Boolean).join(' · ') : t('labs.review.leftOut')}
              aria-expanded={open}
              right={candidate && <ResultFigure result={candidate} />}
              onPress={() => setRows((rows) => toggle(rows, key, 'open'))}
            />
          </View>
        </View>
        {open && (
          <Stack gap="sm" style={styles.fields}>
            <ResultFields {...editor} />
            <Doubts {...editor} />
            <ResultDateField {...editor} />
          </Stack>
        )}
      </CardSlice>
    </>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  // The target reaches into the card's padding, so that the box lines up with the heading.
  tick: { width: TOUCH_TARGET, marginLeft: -10, alignItems: 'center', justifyContent: 'center' },
  summary: { flex: 1 },
  fields: { paddingBottom: space.md },
});
