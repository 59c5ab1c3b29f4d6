import type { ReactNode } from 'react';
import { LabRow } from '@/app/ai/context/LabRow';
import { useRecords } from '@/app/ai/context/useRecords';
import { Card } from '@/components/cards/Card';
import { Rows } from '@/components/cards/Rows';
import { useWording } from '@/components/wording';
import type { PrepDoc } from '@/domain/prepare/types';
import { MedicationRow } from '../medications/MedicationRow';
import { useMedications } from '../medications/useMedications';

/** The medications and the real lab values behind a result. */
export function InputCards({ doc: { inputIds } }: { doc: PrepDoc }): ReactNode {
  const { t } = useWording();
  const medications = useMedications()?.filter(({ id }) => inputIds.includes(id)) ?? [];
  const results = useRecords(inputIds)?.results ?? [];

  return (
    <>
      {results.length > 0 && (
        <Card label={t('prepare.choose.labs')} icon="flask">
          <Rows>
            {results.map((result) => (
              <LabRow key={result.id} result={result} />
            ))}
          </Rows>
        </Card>
      )}
      {medications.length > 0 && (
        <Card label={t('prepare.choose.medications')} icon="medkit">
          <Rows>
            {medications.map((medication) => (
              <MedicationRow key={medication.id} medication={medication} />
            ))}
          </Rows>
        </Card>
      )}
    </>
  );
}
