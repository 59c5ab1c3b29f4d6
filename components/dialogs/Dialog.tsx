import type { ReactNode } from 'react';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';
import { OverlayOutlet } from './Overlays';
import { useConfirmDiscard } from './useConfirmDiscard';

interface Props extends DialogFrameProps {
  /** Something was typed and not saved, so dismissing asks first. */
  dirty?: boolean;
}

/** A centred card, open for as long as it is rendered: `{editing && <Dialog … />}`. */
export function Dialog({ dirty, onClose, ...frame }: Props): ReactNode {
  const confirmDiscard = useConfirmDiscard();

  async function dismiss(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return <DialogFrame {...frame} onClose={dismiss} above={<OverlayOutlet />} />;
}
