import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import { Section } from '@/components/cards/Section';
import { useToast } from '@/components/dialogs/Overlays';
import { TextField } from '@/components/fields/TextField';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { saveSettings } from '@/db/settings';
import { MAX_HIDDEN_WORDS, withHiddenWords } from '@/domain/redaction/hiddenWordList';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useSaveSettings, useSettings } from '@/hooks/useSettings';

/** "Always hide these words", for Settings. */
export function HiddenWordsSection(): ReactNode {
  const { t } = useWording();
  const { db } = useServices();
  const { hiddenWords } = useSettings();
  const save = useSaveSettings();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const hasTyped = typed.trim() !== '';
  useLeaveGuard(hasTyped);

  const extended = withHiddenWords(hiddenWords, typed);
  const tooMany = extended.length > MAX_HIDDEN_WORDS;
  const canAdd = hasTyped && !tooMany;

  const add = useAction(async () => {
    if (!canAdd) return;
    await saveSettings(db, { hiddenWords: extended });
    setTyped('');
    toast(t('common.saved'));
  });

  return (
    <Section
      icon="eye-off-outline"
      title={t('redaction.words.title')}
      summary={
        hiddenWords.length === 0
          ? t('redaction.words.none')
          : t('redaction.words.count', { count: hiddenWords.length })
      }
    >
      <Text>{t('redaction.words.explanation')}</Text>
      <TextField
        label={t('redaction.words.field')}
        hint={t('redaction.words.hint')}
        error={tooMany ? t('redaction.words.tooMany', { limit: MAX_HIDDEN_WORDS }) : undefined}
        autoCorrect={false}
        returnKeyType="done"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => add.run()}
      />
      <Button label={t('common.add')} icon="add" disabled={!canAdd} onPress={add.run} />
      {hiddenWords.length > 0 && (
        <Rows>
          {hiddenWords.map((word) => (
            <Row
              key={word}
              title={word}
              right={
                <Button
                  label={t('redaction.words.remove', { word })}
                  icon="close"
                  iconOnly
                  bare
                  tone="muted"
                  onPress={() => save({ hiddenWords: hiddenWords.filter((each) => each !== word) })}
                />
              }
            />
          ))}
        </Rows>
      )}
    </Section>
  );
}
