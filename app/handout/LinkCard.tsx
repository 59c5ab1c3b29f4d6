import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { useConfirm, useToast } from '@/components/dialogs/Overlays';
import { Inline, Stack } from '@/components/Stack';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { PrintedHandout } from '@/workflows/handout/printed';
import { revokeLink } from '@/workflows/handout/revoke';
import { QrCode } from './QrCode';

function LinkButtons({ url, onRevoke }: { url: string; onRevoke: () => void }): ReactNode {
  const { t } = useWording();
  const { device, sharing } = useServices();
  const toast = useToast();
  const send = useAction(() => sharing.shareText(url));
  const open = useAction(() => device.openInBrowser(url));
  const copy = useAction(async () => {
    await device.copyText(url);
    toast(t('handout.link.copied'));
  });
  return (
    <Inline style={styles.buttons}>
      <Button label={t('handout.link.send')} icon="paper-plane-outline" onPress={send.run} />
      <Button label={t('handout.link.copy')} icon="copy-outline" onPress={copy.run} />
      <Button label={t('handout.link.open')} icon="open-outline" onPress={open.run} />
      <Button label={t('handout.link.revoke')} icon="ban" tone="danger" onPress={onRevoke} />
    </Inline>
  );
}

/** A link that can still be opened. */
export function LinkCard({ handout }: { handout: PrintedHandout }): ReactNode {
  const { t, format } = useWording();
  const services = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const revoke = useAction(async () => {
    const stillLive = await revokeLink(services, handout.id);
    if (stillLive === 0) toast(t('handout.link.revoked'));
  });
  const { linkUrl, linkExpiresAt } = handout;
  if (!linkUrl || !linkExpiresAt) return null;

  async function askToRevoke(): Promise<void> {
    const confirmed = await confirm({
      title: t('handout.link.revokeTitle'),
      message: t('handout.link.revokeMessage'),
      confirmLabel: t('handout.link.revoke'),
      destructive: true,
    });
    if (confirmed) await revoke.run();
  }

  if (revoke.busy) return <Loading label={t('handout.link.revoking')} />;
  if (handout.revoking) {
    return (
      <Notice tone="outside" text={t('handout.link.stillLive')}>
        <Button label={t('common.tryAgain')} onPress={revoke.run} />
      </Notice>
    );
  }
  return (
    <Card lead label={t('handout.link.title')} icon="lock-closed">
      <QrCode text={linkUrl} label={t('handout.link.qrCode')} />
      <Stack gap="xs">
        <Text variant="rowTitle" centered>
          {t('handout.link.expires', { moment: format.moment(linkExpiresAt) })}
        </Text>
        <Text centered>{t('handout.link.caution')}</Text>
      </Stack>
      {handout.linkedPdfPath !== handout.pdfPath && (
        <Notice tone="outside" text={t('handout.link.outdated')} />
      )}
      <LinkButtons url={linkUrl} onRevoke={askToRevoke} />
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'center' } });
