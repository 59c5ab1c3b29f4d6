import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Card } from '@/components/cards/Card';
import { useWording } from '@/components/wording';
import { saveSettings } from '@/db/settings';
import type { Language } from '@/domain/language';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { LanguageList } from '../settings/LanguageList';
import { StepFrame } from './StepFrame';

export function LanguageStep(): ReactNode {
  const { t } = useWording();
  const { db } = useServices();
  const navigation = useNavigation();
  const choose = useAction((language: Language) => saveSettings(db, { language }));
  return (
    <StepFrame
      step={1}
      title={t('onboarding.language.title')}
      line={t('onboarding.language.line')}
      action={
        <PrimaryButton
          label={t('common.continue')}
          onPress={() => navigation.navigate('DisclaimerStep')}
        />
      }
    >
      <Card>
        <LanguageList onChoose={choose.run} />
      </Card>
    </StepFrame>
  );
}
