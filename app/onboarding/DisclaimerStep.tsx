import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Card } from '@/components/cards/Card';
import { useWording } from '@/components/wording';
import { saveSettings } from '@/db/settings';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { timestamp } from '@/workflows/time';
import { DisclaimerPoints } from '../settings/DisclaimerPoints';
import { StepFrame } from './StepFrame';

export function DisclaimerStep(): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const navigation = useNavigation();
  const accept = useAction(async () => {
    await saveSettings(services.db, { disclaimerAcceptedAt: timestamp(services) });
    navigation.navigate('HealthStep');
  });
  return (
    <StepFrame
      step={2}
      title={t('onboarding.disclaimer.title')}
      line={t('onboarding.disclaimer.line')}
      action={<PrimaryButton label={t('onboarding.disclaimer.accept')} onPress={accept.run} />}
    >
      <Card>
        <DisclaimerPoints />
      </Card>
    </StepFrame>
  );
}
