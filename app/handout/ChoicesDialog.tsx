import { useState, type ReactNode } from 'react';
import { Pill } from '@/components/buttons/Pill';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { useToast } from '@/components/dialogs/Overlays';
import { Choice } from '@/components/fields/Choice';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { Inline } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { saveSettings } from '@/db/settings';
import {
  MAX_NAME_LENGTH,
  SECTIONS,
  type HandoutChoices,
  type SectionName,
} from '@/domain/handout/types';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { printHandout } from '@/workflows/handout/print';
import type { PrintedHandout } from '@/workflows/handout/printed';

interface Props {
  handout: PrintedHandout;
  onClose: () => void;
}

export function ChoicesDialog({ handout, onClose }: Props): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const toast = useToast();
  const [choices, setChoices] = useState(handout.choices);
  const dirty = JSON.stringify(choices) !== JSON.stringify(handout.choices);

  const change = (changes: Partial<HandoutChoices>): void => setChoices({ ...choices, ...changes });
  const isOn = (name: SectionName): boolean => choices.sections.includes(name);
  const toggle = (tapped: SectionName): void =>
    change({ sections: SECTIONS.filter((name) => (name === tapped ? !isOn(name) : isOn(name))) });

  const save = useAction(async () => {
    await printHandout(services, handout.prepDocId, { ...choices, name: choices.name.trim() });
    // The next handout starts on the same paper.
    await saveSettings(services.db, { paper: choices.paper });
    toast(t('common.saved'));
    onClose();
  });

  return (
    <Dialog
      title={t('handout.choices.title')}
      dirty={dirty}
      onClose={onClose}
      footer={
        <PrimaryButton
          label={t('common.save')}
          disabled={!dirty}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <TextField
        label={t('handout.choices.name')}
        hint={t('handout.choices.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={choices.name}
        onChangeText={(name) => change({ name })}
      />
      <Field label={t('handout.choices.sections')}>
        <Inline>
          {SECTIONS.map((name) => (
            <Pill
              key={name}
              label={t(`handout.sections.${name}`)}
              icon={isOn(name) ? 'checkmark' : 'add'}
              selected={isOn(name)}
              onPress={() => toggle(name)}
            />
          ))}
        </Inline>
      </Field>
      <Choice
        label={t('handout.choices.language')}
        hint={
          choices.language === handout.page.proseLanguage
            ? undefined
            : t('handout.choices.languageHint')
        }
        options={LANGUAGES}
        value={choices.language}
        nameOf={(language) => LANGUAGE_NAMES[language]}
        onChange={(language) => change({ language })}
      />
      <Choice
        label={t('handout.choices.paper')}
        options={['a4', 'letter']}
        value={choices.paper}
        nameOf={(paper) => t(`handout.papers.${paper}`)}
        onChange={(paper) => change({ paper })}
      />
    </Dialog>
  );
}
