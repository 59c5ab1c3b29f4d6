import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Card } from '@/components/cards/Card';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { saveSettings } from '@/db/settings';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { timestamp } from '@/workflows/time';
import { ConnectedAccount } from '../ai/connect/ConnectedAccount';
import { ConnectButton, ConnectFields } from '../ai/connect/ConnectFields';
import { useConnectForm } from '../ai/connect/useConnectForm';
import { useAi } from '../ai/useAi';
import { StepFrame } from './StepFrame';

export function AiStep(): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const { connection } = useAi();
  const form = useConnectForm();
  const finish = useAction(() => saveSettings(services.db, { onboardedAt: timestamp(services) }));
  return (
    <StepFrame
      step={4}
      title={t('onboarding.ai.title')}
      line={t('onboarding.ai.line')}
      action={
        connection ? (
          <PrimaryButton label={t('common.continue')} onPress={finish.run} />
        ) : (
          <>
            <ConnectButton form={form} />
            <Button bare label={t('onboarding.ai.skip')} onPress={finish.run} />
          </>
        )
      }
    >
      <Card>
        {connection ? <ConnectedAccount connection={connection} /> : <ConnectFields form={form} />}
      </Card>
      <Text variant="hint" tone="secondary" centered>
        {t('onboarding.ai.note')}
      </Text>
    </StepFrame>
  );
}
