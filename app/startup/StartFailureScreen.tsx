import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { NewerDatabaseError } from '@/db/migrate';
import { useRestart } from '@/hooks/useRestart';
import { isOutOfSpace } from '@/services/files/isOutOfSpace';
import { restoreInPlaceOfUnreadable } from '@/workflows/backup/restore';
import { UnfinishedDeletionError } from '@/workflows/deletion/deleteAll';
import { MissingKeyError } from '@/workflows/openDatabase';
import { RestoreDialog } from '../data/RestoreDialog';

function causeOf(failure: unknown): 'missingKey' | 'newer' | 'outOfSpace' | 'unknown' {
  if (failure instanceof MissingKeyError) return 'missingKey';
  if (failure instanceof NewerDatabaseError) return 'newer';
  return isOutOfSpace(failure) ? 'outOfSpace' : 'unknown';
}

export function StartFailureScreen({ failure }: { failure: unknown }): ReactNode {
  const { t } = useWording();
  const restart = useRestart();
  const [restoring, setRestoring] = useState(false);
  const tryAgain = <PrimaryButton label={t('common.tryAgain')} onPress={restart} />;

  return (
    <Screen title={t('common.appName')}>
      {failure instanceof UnfinishedDeletionError ? (
        <EmptyState
          icon="trash"
          title={t('data.deleteAll.unfinished')}
          line={t('data.deleteAll.unfinishedLine')}
        >
          {tryAgain}
        </EmptyState>
      ) : (
        <EmptyState
          icon="construct"
          title={t('data.unreadable.title')}
          line={t(`data.unreadable.${causeOf(failure)}`)}
        >
          {tryAgain}
          <Button label={t('data.restore.title')} onPress={() => setRestoring(true)} />
          <Text variant="hint" centered>
            {t('data.unreadable.kept')}
          </Text>
        </EmptyState>
      )}
      {restoring && (
        <RestoreDialog
          restore={restoreInPlaceOfUnreadable}
          onRestored={restart}
          onClose={() => setRestoring(false)}
        />
      )}
    </Screen>
  );
}
