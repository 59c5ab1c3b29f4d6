import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from '@/components/dialogs/useConfirmDiscard';

/** Asks before leaving a screen with unsaved input. Call the result once that input is saved. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
