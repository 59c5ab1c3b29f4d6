import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Section } from '@/components/cards/Section';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { useWording } from '@/components/wording';
import { useOnEachVisit } from '@/hooks/useOnEachVisit';
import { useServices } from '@/hooks/useServices';
import { useSaveSettings, useSettings } from '@/hooks/useSettings';
import type { ModelAvailability } from '@/services/onDeviceModel/types';

/** Asked again on each visit, since the user may have just switched the model on. */
function useModelAvailability(): ModelAvailability {
  const { onDeviceModel } = useServices();
  const { language } = useSettings();
  const { data, refetch } = useQuery({
    queryKey: ['modelAvailability', language],
    queryFn: () => onDeviceModel.availability(language),
  });
  useOnEachVisit(() => void refetch());
  return data ?? 'unsupportedDevice';
}

export function OnDeviceSection(): ReactNode {
  const { t } = useWording();
  const { onDeviceShort } = useSettings();
  const save = useSaveSettings();
  const availability = useModelAvailability();
  const available = availability === 'available';
  const choice = onDeviceShort ? 'on' : 'off';

  return (
    <Section
      icon="hardware-chip"
      title={t('surfaces.onDevice.title')}
      summary={t(`surfaces.onDevice.summary.${available ? choice : 'unavailable'}`)}
    >
      <SwitchRow
        title={t('surfaces.onDevice.switch')}
        subtitle={t(`surfaces.onDevice.availability.${availability}`)}
        value={available && onDeviceShort}
        disabled={!available}
        onChange={(value) => save({ onDeviceShort: value })}
      />
    </Section>
  );
}
