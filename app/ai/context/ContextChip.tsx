import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/buttons/Touchable';
import { useWording } from '@/components/wording';
import { recordIdsOf, type Source } from '@/domain/ai/context';
import { resultName } from '@/locales/labResults';
import type { Wording } from '@/locales/wording';
import { TOUCH_TARGET } from '@/theme/layout';
import { signalName } from '@/workflows/reads/signalWords';
import { ContextDialog } from './ContextDialog';
import { useRecords, type Records } from './useRecords';

const NAMES_ON_CHIP = 2;

/** Undefined once all of the source's records have been deleted. */
function nameOf(source: Source, { results, notes }: Records, wording: Wording): string | undefined {
  if (source.kind === 'signal') return signalName(wording, source.type);
  const isOwn = ({ id }: { id: string }): boolean => source.ids.includes(id);
  if (source.kind === 'tag') return notes.find(isOwn) && wording.t(`journal.tags.${source.tag}`);
  const result = results.find(isOwn);
  return result && resultName(result, wording);
}

/** Names the summaries that went with a request, and opens the real numbers behind them. */
export function ContextChip({ sources }: { sources: Source[] }): ReactNode {
  const wording = useWording();
  const [open, setOpen] = useState(false);
  const records = useRecords(recordIdsOf(sources)) ?? { results: [], notes: [] };
  const names = sources.flatMap((source) => nameOf(source, records, wording) ?? []);
  if (names.length === 0) return null;

  const more = names.length > NAMES_ON_CHIP ? [`+${names.length - NAMES_ON_CHIP}`] : [];
  return (
    <>
      <Touchable
        aria-label={wording.t('ai.context.chip', { count: names.length, names: names.join(', ') })}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <Badge icon="layers" label={[...names.slice(0, NAMES_ON_CHIP), ...more].join(' · ')} />
      </Touchable>
      {open && <ContextDialog sources={sources} records={records} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
});
