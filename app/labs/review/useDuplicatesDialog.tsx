import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import { Dialog } from '@/components/dialogs/Dialog';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { StoredResult } from '@/db/labResults';
import { resultName } from '@/locales/labResults';
import type { AskAboutDuplicates, DuplicateAnswer } from '@/workflows/labs/save';
import { ResultFigure } from '../ResultFigure';

const MOST_LISTED = 4;

interface Question {
  duplicates: StoredResult[];
  answer: (answer: DuplicateAnswer) => void;
}

function DuplicatesDialog({ duplicates, answer }: Question): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const count = duplicates.length;
  return (
    <Dialog
      title={t('labs.duplicates.title')}
      onClose={() => answer('cancel')}
      footer={
        <>
          <PrimaryButton
            label={t('labs.duplicates.skip', { count })}
            onPress={() => answer('skip')}
          />
          <Button label={t('labs.duplicates.keep')} bare onPress={() => answer('keep')} />
        </>
      }
    >
      <Text variant="voice">{t('labs.duplicates.line', { count })}</Text>
      <Rows>
        {duplicates.slice(0, MOST_LISTED).map((result) => (
          <Row
            key={result.id}
            title={resultName(result, wording)}
            subtitle={format.date(result.collectedOn)}
            right={<ResultFigure result={result} />}
          />
        ))}
      </Rows>
      {count > MOST_LISTED && (
        <Text variant="hint">{t('labs.duplicates.more', { count: count - MOST_LISTED })}</Text>
      )}
    </Dialog>
  );
}

export function useDuplicatesDialog(): {
  duplicatesDialog: ReactNode;
  askAboutDuplicates: AskAboutDuplicates;
} {
  const [question, setQuestion] = useState<Question | null>(null);
  return {
    duplicatesDialog: question && <DuplicatesDialog {...question} />,
    async askAboutDuplicates(duplicates) {
      const given = await new Promise<DuplicateAnswer>((answer) =>
        setQuestion({ duplicates, answer }),
      );
      setQuestion(null);
      return given;
    },
  };
}
