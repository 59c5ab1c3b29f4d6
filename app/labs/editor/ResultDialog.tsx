import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { useConfirm, useToast } from '@/components/dialogs/Overlays';
import { useWording } from '@/components/wording';
import type { StoredResult } from '@/db/labResults';
import { finishDraft, revise, startDraft, type Edits } from '@/domain/labs/review/draft';
import type { LabCandidate } from '@/domain/labs/types';
import { useAction } from '@/hooks/useAction';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useServices } from '@/hooks/useServices';
import { saveResult, type DuplicateAnswer } from '@/workflows/labs/save';
import { Doubts } from './Doubts';
import { ResultDateField, ResultFields } from './ResultFields';

interface Props {
  /** The stored result to change. Without it, a new one is typed. */
  edited?: StoredResult;
  /** What a new result starts with. */
  preset?: Partial<LabCandidate>;
  onClose: () => void;
}

export function useResultDialog({ edited, preset, onClose }: Props): ComponentProps<typeof Dialog> {
  const { t } = useWording();
  const services = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const deleteRecord = useDeleteRecord();
  const [draft, setDraft] = useState(() => startDraft({ ...preset, ...edited, ...edited?.review }));
  const editor = { draft, onEdit: (changes: Edits) => setDraft((last) => revise(last, changes)) };
  const result = finishDraft(draft);
  const dirty = Object.keys(draft.edits).length > 0;
  const sourceDocId = edited?.sourceDocId;

  async function askAboutDuplicate(): Promise<DuplicateAnswer> {
    const wanted = await confirm({
      title: t('labs.duplicates.title'),
      message: t('labs.duplicates.single'),
      confirmLabel: t('labs.duplicates.keep'),
    });
    return wanted ? 'keep' : 'cancel';
  }

  const save = useAction(async () => {
    if (!result || !(await saveResult(services, result, edited, askAboutDuplicate))) return;
    onClose();
    toast(t('common.saved'));
  });

  async function remove(id: string): Promise<void> {
    if (await deleteRecord({ kind: 'labResult', id })) onClose();
  }

  function openReport(id: string): void {
    onClose();
    navigation.navigate('LabReport', { sourceDocId: id });
  }

  const children = (
    <>
      <ResultFields {...editor} />
      <Doubts {...editor} />
      <ResultDateField {...editor} />
      {sourceDocId && !dirty ? (
        <Button
          label={t('labs.editor.openReport')}
          icon="document-text-outline"
          onPress={() => openReport(sourceDocId)}
        />
      ) : null}
    </>
  );
  const footer = (
    <>
      <PrimaryButton
        label={t('common.save')}
        disabled={!dirty || !result?.confirmed}
        busy={save.busy}
        onPress={save.run}
      />
      {edited && (
        <Button label={t('common.delete')} bare tone="danger" onPress={() => remove(edited.id)} />
      )}
    </>
  );
  return {
    title: t(edited ? 'labs.editor.edit' : 'labs.editor.add'),
    dirty,
    onClose,
    children,
    footer,
  };
}

export function ResultDialog(props: Props): ReactNode {
  return <Dialog {...useResultDialog(props)} />;
}
