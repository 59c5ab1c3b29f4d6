import { StackActions, useNavigation } from '@react-navigation/native';
import { useId, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { useToast } from '@/components/dialogs/Overlays';
import { Stack } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { AiAction } from '../ai/AiAction';
import { useAi } from '../ai/useAi';
import type { Propose } from '../ai/useAiRequest';

interface Props {
  aiLabel: string;
  disabled?: boolean;
  /** The form holds input that leaving would lose. */
  dirty: boolean;
  propose: Propose;
  /** Saves a result with no AI, and resolves to its id. */
  writePlainly?: () => Promise<string>;
}

/** Ends a Prepare form. The AI leads when it can be used, and otherwise the phone does. */
export function WriteButtons({
  aiLabel,
  disabled,
  dirty,
  propose,
  writePlainly,
}: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const toast = useToast();
  const jobKey = useId();
  const allowLeaving = useLeaveGuard(dirty);
  const aiLeads = useAi().ready || !writePlainly;

  function showResult(id: string): void {
    allowLeaving();
    toast(t('prepare.done'));
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('PrepResult', { id }));
  }

  function leave(): void {
    allowLeaving();
    navigation.goBack();
  }

  const plain = useAction(async (write: () => Promise<string>) => showResult(await write()));
  const PlainButton = aiLeads ? Button : PrimaryButton;

  return (
    <Stack gap="sm" style={{ flexDirection: aiLeads ? 'column' : 'column-reverse' }}>
      <AiAction
        jobKey={jobKey}
        label={aiLabel}
        primary={aiLeads}
        disabled={disabled}
        propose={propose}
        onDone={({ targetId }) => showResult(targetId)}
        onQueued={leave}
      />
      {writePlainly && (
        <PlainButton
          label={t('prepare.writePlainly')}
          disabled={disabled}
          busy={plain.busy}
          onPress={() => plain.run(writePlainly)}
        />
      )}
    </Stack>
  );
}
