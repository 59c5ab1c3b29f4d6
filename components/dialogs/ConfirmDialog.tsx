import type { ReactNode } from 'react';
import { Button } from '../buttons/Button';
import { PrimaryButton } from '../buttons/PrimaryButton';
import { Text } from '../Text';
import { useWording } from '../wording';
import { DialogFrame } from './DialogFrame';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Props extends Question {
  onAnswer: (confirmed: boolean) => void;
  above: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
  above,
}: Props): ReactNode {
  const { t } = useWording();
  return (
    <DialogFrame
      title={title}
      onClose={() => onAnswer(false)}
      above={above}
      footer={
        <>
          <PrimaryButton
            label={confirmLabel}
            destructive={destructive}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            bare
            tone="secondary"
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <Text variant="voice">{message}</Text>
    </DialogFrame>
  );
}
