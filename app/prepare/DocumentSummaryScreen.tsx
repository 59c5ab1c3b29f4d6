import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Card } from '@/components/cards/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { TextField } from '@/components/fields/TextField';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { Notice } from '@/components/states/Notice';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { useServices } from '@/hooks/useServices';
import { readDocument, type DocumentContents } from '@/workflows/documents/readDocument';
import type { LabSource } from '@/workflows/documents/readLabFile';
import { discardPicked } from '@/workflows/labs/sourceFiles';
import { proposeDocument, type NamedDocument } from '@/workflows/prepare/proposals';
import { DocumentImport } from '../documents/DocumentImport';
import { WriteButtons } from './WriteButtons';

const MAX_NAME_LENGTH = 200;
const OPENING_LENGTH = 600;
const EXTENSION = /\.\w+$/;

export function DocumentSummaryScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const services = useServices();
  const [importing, setImporting] = useState(false);
  const [document, setDocument] = useState<NamedDocument | null>(null);
  const choose = (): void => setImporting(true);

  function keepText(contents: DocumentContents, source: LabSource, fileName: string | null): void {
    void discardPicked(services, source);
    setDocument({ ...contents, name: fileName?.replace(EXTENSION, '') ?? '' });
  }

  return (
    <Screen title={t('prepare.kinds.document')}>
      {document ? (
        <>
          <Card
            lead
            icon="document-text"
            label={t('prepare.document.pages', { count: document.pageCount })}
          >
            <TextField
              label={t('prepare.document.name')}
              hint={t('prepare.document.nameHint')}
              maxLength={MAX_NAME_LENGTH}
              value={document.name}
              onChangeText={(name) => setDocument({ ...document, name })}
            />
            <Text numberOfLines={6}>{document.text.slice(0, OPENING_LENGTH)}</Text>
            <Button label={t('prepare.document.chooseAnother')} onPress={choose} />
          </Card>
          {document.candidates.length > 0 && (
            <Notice
              icon="flask"
              text={t('prepare.document.labRows', { count: document.candidates.length })}
            />
          )}
          <WriteButtons
            aiLabel={t('prepare.document.summarise')}
            dirty
            propose={() => proposeDocument(services, wording, document)}
          />
        </>
      ) : (
        <EmptyState
          icon="document-text"
          title={t('prepare.document.emptyTitle')}
          line={t('prepare.document.emptyLine')}
        >
          <PrimaryButton label={t('prepare.document.choose')} onPress={choose} />
        </EmptyState>
      )}
      <Disclaimer />
      {importing && (
        <DocumentImport
          title={t('prepare.document.choose')}
          read={(source, options) => readDocument(services, source, options)}
          onRead={keepText}
          onClose={() => setImporting(false)}
        />
      )}
    </Screen>
  );
}
