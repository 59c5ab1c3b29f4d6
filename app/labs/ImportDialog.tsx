import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWording } from '@/components/wording';
import type { LabCandidate } from '@/domain/labs/types';
import { useServices } from '@/hooks/useServices';
import { readLabFile, type LabSource } from '@/workflows/documents/readLabFile';
import type { ReadOptions } from '@/workflows/documents/readPages';
import { DocumentImport } from '../documents/DocumentImport';
import { ResultDialog } from './editor/ResultDialog';

export function ImportDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const navigation = useNavigation();
  const [typing, setTyping] = useState(false);

  const read = (source: LabSource, options: ReadOptions): Promise<LabCandidate[] | null> =>
    readLabFile(services, source, options);

  if (typing) return <ResultDialog onClose={onClose} />;
  return (
    <DocumentImport
      title={t('labs.importTitle')}
      read={read}
      readRecord={read}
      onRead={(candidates, source) => navigation.navigate('ReviewImport', { candidates, source })}
      onType={() => setTyping(true)}
      onClose={onClose}
    />
  );
}
