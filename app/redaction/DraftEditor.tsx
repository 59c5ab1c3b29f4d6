import { useState, type ReactNode } from 'react';
import { Pill } from '@/components/buttons/Pill';
import { CardLabel } from '@/components/cards/CardLabel';
import { TextBox } from '@/components/fields/TextBox';
import { Inline, Stack } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { outputOf, type Draft } from '@/domain/redaction/draft';
import type { Piece } from '@/domain/redaction/pieces';
import { TappableText } from './TappableText';

interface Props {
  label?: string;
  draft: Draft;
  /** Shows the original or what will be sent, since one under the other would be pages apart. */
  long: boolean;
  onToggle: (piece: Piece) => void;
  onEdit: (text: string) => void;
  onEditEnd: () => void;
}

/** One text twice: as written, with what is hidden highlighted, and as it will be sent. */
export function DraftEditor({ label, draft, long, onToggle, onEdit, onEditEnd }: Props): ReactNode {
  const { t } = useWording();
  const [showsOriginal, setShowsOriginal] = useState(true);
  const originalLabel = label ?? t('redaction.youWrote');
  const outputLabel = t('redaction.willBeSent');

  const original = <TappableText draft={draft} onToggle={onToggle} />;
  const output = (
    <TextBox
      aria-label={label ? t('redaction.willBeSentFor', { label }) : outputLabel}
      multiline
      scrollEnabled={false}
      // A correction that the keyboard applies on its way out would change the text unseen.
      autoCorrect={false}
      value={outputOf(draft)}
      onChangeText={onEdit}
      onEndEditing={onEditEnd}
    />
  );

  if (long) {
    return (
      <Stack gap="sm">
        <Inline role="radiogroup">
          <Pill
            role="radio"
            label={originalLabel}
            selected={showsOriginal}
            onPress={() => setShowsOriginal(true)}
          />
          <Pill
            role="radio"
            label={outputLabel}
            selected={!showsOriginal}
            onPress={() => setShowsOriginal(false)}
          />
        </Inline>
        {showsOriginal ? original : output}
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      <CardLabel label={originalLabel} />
      {original}
      <CardLabel label={outputLabel} />
      {output}
    </Stack>
  );
}
