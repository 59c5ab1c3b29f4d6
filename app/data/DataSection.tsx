import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import { Section } from '@/components/cards/Section';
import { useConfirm, useToast } from '@/components/dialogs/Overlays';
import { useWording } from '@/components/wording';
import { useAction } from '@/hooks/useAction';
import { useRestart } from '@/hooks/useRestart';
import { useServices } from '@/hooks/useServices';
import { exportLabs, type ExportFormat } from '@/workflows/backup/exportLabs';
import { orderDeleteAll } from '@/workflows/deletion/deleteAll';
import { RestoreDialog } from './RestoreDialog';
import { StillLiveNotice } from './StillLiveNotice';
import { useBackupDialog } from './useBackupDialog';

export function DataSection(): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const restart = useRestart();
  const backup = useBackupDialog();
  const [restoring, setRestoring] = useState(false);

  const exportAs = useAction(async (format: ExportFormat) => {
    if (!(await exportLabs(services, format))) toast(t('data.export.nothing'), 'failed');
  });

  const deleteAll = useAction(async () => {
    const question = {
      title: t('data.deleteAll.question'),
      message: t('data.deleteAll.explanation'),
      confirmLabel: t('data.deleteAll.confirm'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await orderDeleteAll(services);
    // Starting does the erasing, with no screen left that could write something back.
    restart();
  });

  return (
    <Section icon="shield-checkmark" title={t('data.title')} summary={t('data.summary')}>
      <Rows>
        <Row
          title={t('data.backup.title')}
          subtitle={t('data.backup.line')}
          onPress={backup.open}
        />
        <Row
          title={t('data.restore.title')}
          subtitle={t('data.restore.line')}
          onPress={() => setRestoring(true)}
        />
        <Row
          title={t('data.export.csv')}
          subtitle={t('data.export.csvLine')}
          disabled={exportAs.busy}
          onPress={() => exportAs.run('csv')}
        />
        <Row
          title={t('data.export.fhir')}
          subtitle={t('data.export.fhirLine')}
          disabled={exportAs.busy}
          onPress={() => exportAs.run('fhir')}
        />
      </Rows>
      <StillLiveNotice />
      <Button
        tone="danger"
        icon="trash-outline"
        label={t('data.deleteAll.title')}
        onPress={deleteAll.run}
      />
      {backup.dialog}
      {restoring && <RestoreDialog onClose={() => setRestoring(false)} />}
    </Section>
  );
}
