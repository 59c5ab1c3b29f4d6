import type { ReactNode } from 'react';
import { useWording } from '@/components/wording';
import { acceptOffers, needsName } from '@/domain/ai/context';
import type { AiJob, Proposal } from '@/domain/ai/jobs';
import type { ConfirmedText } from '@/domain/redaction/confirmedText';
import { RedactionPreview, type Confirmation } from '../redaction/RedactionPreview';

interface Props {
  proposal: Proposal;
  recipient: string;
  confirmLabel: string;
  onApprove: (job: AiJob) => Promise<void>;
  onClose: () => void;
}

/** Previews a proposal's own texts, followed by the name of each lab test outside the catalogue. */
export function ProposalPreview({
  proposal,
  recipient,
  confirmLabel,
  onApprove,
  onClose,
}: Props): ReactNode {
  const { t } = useWording();
  const { offers } = proposal;
  const unnamed = offers.filter(needsName);

  async function approve({ texts, summaryIds }: Confirmation): Promise<void> {
    const names = texts.slice(proposal.texts.length);
    const context = acceptOffers(
      offers.filter((_, index) => summaryIds.includes(String(index))),
      new Map(unnamed.map((offer, index) => [offer, names[index]])),
    );
    function confirmed(index: number): ConfirmedText {
      const text = texts[index];
      if (text === undefined) throw new RangeError(`The proposal has no text ${index}.`);
      return text;
    }
    if (context.length === 0 && proposal.texts.length === 0) onClose();
    else await onApprove(proposal.toJob(context, confirmed));
  }

  return (
    <RedactionPreview
      texts={[
        ...proposal.texts,
        ...unnamed.map(({ label }) => ({ label: t('ai.testName'), text: label })),
      ]}
      summaries={offers.map(({ label }, index) => ({ id: String(index), label }))}
      provider={recipient}
      confirmLabel={confirmLabel}
      onConfirm={approve}
      onClose={onClose}
    />
  );
}
