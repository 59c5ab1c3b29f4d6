import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/states/Notice';
import { ProgressBar } from '@/components/states/ProgressBar';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { readRecoveryCode } from '@/domain/backup/recoveryCode';
import { BackupError, type BackupRefusal } from '@/domain/backup/refusal';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/services/picker/types';
import { TOUCH_TARGET } from '@/theme/layout';
import { checkBackupFile, restoreBackup } from '@/workflows/backup/restore';

/** The field wraps, so that the whole code shows at any text size. */
const ONE_LINE_AT_FIRST = { minHeight: TOUCH_TARGET };

interface Props {
  restore?: typeof restoreBackup;
  onRestored?: () => void;
  onClose: () => void;
}

export function RestoreDialog({ restore = restoreBackup, onRestored, onClose }: Props): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [typedCode, setTypedCode] = useState('');
  const [refusal, setRefusal] = useState<BackupRefusal | null>(null);
  const [progress, setProgress] = useState(0);
  const [restored, setRestored] = useState(false);
  const code = readRecoveryCode(typedCode);
  const fileRefusal = refusal === 'wrongCode' ? null : refusal;

  useEffect(() => {
    if (!file) return undefined;
    // A copy that stays is swept at the next launch.
    return () => void services.cache.remove(file.path).catch(() => undefined);
  }, [services, file]);

  function showRefusal(error: unknown): void {
    if (!(error instanceof BackupError)) throw error;
    setRefusal(error.reason);
  }

  const choose = useAction(async () => {
    const picked = await services.picker.pickFile(['*/*']);
    if (!picked) return;
    setFile(picked);
    setRefusal(null);
    await checkBackupFile(services, picked.path).catch(showRefusal);
  });

  function finish(): void {
    onClose();
    onRestored?.();
  }

  const start = useAction(async () => {
    if (!file) return;
    if (!code) return setRefusal('wrongCode');
    setRefusal(null);
    setProgress(0);
    await restore(services, { path: file.path, code, onProgress: setProgress }).then(
      () => setRestored(true),
      showRefusal,
    );
  });

  if (restored) {
    return (
      <Dialog
        title={t('data.restore.done')}
        onClose={finish}
        footer={<PrimaryButton label={t('common.done')} onPress={finish} />}
      >
        <Text variant="voice">{t('data.restore.doneLine')}</Text>
      </Dialog>
    );
  }

  return (
    <Dialog
      title={t('data.restore.title')}
      dirty={typedCode !== ''}
      busy={start.busy}
      onClose={onClose}
      footer={
        <PrimaryButton
          label={t('data.restore.start')}
          disabled={!file || fileRefusal !== null || typedCode === ''}
          busy={start.busy}
          onPress={start.run}
        />
      }
    >
      {/* It makes way for a refusal, which large text would otherwise push out of sight. */}
      {!refusal && <Text variant="voice">{t('data.restore.explanation')}</Text>}
      <Button
        icon="document-outline"
        label={file?.name ?? t('data.restore.choose')}
        disabled={start.busy}
        busy={choose.busy}
        onPress={choose.run}
      />
      {fileRefusal && <Notice tone="danger" text={t(`data.restore.refusals.${fileRefusal}`)} />}
      <TextField
        label={t('data.recoveryCode')}
        hint={t('data.restore.codeHint')}
        error={refusal === 'wrongCode' ? t('data.restore.refusals.wrongCode') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        multiline
        style={ONE_LINE_AT_FIRST}
        submitBehavior="blurAndSubmit"
        value={typedCode}
        onChangeText={setTypedCode}
      />
      {start.busy && (
        <ProgressBar
          label={t('data.restore.start')}
          done={Math.round(100 * progress)}
          total={100}
        />
      )}
    </Dialog>
  );
}
