import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/cards/Card';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import { Dialog } from '@/components/dialogs/Dialog';
import { useWording } from '@/components/wording';
import { DisclaimerPoints } from './DisclaimerPoints';

export function AboutCard(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const [showsDisclaimer, setShowsDisclaimer] = useState(false);
  return (
    <Card label={t('settings.about')} icon="information-circle">
      <Rows>
        <Row title={t('settings.disclaimer.title')} onPress={() => setShowsDisclaimer(true)} />
        <Row title={t('settings.privacy.title')} onPress={() => navigation.navigate('Privacy')} />
        <Row title={t('settings.licences.title')} onPress={() => navigation.navigate('Licences')} />
      </Rows>
      {showsDisclaimer && (
        <Dialog title={t('settings.disclaimer.title')} onClose={() => setShowsDisclaimer(false)}>
          <DisclaimerPoints />
        </Dialog>
      )}
    </Card>
  );
}
