import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Pill } from '@/components/buttons/Pill';
import { Card } from '@/components/cards/Card';
import { DateField } from '@/components/fields/PickerField';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { IsoDate } from '@/domain/calendar';
import {
  chooseDayOrder,
  confirmGuessedDates,
  hasGuessedDate,
  setAllDates,
  setMissingDates,
  wasUndated,
} from '@/domain/labs/review/dates';
import { dateOf } from '@/domain/labs/review/draft';
import type { ReviewRow } from '@/domain/labs/review/rows';
import { useToday } from '@/hooks/useClock';
import { SourceSummary } from '../SourceSummary';
import type { SetRows } from './rowProps';

interface Props {
  rows: ReviewRow[];
  dates: IsoDate[];
  setRows: SetRows;
  onViewSource: () => void;
}

/** Stays after it is answered, so that a wrong tap can be put right. */
function DayOrderQuestion({ row, setRows }: { row: ReviewRow; setRows: SetRows }): ReactNode {
  const { t, format } = useWording();
  return (
    <Stack gap="xs">
      <Text variant="hint" tone={dateOf(row) ? 'secondary' : 'outside'}>
        {t('labs.doubts.ambiguousDate')}
      </Text>
      {row.original.doubts.includes('guessedDate') && (
        <Text variant="hint">{t('labs.doubts.guessedDate')}</Text>
      )}
      <Inline role="radiogroup">
        {row.original.dateChoices.map((date, choice) => (
          <Pill
            key={date}
            role="radio"
            label={format.date(date, 'long')}
            selected={date === dateOf(row)}
            onPress={() => setRows((rows) => chooseDayOrder(rows, choice))}
          />
        ))}
      </Inline>
    </Stack>
  );
}

/** Asks once, for the whole document, whatever is uncertain about its dates. */
export function DateCard({ rows, dates, setRows, onViewSource }: Props): ReactNode {
  const { t } = useWording();
  const today = useToday();
  const [changing, setChanging] = useState(() => rows.every(wasUndated));
  const undated = rows.find(wasUndated);
  const ambiguous = rows.find(({ original }) => original.dateChoices.length > 0);
  const isGuessed = rows.some(hasGuessedDate);
  const isUnanswered = isGuessed || [undated, ambiguous].some((row) => row && !dateOf(row));

  const dateField = (label: string, value: IsoDate | null, set: typeof setAllDates): ReactNode => (
    <DateField
      label={label}
      value={value}
      startAt={dates.at(-1) ?? today}
      max={today}
      outline={value === null && isUnanswered ? 'outside' : undefined}
      onChange={(date) => setRows((all) => set(all, date))}
    />
  );
  const [firstDate = null, anotherDate] = dates;

  return (
    <Card edge={isUnanswered ? 'outside' : undefined}>
      <SourceSummary
        dates={dates}
        onChangeDate={() => setChanging(!changing)}
        onViewSource={onViewSource}
      />
      {ambiguous && <DayOrderQuestion row={ambiguous} setRows={setRows} />}
      {isGuessed && (
        <Stack gap="xs">
          <Text variant="hint" tone="outside">
            {t('labs.doubts.guessedDate')}
          </Text>
          <Inline>
            <Button
              label={t('labs.review.dateIsRight')}
              onPress={() => setRows(confirmGuessedDates)}
            />
            <Button
              label={t('labs.review.changeDate')}
              tone="secondary"
              onPress={() => setChanging(true)}
            />
          </Inline>
        </Stack>
      )}
      {changing &&
        dateField(t('labs.review.dateForAll'), anotherDate ? null : firstDate, setAllDates)}
      {undated &&
        !changing &&
        dateField(t('labs.review.dateForUndated'), dateOf(undated), setMissingDates)}
      {undated && !dateOf(undated) && (
        <Text variant="hint" tone="outside">
          {t('labs.doubts.missingDate')}
        </Text>
      )}
    </Card>
  );
}
