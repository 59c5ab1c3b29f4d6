import { useState, type ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { useToast } from '@/components/dialogs/Overlays';
import { TextField } from '@/components/fields/TextField';
import { useWording } from '@/components/wording';
import { savePrepDoc } from '@/db/prepDocs';
import type { PrepDoc } from '@/domain/prepare/types';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

const TALL = { minHeight: 180 };

export function EditResultDialog({
  doc,
  onClose,
}: {
  doc: PrepDoc;
  onClose: () => void;
}): ReactNode {
  const { t } = useWording();
  const { db } = useServices();
  const toast = useToast();
  const [subject, setSubject] = useState(doc.subject);
  const [output, setOutput] = useState(doc.output);
  const [questionLines, setQuestionLines] = useState(doc.questions.join('\n'));
  const dirty =
    subject !== doc.subject || output !== doc.output || questionLines !== doc.questions.join('\n');

  const save = useAction(async () => {
    const questions = questionLines
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean);
    await savePrepDoc(db, { ...doc, subject: subject.trim(), output: output.trim(), questions });
    toast(t('common.saved'));
    onClose();
  });

  return (
    <Dialog
      fullScreen
      title={t('common.edit')}
      dirty={dirty}
      onClose={onClose}
      footer={
        <PrimaryButton
          label={t('common.save')}
          disabled={!dirty}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <TextField label={t('prepare.result.subject')} value={subject} onChangeText={setSubject} />
      <TextField
        label={t('prepare.result.summary')}
        multiline
        style={TALL}
        value={output}
        onChangeText={setOutput}
      />
      <TextField
        label={t('prepare.result.questions')}
        hint={t('prepare.result.questionsHint')}
        multiline
        style={TALL}
        value={questionLines}
        onChangeText={setQuestionLines}
      />
    </Dialog>
  );
}
