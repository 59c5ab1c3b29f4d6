import type { ReactNode } from 'react';
import { Row } from '@/components/cards/Row';
import { useWording } from '@/components/wording';
import type { SourceDocument } from '@/db/sourceDocuments';
import { convertReading } from '@/domain/labs/convert';
import type { LabResult } from '@/domain/labs/types';
import { formatResult } from '@/locales/labResults';
import { FlagBadge } from '../FlagBadge';
import { ResultFigure } from '../ResultFigure';
import { describeRange } from '../words';

interface Props {
  result: LabResult;
  /** The timeline's unit. A result that can be shown in it doesn't repeat it. */
  unit: string;
  sourceKind: SourceDocument['kind'] | undefined;
  onPress: () => void;
}

export function ResultRow({ result, unit, sourceKind, onPress }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const converted = convertReading(result, unit);
  const shown = converted ? { ...converted, unit: '' } : result;
  const details = [
    shown.rangeText !== null && describeRange(shown, wording),
    t(`documents.kinds.${sourceKind ?? 'typed'}`),
  ];
  const lines = [details.filter(Boolean).join(' · ')];
  if (shown.value !== result.value) {
    lines.push(t('labs.detail.printedAs', { result: formatResult(result, wording) }));
  }
  return (
    <Row
      title={format.date(result.collectedOn)}
      subtitle={lines.join('\n')}
      accessibilityHint={t('labs.editor.edit')}
      onPress={onPress}
      right={
        <ResultFigure result={shown} inline>
          <FlagBadge result={result} />
        </ResultFigure>
      }
    />
  );
}
