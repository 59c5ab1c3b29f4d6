import { useCallback, useEffect, useState } from 'react';
import type { AskPassword } from '@/workflows/documents/pdf';

export interface PasswordPrompt {
  lastWasWrong: boolean;
  answer: (password: string | null) => void;
}

/** Turns a workflow's question into something to draw. Leaving it unanswered gives up. */
export function usePasswordPrompt(): {
  passwordPrompt: PasswordPrompt | null;
  askPassword: AskPassword;
} {
  const [passwordPrompt, setPrompt] = useState<PasswordPrompt | null>(null);
  // A second answer changes nothing, so this affects only a prompt that is still open.
  useEffect(() => () => passwordPrompt?.answer(null), [passwordPrompt]);

  const askPassword = useCallback<AskPassword>(async ({ lastWasWrong }) => {
    const password = await new Promise<string | null>((answer) =>
      setPrompt({ lastWasWrong, answer }),
    );
    setPrompt(null);
    return password;
  }, []);

  return { passwordPrompt, askPassword };
}
