import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { useToast } from '@/components/dialogs/Overlays';
import { DateField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { useWording } from '@/components/wording';
import { saveMedication } from '@/db/medications';
import {
  editedMedication,
  MAX_MEDICATION_FIELD_LENGTH,
  stopsBeforeItStarts,
} from '@/domain/prepare/medications';
import type { Medication } from '@/domain/prepare/types';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useServices } from '@/hooks/useServices';

const TEXT_FIELDS = ['name', 'dose', 'frequency'] as const;
const BLANK = {
  name: '',
  dose: '',
  frequency: '',
  startedOn: null,
  stoppedOn: null,
  explanation: null,
};

interface Props {
  /** Without one, a new medication is added. */
  medication?: Medication;
  onClose: () => void;
}

export function MedicationDialog({ medication, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { db, cipher } = useServices();
  const toast = useToast();
  const today = useToday();
  const deleteRecord = useDeleteRecord();
  const [original] = useState(() => medication ?? { ...BLANK, id: cipher.newId() });
  const [typed, setTyped] = useState<Medication>(original);
  const change = (changes: Partial<Medication>): void => setTyped({ ...typed, ...changes });
  const wrongOrder = stopsBeforeItStarts(typed);

  const save = useAction(async () => {
    await saveMedication(db, editedMedication(original, typed));
    toast(t('common.saved'));
    onClose();
  });

  async function remove(): Promise<void> {
    if (await deleteRecord({ kind: 'medication', id: original.id })) onClose();
  }

  return (
    <Dialog
      title={t(medication ? 'prepare.medications.edit' : 'prepare.medications.add')}
      dirty={typed !== original}
      onClose={onClose}
      footer={
        <>
          <PrimaryButton
            label={t('common.save')}
            disabled={typed === original || typed.name.trim() === '' || wrongOrder}
            busy={save.busy}
            onPress={save.run}
          />
          {medication && <Button label={t('common.delete')} bare tone="danger" onPress={remove} />}
        </>
      }
    >
      {TEXT_FIELDS.map((field) => (
        <TextField
          key={field}
          label={t(`prepare.medications.${field}`)}
          maxLength={MAX_MEDICATION_FIELD_LENGTH}
          autoCorrect={false}
          value={typed[field]}
          onChangeText={(text) => change({ [field]: text })}
        />
      ))}
      <DateField
        label={t('prepare.medications.startedOn')}
        value={typed.startedOn}
        startAt={today}
        onChange={(startedOn) => change({ startedOn })}
        onClear={() => change({ startedOn: null })}
      />
      <DateField
        label={t('prepare.medications.stoppedOn')}
        hint={t('prepare.medications.datesHint')}
        error={wrongOrder ? t('prepare.medications.wrongOrder') : undefined}
        value={typed.stoppedOn}
        startAt={today}
        onChange={(stoppedOn) => change({ stoppedOn })}
        onClear={() => change({ stoppedOn: null })}
      />
    </Dialog>
  );
}
