import type { ReactNode } from 'react';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';
import { OverlayOutlet, useIsCovered } from './Overlays';
import { useConfirmDiscard } from './useConfirmDiscard';

interface Props extends DialogFrameProps {
  /** Something was typed and not saved, so dismissing asks first. */
  dirty?: boolean;
  /** Work that can't be stopped is running, so it can't be dismissed. */
  busy?: boolean;
}

/** A centred card, open for as long as it is rendered: `{editing && <Dialog … />}`. */
export function Dialog({ dirty, busy, onClose, ...frame }: Props): ReactNode {
  const confirmDiscard = useConfirmDiscard();
  const covered = useIsCovered();

  async function dismiss(): Promise<void> {
    if (busy) return;
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return <DialogFrame {...frame} onClose={dismiss} covered={covered} above={<OverlayOutlet />} />;
}
