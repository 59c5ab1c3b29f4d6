import { useWording } from '../wording';
import { useConfirm } from './Overlays';

/** Asks whether to throw away what was typed. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useWording();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });
}
