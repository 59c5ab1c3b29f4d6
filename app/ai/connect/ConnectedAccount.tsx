import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import { useConfirm, useToast } from '@/components/dialogs/Overlays';
import { Inline, Stack } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { disconnect, type Connection } from '@/workflows/ai/connection';
import { useAi } from '../useAi';
import { ConnectDialog } from './ConnectDialog';
import { ModelDialog } from './ModelDialog';

/** The connected provider and model, and the ways to change them. */
export function ConnectedAccount({ connection }: { connection: Connection }): ReactNode {
  const services = useServices();
  const { t } = useWording();
  const toast = useToast();
  const confirm = useConfirm();
  const { ready } = useAi();
  const [dialog, setDialog] = useState<'model' | 'key' | null>(null);
  const close = (): void => setDialog(null);

  const remove = useAction(async () => {
    const agreed = await confirm({
      title: t('ai.settings.removeTitle'),
      message: t('ai.settings.removeMessage'),
      confirmLabel: t('ai.settings.remove'),
      destructive: true,
    });
    if (!agreed) return;
    await disconnect(services);
    toast(t('ai.settings.removed'));
  });

  return (
    <Stack>
      <Rows>
        <Row icon="key" title={t('ai.connect.provider')} subtitle={connection.recipient} />
        <Row
          icon="hardware-chip"
          title={t('ai.settings.model')}
          subtitle={connection.model}
          disabled={!ready}
          onPress={() => setDialog('model')}
        />
      </Rows>
      <Inline>
        <Button label={t('ai.settings.replace')} onPress={() => setDialog('key')} />
        <Button label={t('ai.settings.remove')} tone="danger" onPress={remove.run} />
      </Inline>
      {dialog === 'model' && <ModelDialog connection={connection} onClose={close} />}
      {dialog === 'key' && <ConnectDialog onClose={close} />}
    </Stack>
  );
}
