import { useConfirm, useToast } from '@/components/dialogs/Overlays';
import { useWording } from '@/components/wording';
import type { RecordRef } from '@/db/deletion';
import type { Wording } from '@/locales/wording';
import {
  countAlsoDeleted,
  deleteRecord,
  type AlsoDeleted,
} from '@/workflows/deletion/deleteRecord';
import { useAction } from './useAction';
import { useServices } from './useServices';

function describeLoss({ t }: Wording, also: AlsoDeleted): string {
  const lines = (Object.keys(also) as (keyof AlsoDeleted)[])
    .filter((name) => also[name] > 0)
    .map((name) => `• ${t(`deletion.also.${name}`, { count: also[name] })}`);
  const list = lines.length > 0 ? [t('deletion.alsoGoes'), ...lines, ''] : [];
  return [...list, t('deletion.final')].join('\n');
}

/** Says what else will go, asks, and deletes. Resolves to whether the record was deleted. */
export function useDeleteRecord(): (record: RecordRef) => Promise<boolean> {
  const wording = useWording();
  const { t } = wording;
  const services = useServices();
  const confirm = useConfirm();
  const toast = useToast();

  const action = useAction(async (record: RecordRef) => {
    const confirmed = await confirm({
      title: t(`deletion.titles.${record.kind}`),
      message: describeLoss(wording, await countAlsoDeleted(services, record)),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return false;

    const count = await deleteRecord(services, record);
    if (count > 0) toast(t('deletion.stillLive', { count }), 'failed');
    else toast(t('common.deleted'));
    return true;
  });

  return async (record) => (await action.run(record)) ?? false;
}
