import { useState, type ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { TextField } from '@/components/fields/TextField';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { PasswordPrompt } from './usePasswordPrompt';

export function PasswordForm({ lastWasWrong, answer }: PasswordPrompt): ReactNode {
  const { t } = useWording();
  const [password, setPassword] = useState('');

  function submit(): void {
    answer(password);
    setPassword('');
  }
  return (
    <>
      <Text variant="voice">{t('documents.password.line')}</Text>
      <TextField
        label={t('documents.password.label')}
        error={lastWasWrong && password === '' ? t('documents.password.wrong') : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        enterKeyHint="go"
      />
      <PrimaryButton
        label={t('documents.password.open')}
        disabled={password === ''}
        onPress={submit}
      />
    </>
  );
}
