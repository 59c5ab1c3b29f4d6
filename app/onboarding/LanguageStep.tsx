import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Card } from '@/components/cards/Card';
import { useWording } from '@/components/wording';
import { saveSettings } from '@/db/settings';
import type { Language } from '@/domain/language';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { RestoreDialog } from '../data/RestoreDialog';
import { StillLiveNotice } from '../data/StillLiveNotice';
import { LanguageList } from '../settings/LanguageList';
import { StepFrame } from './StepFrame';

export function LanguageStep(): ReactNode {
  const { t } = useWording();
  const { db } = useServices();
  const navigation = useNavigation();
  const [restoring, setRestoring] = useState(false);
  const choose = useAction((language: Language) => saveSettings(db, { language }));
  return (
    <StepFrame
      step={1}
      title={t('onboarding.language.title')}
      line={t('onboarding.language.line')}
      action={
        <>
          <PrimaryButton
            label={t('common.continue')}
            onPress={() => navigation.navigate('DisclaimerStep')}
          />
          <Button bare label={t('data.restore.title')} onPress={() => setRestoring(true)} />
        </>
      }
    >
      <StillLiveNotice />
      <Card>
        <LanguageList onChoose={choose.run} />
      </Card>
      {restoring && <RestoreDialog onClose={() => setRestoring(false)} />}
    </StepFrame>
  );
}
