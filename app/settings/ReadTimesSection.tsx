import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Section } from '@/components/cards/Section';
import { TimeField } from '@/components/fields/PickerField';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';
import { areInOrder } from '@/domain/settings';
import { useSaveSettings, useSettings } from '@/hooks/useSettings';

const WINDOWS = ['morning', 'midday', 'evening'] as const;

/** The three are saved together, since moving all of them later passes through a wrong order. */
export function ReadTimesSection(): ReactNode {
  const { t, format } = useWording();
  const { readTimes } = useSettings();
  const save = useSaveSettings();
  const [draft, setDraft] = useState(readTimes);
  const changed = WINDOWS.some((window) => draft[window] !== readTimes[window]);
  const summary = WINDOWS.map((window) => format.time(readTimes[window])).join(' · ');
  return (
    <Section icon="time" title={t('settings.readTimes.title')} summary={summary}>
      {WINDOWS.map((window) => (
        <TimeField
          key={window}
          label={t(`settings.readTimes.${window}`)}
          value={draft[window]}
          onChange={(time) => setDraft({ ...draft, [window]: time })}
        />
      ))}
      {!areInOrder(draft) && <Notice tone="danger" text={t('settings.readTimes.outOfOrder')} />}
      <Button
        label={t('settings.readTimes.save')}
        disabled={!changed || !areInOrder(draft)}
        onPress={() => save({ readTimes: draft })}
      />
    </Section>
  );
}
