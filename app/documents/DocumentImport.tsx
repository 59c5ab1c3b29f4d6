import type { ComponentProps, ReactNode } from 'react';
import { Dialog } from '@/components/dialogs/Dialog';
import { useWording } from '@/components/wording';
import { Choosing, Denied, Reading, Refused } from './ImportSteps';
import { PasswordForm } from './PasswordForm';
import { Photographing } from './Photographing';
import { useDocumentImport, type ImportJob } from './useDocumentImport';

interface Props<Contents> extends ImportJob<Contents> {
  title: string;
  /** With this, typing a value is offered beside the sources and after a refusal. */
  onType?: () => void;
}

/**
 * From choosing a source to having its contents. Every step is drawn in the same dialog, because
 * iOS can't present a picker or another dialog while one is closing.
 */
export function useDocumentDialog<Contents>({
  title,
  onType,
  ...job
}: Props<Contents>): ComponentProps<typeof Dialog> {
  const { t } = useWording();
  const flow = useDocumentImport(job);
  const { step, passwordPrompt } = flow;
  const shown = passwordPrompt ? 'password' : step.name;

  function content(): ReactNode {
    if (passwordPrompt) return <PasswordForm {...passwordPrompt} />;
    switch (step.name) {
      case 'choosing':
        return <Choosing flow={flow} offersRecord={job.readRecord !== undefined} onType={onType} />;
      case 'photographing':
        return <Photographing flow={flow} paths={step.paths} />;
      case 'denied':
        return <Denied flow={flow} />;
      case 'reading':
        return <Reading flow={flow} progress={step.progress} />;
      case 'refused':
        return <Refused flow={flow} reason={step.reason} onType={onType} />;
    }
  }

  return {
    title: shown === 'choosing' ? title : t(`documents.${shown}.title`),
    dirty: shown === 'photographing',
    onClose: flow.close,
    children: content(),
  };
}

export function DocumentImport<Contents>(props: Props<Contents>): ReactNode {
  return <Dialog {...useDocumentDialog(props)} />;
}
