import { useState, type ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { useToast } from '@/components/dialogs/Overlays';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useServices } from '@/hooks/useServices';
import { LinkError, type LinkFailure } from '@/services/links/types';
import { createLink } from '@/workflows/handout/createLink';

function useObstacle(): 'noService' | 'offline' | null {
  const { links } = useServices();
  const online = useOnline();
  if (!links.url) return 'noService';
  return online ? null : 'offline';
}

interface Props {
  prepDocId: string;
  disabled: boolean;
}

/** The button, over a line that says what a link means or why there can't be one now. */
export function CreateLinkButton({ prepDocId, disabled }: Props): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const toast = useToast();
  const obstacle = useObstacle();
  const [failure, setFailure] = useState<LinkFailure | null>(null);

  const create = useAction(async () => {
    setFailure(null);
    try {
      await createLink(services, prepDocId);
      toast(t('handout.link.created'));
    } catch (error) {
      if (!(error instanceof LinkError)) throw error;
      setFailure(error.failure);
      toast(t('handout.link.notCreated'), 'failed');
    }
  });

  const problem = obstacle ?? failure;
  return (
    <>
      <PrimaryButton
        label={t('handout.link.create')}
        disabled={disabled || obstacle !== null}
        busy={create.busy}
        onPress={create.run}
      />
      <Text variant="hint" tone={failure ? 'danger' : 'secondary'} centered aria-live="polite">
        {t(problem ? `handout.link.problems.${problem}` : 'handout.link.promise')}
      </Text>
    </>
  );
}
