import type { ReactNode } from 'react';
import { Badge } from './Badge';
import { Inline } from './Stack';
import { useWording } from './wording';

/** Goes with every text that an AI wrote. */
export function AiTag(): ReactNode {
  const { t } = useWording();
  return (
    <Inline>
      <Badge label={t('common.aiGenerated')} icon="sparkles" tone="accent" />
    </Inline>
  );
}
