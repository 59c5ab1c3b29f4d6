import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { MAX_PREVIEW_LENGTH, type ConfirmedText } from '@/domain/redaction/confirmedText';
import { outputOf } from '@/domain/redaction/draft';
import { useAction } from '@/hooks/useAction';
import { Caveats } from './Caveats';
import { DraftEditor } from './DraftEditor';
import { SummaryChips, type SummaryChip } from './SummaryChips';
import { useDrafts } from './useDrafts';

const LONGEST_IN_A_CARD = 600;
const MOST_TEXTS_IN_A_CARD = 2;

export interface Confirmation {
  /** In the order in which they were given. */
  texts: ConfirmedText[];
  /** The summaries that the user left in. */
  summaryIds: string[];
}

interface Props {
  /** Read once, when the preview opens. Empty when only summaries go. */
  texts: readonly { label?: string; text: string }[];
  summaries: readonly SummaryChip[];
  provider: string;
  confirmLabel: string;
  onConfirm: (confirmation: Confirmation) => unknown;
  onClose: () => void;
}

/** The last look at all that a request sends. Every AI feature goes through it. */
export function RedactionPreview({
  texts,
  summaries,
  provider,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t, format } = useWording();
  const length = texts.reduce((sum, { text }) => sum + text.length, 0);
  const tooLong = length > MAX_PREVIEW_LENGTH;
  const review = useDrafts(tooLong ? [] : texts.map(({ text }) => text));
  const [removedIds, setRemovedIds] = useState<string[]>([]);

  const outputs = review.drafts?.map(outputOf) ?? [];
  const summaryIds = summaries.map(({ id }) => id).filter((id) => !removedIds.includes(id));
  const hasContent = length > 0 ? outputs.some((text) => text.trim()) : summaryIds.length > 0;

  const confirm = useAction(async () => {
    if (review.checkEdits() === 'hidMore') return;
    await onConfirm({ texts: outputs as ConfirmedText[], summaryIds });
  });

  const fullScreen = length > LONGEST_IN_A_CARD || texts.length > MOST_TEXTS_IN_A_CARD;
  // They go where they are in view without scrolling: above a long text, below a short one.
  const caveats = <Caveats provider={provider} hasText={length > 0} />;

  return (
    <Dialog
      title={t('redaction.title')}
      fullScreen={fullScreen}
      dirty={review.edited}
      onClose={onClose}
      footer={
        <>
          {review.hidMore && (
            <Text role="alert" aria-live="polite" variant="hint" tone="outside">
              {t('redaction.hidMore')}
            </Text>
          )}
          <PrimaryButton
            label={confirmLabel}
            disabled={!hasContent}
            busy={confirm.busy}
            onPress={confirm.run}
          />
          <Button label={t('common.cancel')} bare tone="secondary" onPress={onClose} />
        </>
      }
    >
      {tooLong && (
        <Notice
          tone="danger"
          text={t('redaction.tooLong', { limit: format.number(MAX_PREVIEW_LENGTH) })}
        />
      )}
      {fullScreen && caveats}
      {!review.drafts && <Loading label={t('redaction.checking')} />}
      {review.drafts?.map((draft, index) => (
        <DraftEditor
          key={index}
          label={texts[index]?.label}
          draft={draft}
          long={(texts[index]?.text.length ?? 0) > LONGEST_IN_A_CARD}
          onToggle={(piece) => review.toggle(draft, piece)}
          onEdit={(text) => review.edit(index, text)}
          onEditEnd={review.checkEdits}
        />
      ))}
      {!fullScreen && caveats}
      <SummaryChips summaries={summaries} removedIds={removedIds} onChange={setRemovedIds} />
    </Dialog>
  );
}
