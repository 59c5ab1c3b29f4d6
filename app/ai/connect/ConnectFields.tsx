import type { ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Choice } from '@/components/fields/Choice';
import { TextField } from '@/components/fields/TextField';
import { Stack } from '@/components/Stack';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';
import { KNOWN_PROVIDERS, PROVIDERS } from '@/domain/ai/account';
import type { ConnectForm } from './useConnectForm';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function ConnectFields({ form }: { form: ConnectForm }): ReactNode {
  const { t } = useWording();
  return (
    <Stack>
      <TextField
        {...AS_TYPED}
        label={t('ai.connect.key')}
        hint={t('ai.connect.keyHint')}
        error={form.errors.key}
        value={form.key}
        onChangeText={(key) => form.change({ key })}
        secureTextEntry
        importantForAutofill="no"
      />
      <Choice
        label={t('ai.connect.provider')}
        options={PROVIDERS}
        value={form.provider}
        nameOf={(provider) =>
          provider === 'compatible' ? t('ai.connect.compatible') : KNOWN_PROVIDERS[provider].name
        }
        onChange={(provider) => form.change({ provider })}
      />
      {form.provider === 'compatible' && (
        <TextField
          {...AS_TYPED}
          label={t('ai.connect.address')}
          hint={t('ai.connect.addressHint')}
          error={form.errors.address}
          value={form.address}
          onChangeText={(address) => form.change({ address })}
          placeholder="https://example.com/v1"
          inputMode="url"
        />
      )}
      {form.errors.check && <Notice tone="danger" text={form.errors.check} />}
    </Stack>
  );
}

export function ConnectButton({ form }: { form: ConnectForm }): ReactNode {
  const { t } = useWording();
  return (
    <PrimaryButton
      label={t('ai.connect.check')}
      disabled={!form.complete}
      busy={form.submit.busy}
      onPress={form.submit.run}
    />
  );
}
