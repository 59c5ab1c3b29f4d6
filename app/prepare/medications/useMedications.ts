import { listMedications } from '@/db/medications';
import { medications } from '@/db/schema/prepare';
import type { Medication } from '@/domain/prepare/types';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';

export function useMedications(): Medication[] | undefined {
  const { db } = useServices();
  return useStored({
    key: ['medications'],
    tables: [medications],
    load: () => listMedications(db),
  });
}
