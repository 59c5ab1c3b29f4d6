import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { useWording } from '@/components/wording';
import { saveSettings } from '@/db/settings';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { timestamp } from '@/workflows/time';
import { StepFrame } from './StepFrame';

export function AiStep(): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const finish = useAction(() => saveSettings(services.db, { onboardedAt: timestamp(services) }));
  return (
    <StepFrame
      step={4}
      title={t('onboarding.ai.title')}
      line={t('onboarding.ai.line')}
      action={<Button label={t('onboarding.ai.skip')} onPress={finish.run} />}
      note={t('onboarding.ai.note')}
    >
      {null}
    </StepFrame>
  );
}
