import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Pill } from '@/components/buttons/Pill';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { isAboutUnit, needsAnswer } from '@/domain/labs/review/doubts';
import { ownDoubts } from '@/domain/labs/review/draft';
import type { LabCandidate } from '@/domain/labs/types';
import { formatResult, resultName } from '@/locales/labResults';
import { FlagBadge } from '../FlagBadge';
import { formatUnmistakably } from '../words';
import type { EditorProps } from './ResultFields';

/** What the fields were understood as, so that a slip shows before it is saved. */
function Understood({ candidate }: { candidate: LabCandidate }): ReactNode {
  const wording = useWording();
  return (
    <Inline>
      <Text variant="hint" tone="secondary">
        {`${resultName(candidate, wording)} · ${formatResult(candidate, wording)}`}
      </Text>
      {candidate.textValue === null ? (
        <FlagBadge result={candidate} />
      ) : (
        <Text variant="hint">{wording.t('labs.editor.textResult')}</Text>
      )}
    </Inline>
  );
}

/** Why a result is doubted, the line that it came from, and the ways to settle it. */
export function Doubts({
  draft,
  onEdit,
  children,
}: EditorProps & { children?: ReactNode }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { candidate, edits } = draft;
  const { sourceLine: line, page } = draft.original;
  const doubts = ownDoubts(draft);
  const choices = candidate?.readingChoices ?? [];
  return (
    <Stack gap="xs">
      {doubts.map((doubt) => (
        <Text key={doubt} variant="hint" tone="outside" aria-live="polite">
          {t(`labs.doubts.${doubt}`)}
        </Text>
      ))}
      {choices.length > 0 && (
        <Inline role="radiogroup">
          {choices.map((reading, readingChoice) => (
            <Pill
              key={readingChoice}
              role="radio"
              label={formatUnmistakably(reading, wording)}
              selected={edits.readingChoice === readingChoice}
              onPress={() => onEdit({ readingChoice })}
            />
          ))}
        </Inline>
      )}
      {candidate && doubts.length === 0 && <Understood candidate={candidate} />}
      {line !== '' && (
        <Text variant="hint" numberOfLines={4}>
          {t(page === null ? 'labs.editor.sourceLine' : 'labs.editor.pageLine', { line, page })}
        </Text>
      )}
      <Inline gap="md">
        {doubts.length > 0 && !doubts.some(needsAnswer) && (
          <Button
            label={t(doubts.some(isAboutUnit) ? 'labs.editor.keep' : 'labs.editor.looksRight')}
            onPress={() => onEdit({ accepted: true })}
          />
        )}
        {children}
      </Inline>
    </Stack>
  );
}
