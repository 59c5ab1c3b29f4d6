import { useState } from 'react';
import { useToast } from '@/components/dialogs/Overlays';
import { useWording } from '@/components/wording';
import {
  cleanAddress,
  cleanKey,
  KNOWN_PROVIDERS,
  providerSuggestedBy,
  type Provider,
} from '@/domain/ai/account';
import { AiError } from '@/domain/ai/state';
import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { connect } from '@/workflows/ai/connection';
import { useFailureText } from '../useFailureText';

interface Values {
  key: string;
  provider: Provider | null;
  address: string;
}

export interface ConnectForm extends Values {
  errors: { key?: string; address?: string; check?: string };
  /** There is a key and somewhere to check it. */
  complete: boolean;
  change(changes: Partial<Values>): void;
  submit: Action<[]>;
}

export function useConnectForm(onConnected?: () => void): ConnectForm {
  const services = useServices();
  const { t } = useWording();
  const toast = useToast();
  const textOf = useFailureText();
  const [values, setValues] = useState<Values>({ key: '', provider: null, address: '' });
  const [errors, setErrors] = useState<ConnectForm['errors']>({});
  const key = cleanKey(values.key);
  const provider = values.provider ?? providerSuggestedBy(key ?? '');

  function explain(error: unknown): void {
    if (!(error instanceof AiError)) throw error;
    const { failure, resetsAt } = error;
    if (failure === 'keyRejected') setErrors({ key: t('ai.connect.rejected') });
    else if (failure === 'unreachable') setErrors({ check: t('ai.connect.unreachable') });
    else if (failure === 'notAccepted') setErrors({ check: t('ai.connect.noModels') });
    else setErrors({ check: textOf(failure, resetsAt) });
  }

  function finish(): void {
    setValues({ ...values, key: '' });
    toast(t('ai.connect.done'));
    onConnected?.();
  }

  const submit = useAction(async () => {
    if (!provider) return;
    const address =
      provider === 'compatible' ? cleanAddress(values.address) : KNOWN_PROVIDERS[provider].address;
    if (!key) return setErrors({ key: t('ai.connect.badKey') });
    if (!address) return setErrors({ address: t('ai.connect.badAddress') });

    setErrors({});
    await connect(services, { provider, address, key }).then(finish, explain);
  });

  return {
    ...values,
    provider,
    errors,
    complete: values.key.trim() !== '' && provider !== null,
    change(changes) {
      setValues({ ...values, ...changes });
      setErrors({});
    },
    submit,
  };
}
