import type { ReactNode } from 'react';
import { SignalRow } from '@/app/today/SignalRow';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import { Dialog } from '@/components/dialogs/Dialog';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { Source } from '@/domain/ai/context';
import { signalName } from '@/workflows/reads/signalWords';
import { LabRow } from './LabRow';
import type { Records } from './useRecords';

interface Props {
  sources: Source[];
  records: Records;
  onClose: () => void;
}

export function ContextDialog({ sources, records, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;

  function rowsOf(source: Source): ReactNode {
    if (source.kind === 'lab') {
      const results = records.results.filter(({ id }) => source.ids.includes(id));
      return results.map((result) => <LabRow key={result.id} result={result} />);
    }
    if (source.kind === 'tag') {
      const notes = records.notes.filter(({ id }) => source.ids.includes(id));
      const days = [...new Set(notes.map(({ date }) => format.date(date, 'day')))];
      const subtitle = [t('ai.context.tag'), ...days].join(' · ');
      return <Row key={source.tag} title={t(`journal.tags.${source.tag}`)} subtitle={subtitle} />;
    }
    const { type, latest } = source;
    const title = signalName(wording, type);
    if (!latest) return <Row key={type} title={title} subtitle={t('ai.context.earlierWeeks')} />;
    return <SignalRow key={type} title={title} reading={latest} note={format.date(latest.date)} />;
  }

  return (
    <Dialog title={t('ai.context.title')} onClose={onClose}>
      <Text>{t('ai.context.about')}</Text>
      <Rows>{sources.map(rowsOf)}</Rows>
    </Dialog>
  );
}
