import { useEffect, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../requiredContext';
import { ConfirmDialog, type Question } from './ConfirmDialog';
import { Toast, type ToastMessage } from './Toast';

type OpenQuestion = Question & { onAnswer: (confirmed: boolean) => void };

interface Actions {
  toast(text: string, kind?: ToastMessage['kind']): void;
  hideToast(): void;
  confirm(question: Question): Promise<boolean>;
  addOutlet(id: string): () => void;
}

interface Shown {
  topOutlet: string | undefined;
  message: ToastMessage | null;
  question: OpenQuestion | null;
  cover: ReactNode;
}

const [ActionsContext, useActions] = createRequiredContext<Actions>('overlays');
const [ShownContext, useShown] = createRequiredContext<Shown>('overlays');

export const useToast = (): Actions['toast'] => useActions().toast;

/** `if (await confirm({ … }))` asks in a centred dialog. */
export const useConfirm = (): Actions['confirm'] => useActions().confirm;

export const useIsCovered = (): boolean => Boolean(useShown().cover);

interface Props {
  /** Drawn over everything else, dialogs included. */
  cover?: ReactNode;
  children: ReactNode;
}

/** Holds what floats above the screens: a toast, a question and a cover. */
export function OverlayProvider({ cover, children }: Props): ReactNode {
  const [outlets, setOutlets] = useState<string[]>([]);
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const [question, setQuestion] = useState<OpenQuestion | null>(null);

  const [actions] = useState<Actions>(() => ({
    toast: (text, kind = 'done') => setMessage({ text, kind }),
    hideToast: () => setMessage(null),
    confirm: (asked) =>
      new Promise((resolve) => {
        function onAnswer(confirmed: boolean): void {
          setQuestion(null);
          resolve(confirmed);
        }
        setQuestion({ ...asked, onAnswer });
      }),
    addOutlet(id) {
      setOutlets((ids) => [...ids, id]);
      return () => setOutlets((ids) => ids.filter((other) => other !== id));
    },
  }));

  return (
    <ActionsContext value={actions}>
      <ShownContext value={{ topOutlet: outlets.at(-1), message, question, cover }}>
        <View aria-hidden={Boolean(cover)} style={StyleSheet.absoluteFill}>
          {children}
        </View>
        <OverlayOutlet />
      </ShownContext>
    </ActionsContext>
  );
}

/**
 * A dialog is a native window that hides all that is outside it, and iOS opens a second one only
 * from inside the first. So the app and each dialog have an outlet, and the newest one draws.
 */
export function OverlayOutlet(): ReactNode {
  const id = useId();
  const { addOutlet, hideToast } = useActions();
  const { topOutlet, message, question, cover } = useShown();
  useEffect(() => addOutlet(id), [addOutlet, id]);

  if (topOutlet !== id) return null;
  if (cover) return cover;
  const toast = message && <Toast message={message} onDone={hideToast} />;
  return question ? <ConfirmDialog {...question} above={toast} /> : toast;
}
