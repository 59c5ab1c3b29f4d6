import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Card } from '@/components/cards/Card';
import { Rows } from '@/components/cards/Rows';
import { Disclaimer } from '@/components/Disclaimer';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { Loading } from '@/components/states/Loading';
import { useWording } from '@/components/wording';
import { isCurrent } from '@/domain/prepare/medications';
import type { Medication } from '@/domain/prepare/types';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { proposeMedications } from '@/workflows/prepare/proposals';
import { writePlainReview } from '@/workflows/prepare/writePlainly';
import { WriteButtons } from '../WriteButtons';
import { MedicationDialog } from './MedicationDialog';
import { MedicationRow } from './MedicationRow';
import { useMedications } from './useMedications';

export function MedicationsScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const services = useServices();
  const today = useToday();
  const all = useMedications();
  const [editing, setEditing] = useState<{ medication?: Medication } | null>(null);

  const current = all?.filter((medication) => isCurrent(medication, today)) ?? [];
  const stopped = all?.filter((medication) => !isCurrent(medication, today)) ?? [];
  const add = (): void => setEditing({});
  const row = (medication: Medication): ReactNode => (
    <MedicationRow
      key={medication.id}
      medication={medication}
      onPress={() => setEditing({ medication })}
    />
  );

  return (
    <Screen
      title={t('prepare.kinds.medication')}
      actions={<Button label={t('common.add')} icon="add" iconOnly onPress={add} />}
    >
      {!all && <Loading />}
      {all?.length === 0 && (
        <EmptyState
          icon="medkit"
          title={t('prepare.medications.emptyTitle')}
          line={t('prepare.medications.emptyLine')}
        >
          <PrimaryButton label={t('prepare.medications.add')} onPress={add} />
        </EmptyState>
      )}
      {current.length > 0 && (
        <>
          <Card lead label={t('prepare.medications.current')} icon="medkit">
            <Rows>{current.map(row)}</Rows>
          </Card>
          <WriteButtons
            aiLabel={t('prepare.medications.explain')}
            dirty={false}
            propose={() => proposeMedications(services, wording, current)}
            writePlainly={() => writePlainReview(services, wording, current)}
          />
        </>
      )}
      {stopped.length > 0 && (
        <Card label={t('prepare.medications.stopped')} icon="time">
          <Rows>{stopped.map(row)}</Rows>
        </Card>
      )}
      <Disclaimer />
      {editing && <MedicationDialog {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
