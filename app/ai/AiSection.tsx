import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '@/components/cards/Row';
import { Divider } from '@/components/cards/Rows';
import { Section } from '@/components/cards/Section';
import { useWording } from '@/components/wording';
import { AiBanner } from './AiBanner';
import { ConnectedAccount } from './connect/ConnectedAccount';
import { useAi } from './useAi';

export function AiSection(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { connection } = useAi();
  return (
    <Section
      icon="sparkles"
      title={t('ai.settings.title')}
      summary={connection ? `${connection.recipient} · ${connection.model}` : t('ai.settings.none')}
    >
      <AiBanner />
      {connection && <ConnectedAccount connection={connection} />}
      <Divider />
      <Row
        icon="paper-plane"
        title={t('ai.sent.title')}
        subtitle={t('ai.sent.subtitle')}
        onPress={() => navigation.navigate('SentLog')}
      />
    </Section>
  );
}
