import type { ReactNode } from 'react';
import { Text } from './Text';
import { useWording } from './wording';

/** The one line that every screen with health content carries. */
export function Disclaimer(): ReactNode {
  const { t } = useWording();
  return (
    <Text variant="hint" tone="secondary" centered>
      {t('common.notAdvice')}
    </Text>
  );
}
