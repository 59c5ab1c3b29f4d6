import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';
import { countResultsInNoBackup } from '@/db/backup';
import { labResults } from '@/db/schema/labs';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { useBackupDialog } from './useBackupDialog';

export function BackupReminder(): ReactNode {
  const { t } = useWording();
  const { db } = useServices();
  const backup = useBackupDialog();
  const count =
    useStored({
      key: ['resultsInNoBackup'],
      tables: [labResults],
      load: () => countResultsInNoBackup(db),
    }) ?? 0;
  return (
    <>
      {count > 0 && (
        <Notice icon="shield-outline" text={t('data.backup.reminder', { count })}>
          <Button label={t('data.backup.title')} onPress={backup.open} />
        </Notice>
      )}
      {backup.dialog}
    </>
  );
}
