import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { DeleteButton } from '@/components/buttons/DeleteButton';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Card } from '@/components/cards/Card';
import { useToast } from '@/components/dialogs/Overlays';
import { Disclaimer } from '@/components/Disclaimer';
import { DateField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { Screen } from '@/components/screen/Screen';
import { useWording } from '@/components/wording';
import { saveNote } from '@/db/notes';
import { deriveTags } from '@/domain/journal/deriveTags';
import { correctedTags, MAX_NOTE_LENGTH, type Note } from '@/domain/journal/note';
import type { Tag } from '@/domain/journal/tags';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { blankNote } from '@/workflows/journal/blankNote';
import { DaySignals } from '../today/DaySignals';
import { TagsCard } from './TagsCard';

const ROOMY = { minHeight: 132 };

/** Edits the note that it is given, or writes a new one. */
export function NoteScreen({ route }: StaticScreenProps<{ note?: Note }>): ReactNode {
  const { note } = route.params;
  const { t, format, language } = useWording();
  const services = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const deleteRecord = useDeleteRecord();

  const [original] = useState(() => note ?? blankNote(services));
  const [text, setText] = useState(original.text);
  const [date, setDate] = useState(original.date);
  const [corrections, setCorrections] = useState(original.corrections);
  const dirty =
    text !== original.text || date !== original.date || corrections !== original.corrections;
  const allowLeaving = useLeaveGuard(dirty);

  const tooLong = text.length > MAX_NOTE_LENGTH;
  const tagsOf = (words: string): Tag[] =>
    correctedTags(deriveTags(words.slice(0, MAX_NOTE_LENGTH), language), corrections);
  // Deferred, so that finding tags never holds up a keystroke.
  const tags = tagsOf(useDeferredValue(text));

  function leave(): void {
    allowLeaving();
    navigation.goBack();
  }

  const save = useAction(async () => {
    await saveNote(services.db, {
      ...original,
      text: text.trim(),
      date,
      corrections,
      tags: tagsOf(text),
    });
    toast(t('journal.saved'));
    leave();
  });

  async function remove(): Promise<void> {
    if (await deleteRecord({ kind: 'note', id: original.id })) leave();
  }

  return (
    <Screen
      title={t(note ? 'journal.note' : 'journal.newNote')}
      actions={note && <DeleteButton onPress={remove} />}
      footer={
        <PrimaryButton
          label={t('journal.save')}
          disabled={!dirty || text.trim() === '' || tooLong}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <Card lead>
        <TextField
          label={t('journal.text')}
          hint={t('journal.textHint')}
          error={
            tooLong ? t('journal.tooLong', { limit: format.number(MAX_NOTE_LENGTH) }) : undefined
          }
          multiline
          autoFocus={!note}
          style={ROOMY}
          value={text}
          onChangeText={setText}
        />
        <DateField
          label={t('journal.date')}
          value={date}
          startAt={today}
          max={today}
          onChange={setDate}
        />
      </Card>
      <TagsCard tags={tags} corrections={corrections} onCorrect={setCorrections} />
      <Card icon="pulse" label={t('journal.day.label')} info={t('journal.day.info')}>
        <DaySignals date={date} />
      </Card>
      <Disclaimer />
    </Screen>
  );
}
