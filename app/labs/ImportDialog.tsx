import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Dialog } from '@/components/dialogs/Dialog';
import { useWording } from '@/components/wording';
import type { LabCandidate } from '@/domain/labs/types';
import { useServices } from '@/hooks/useServices';
import { readLabFile, type LabSource } from '@/workflows/documents/readLabFile';
import type { ReadOptions } from '@/workflows/documents/readPages';
import { useDocumentDialog } from '../documents/DocumentImport';
import { useResultDialog } from './editor/ResultDialog';

export function ImportDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const navigation = useNavigation();
  const [typing, setTyping] = useState(false);

  const read = (source: LabSource, options: ReadOptions): Promise<LabCandidate[] | null> =>
    readLabFile(services, source, options);

  const typedValue = useResultDialog({ onClose });
  const pickedFile = useDocumentDialog({
    title: t('labs.importTitle'),
    read,
    readRecord: read,
    onRead: (candidates, source) => navigation.navigate('ReviewImport', { candidates, source }),
    onType: () => setTyping(true),
    onClose,
  });

  // One dialog serves both, because iOS can't open a second while the first is closing.
  return <Dialog {...(typing ? typedValue : pickedFile)} />;
}
