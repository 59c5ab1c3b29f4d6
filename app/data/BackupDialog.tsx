import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { useToast } from '@/components/dialogs/Overlays';
import { CheckRow } from '@/components/fields/CheckRow';
import { Field } from '@/components/fields/Field';
import { boxSurface } from '@/components/fields/TextBox';
import { Inline } from '@/components/Stack';
import { ProgressBar } from '@/components/states/ProgressBar';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { markBackedUp } from '@/db/backup';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/theme/theme';
import { makeBackup, type Backup } from '@/workflows/backup/makeBackup';
import { shareOutgoing } from '@/workflows/backup/outgoing';

/** The dashes show that the groups are read across, not down. */
const GROUP_WITH_ITS_DASH = /\w+-?/g;

function RecoveryCode({ code }: { code: string }): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const { device } = useServices();
  const toast = useToast();
  const copy = useAction(async () => {
    await device.copyText(code);
    toast(t('data.backup.copied'));
  });
  return (
    <Field label={t('data.recoveryCode')}>
      <Inline accessible aria-label={code} gap="xs" style={[boxSurface(colors), styles.code]}>
        {code.match(GROUP_WITH_ITS_DASH)?.map((group, index) => (
          <Text key={index} variant="action" tone="text" centered style={styles.group}>
            {group}
          </Text>
        ))}
      </Inline>
      <Button icon="copy-outline" label={t('data.backup.copy')} onPress={copy.run} />
    </Field>
  );
}

export function BackupDialog({ code, onClose }: { code: string; onClose: () => void }): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const toast = useToast();
  const [codeIsKept, setCodeIsKept] = useState(false);
  const [progress, setProgress] = useState(0);
  const [shared, setShared] = useState<Backup | null>(null);

  const share = useAction(async () => {
    const backup = shared ?? (await makeBackup(services, setProgress));
    await shareOutgoing(services, backup.path, 'application/octet-stream');
    setShared(backup);
  });

  // The share sheet never tells whether the file was saved, so only the user can.
  const confirmSaved = useAction(async ({ newResultIds }: Backup) => {
    await markBackedUp(services.db, newResultIds);
    toast(t('data.backup.done'));
    onClose();
  });

  if (shared) {
    const answers = (
      <>
        <PrimaryButton label={t('data.backup.saved')} onPress={() => confirmSaved.run(shared)} />
        <Button bare label={t('data.backup.shareAgain')} onPress={share.run} />
      </>
    );
    return (
      <Dialog title={t('data.backup.title')} onClose={onClose} footer={answers}>
        <Text variant="voice">{t('data.backup.didYouSave')}</Text>
      </Dialog>
    );
  }

  return (
    <Dialog
      title={t('data.backup.title')}
      busy={share.busy}
      onClose={onClose}
      footer={
        <PrimaryButton
          label={t('data.backup.create')}
          disabled={!codeIsKept}
          busy={share.busy}
          onPress={share.run}
        />
      }
    >
      <Text variant="voice">{t('data.backup.explanation')}</Text>
      <RecoveryCode code={code} />
      <CheckRow title={t('data.backup.codeIsKept')} checked={codeIsKept} onChange={setCodeIsKept} />
      {share.busy && (
        <ProgressBar
          label={t('data.backup.create')}
          done={Math.round(100 * progress)}
          total={100}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: { justifyContent: 'center' },
  group: { minWidth: '26%', letterSpacing: 1 },
});
