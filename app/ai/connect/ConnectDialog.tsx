import type { ReactNode } from 'react';
import { Dialog } from '@/components/dialogs/Dialog';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { ConnectButton, ConnectFields } from './ConnectFields';
import { useConnectForm } from './useConnectForm';

export function ConnectDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWording();
  const form = useConnectForm(onClose);
  return (
    <Dialog
      title={t('ai.connect.title')}
      dirty={form.key !== '' || form.address !== ''}
      onClose={onClose}
      footer={<ConnectButton form={form} />}
    >
      <Text>{t('ai.settings.about')}</Text>
      <ConnectFields form={form} />
    </Dialog>
  );
}
