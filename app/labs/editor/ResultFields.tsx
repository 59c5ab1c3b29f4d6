import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Choice } from '@/components/fields/Choice';
import { DateField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { Inline } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { DOUBTED_FIELDS, type Field } from '@/domain/labs/review/doubts';
import { dateOf, ownDoubts, type Draft, type Edits } from '@/domain/labs/review/draft';
import { fieldTexts } from '@/domain/labs/review/retype';
import { useToday } from '@/hooks/useClock';
import { decimalMark } from '../words';
import { NameSuggestions } from './NameSuggestions';

const MAX_FIELD_LENGTH = 1000;
const SHORT_FIELD_WIDTH = 92;

export interface EditorProps {
  draft: Draft;
  onEdit: (changes: Edits) => void;
}

/** A result's name, value, unit and range, with the doubted ones outlined. */
export function ResultFields({ draft, onEdit }: EditorProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { fontScale } = useWindowDimensions();
  const texts = fieldTexts(draft.original, draft.edits, decimalMark(wording));
  const doubted = ownDoubts(draft).flatMap((doubt) => DOUBTED_FIELDS[doubt]);
  const { specimen } = draft.original;

  const fieldFor = (field: Field): ReactNode => (
    <TextField
      label={t(`labs.fields.${field}`)}
      value={texts[field]}
      onChangeText={(text) => onEdit({ [field]: text })}
      outline={doubted.includes(field) ? 'outside' : undefined}
      // A decimal pad has no "<" or "–", and no letters for "Negative".
      keyboardType={field === 'value' || field === 'range' ? 'numbers-and-punctuation' : 'default'}
      autoCapitalize={field === 'name' ? 'sentences' : 'none'}
      autoCorrect={false}
      maxLength={MAX_FIELD_LENGTH}
    />
  );

  return (
    <>
      {fieldFor('name')}
      <NameSuggestions draft={draft} onEdit={onEdit} />
      <Inline style={styles.shortFields}>
        {(['value', 'unit', 'range'] as const).map((field) => (
          <View key={field} style={{ flexGrow: 1, width: SHORT_FIELD_WIDTH * fontScale }}>
            {fieldFor(field)}
          </View>
        ))}
      </Inline>
      {specimen !== 'blood' && (
        <Choice
          label={t('labs.fields.specimen')}
          options={[specimen, 'blood']}
          value={draft.edits.specimen ?? specimen}
          nameOf={(option) => t(`labs.specimens.${option}`)}
          onChange={(chosen) => onEdit({ specimen: chosen })}
        />
      )}
    </>
  );
}

export function ResultDateField({ draft, onEdit }: EditorProps): ReactNode {
  const { t } = useWording();
  const today = useToday();
  const date = dateOf(draft);
  return (
    <DateField
      label={t('labs.fields.date')}
      value={date}
      startAt={today}
      max={today}
      outline={date === null && draft.candidate ? 'outside' : undefined}
      onChange={(picked) => onEdit({ date: picked })}
    />
  );
}

const styles = StyleSheet.create({ shortFields: { alignItems: 'flex-end' } });
