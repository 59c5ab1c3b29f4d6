import type { ReactNode } from 'react';
import { useWording } from '../wording';
import { Button } from './Button';

/** Deletes what a screen shows. It goes in the header. */
export function DeleteButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useWording();
  return (
    <Button
      label={t('common.delete')}
      icon="trash-outline"
      iconOnly
      tone="danger"
      onPress={onPress}
    />
  );
}
