import type { ReactNode } from 'react';
import { Card } from '@/components/cards/Card';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';

const TOPICS = [
  { name: 'phone', icon: 'lock-closed' },
  { name: 'health', icon: 'heart' },
  { name: 'ai', icon: 'sparkles' },
  { name: 'links', icon: 'link' },
  { name: 'deleting', icon: 'trash' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('settings.privacy.title')}>
      {TOPICS.map(({ name, icon }, index) => (
        <Card key={name} lead={index === 0} icon={icon} label={t(`settings.privacy.${name}.title`)}>
          <Text variant="voice">{t(`settings.privacy.${name}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
