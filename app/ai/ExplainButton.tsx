import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWording } from '@/components/wording';
import type { AiJob, Proposal } from '@/domain/ai/jobs';
import { useServices } from '@/hooks/useServices';
import type { ExplainSubject } from '@/workflows/ai/proposals';
import { AiAction } from './AiAction';
import { loadProposals } from './loadProposals';

/** Explains a biomarker or a whole import, then opens the explanation as a conversation. */
export function ExplainButton({
  secondary,
  ...subject
}: ExplainSubject & { secondary?: boolean }): ReactNode {
  const services = useServices();
  const wording = useWording();
  const navigation = useNavigation();

  async function propose(): Promise<Proposal> {
    return (await loadProposals()).proposeExplanation(services, wording, subject);
  }

  function open({ targetId }: AiJob): void {
    if (navigation.isFocused()) navigation.navigate('Chat', { conversationId: targetId });
  }

  return (
    <AiAction
      jobKey={JSON.stringify(subject)}
      label={wording.t('ai.explain.button')}
      primary={!secondary}
      propose={propose}
      onDone={open}
    />
  );
}
