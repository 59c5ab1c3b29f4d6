import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Card } from '@/components/cards/Card';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import { useWording } from '@/components/wording';
import { METRIC_TYPES } from '@/domain/health/types';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { SIGNAL_ICONS } from '../today/icons';
import { StepFrame } from './StepFrame';

const ICONS = { ...SIGNAL_ICONS, cycleDay: 'flower' } as const;
const MOST_FAMILIAR_FIRST = [
  'steps',
  'sleepMin',
  'restingHr',
  'hrv',
  'glucose',
  'cycleDay',
] as const;

export function HealthStep(): ReactNode {
  const { t } = useWording();
  const { health } = useServices();
  const navigation = useNavigation();
  const ask = useAction(async () => {
    // The app is useful without a health store, and Today explains how to connect one later.
    await health.requestAccess(METRIC_TYPES).catch(() => undefined);
    // Health Connect's prompt also ends when its privacy link opens our page over this one.
    if (navigation.isFocused()) navigation.navigate('AiStep');
  });
  return (
    <StepFrame
      step={3}
      title={t('onboarding.health.title')}
      line={t('onboarding.health.line')}
      action={<PrimaryButton label={t('common.continue')} busy={ask.busy} onPress={ask.run} />}
      note={t('onboarding.health.note')}
    >
      <Card>
        <Rows>
          {MOST_FAMILIAR_FIRST.map((type) => (
            <Row
              key={type}
              icon={ICONS[type]}
              title={t(`onboarding.health.${type}.name`)}
              subtitle={t(`onboarding.health.${type}.line`)}
            />
          ))}
        </Rows>
      </Card>
    </StepFrame>
  );
}
