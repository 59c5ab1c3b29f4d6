import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { useToast } from '@/components/dialogs/Overlays';
import { Disclaimer } from '@/components/Disclaimer';
import { ListScreen } from '@/components/screen/ListScreen';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import {
  addRow,
  countAlike,
  datesOf,
  finishReview,
  startReview,
  tally,
} from '@/domain/labs/review/rows';
import type { LabCandidate } from '@/domain/labs/types';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import type { LabSource } from '@/workflows/documents/readLabFile';
import { saveImport } from '@/workflows/labs/save';
import { discardPicked, pathsOf } from '@/workflows/labs/sourceFiles';
import { DateCard } from './DateCard';
import { DoubtfulRow } from './DoubtfulRow';
import { ReadyRow } from './ReadyRow';
import { useDuplicatesDialog } from './useDuplicatesDialog';

/** Rows full of text fields are costly to keep mounted. */
const SCREENS_KEPT = 7;

type Props = StaticScreenProps<{ candidates: LabCandidate[]; source: LabSource }>;

export function ReviewImportScreen({ route }: Props): ReactNode {
  const { candidates, source } = route.params;
  const { t } = useWording();
  const services = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const allowLeaving = useLeaveGuard(true);
  const { duplicatesDialog, askAboutDuplicates } = useDuplicatesDialog();
  const [rows, setRows] = useState(() => startReview(candidates, today));
  const { toSave, withDoubts, obstacle } = tally(rows);
  const dates = datesOf(rows);

  useEffect(() => () => void discardPicked(services, source), [services, source]);

  const save = useAction(async () => {
    const results = finishReview(rows);
    const saved = results && (await saveImport(services, source, results, askAboutDuplicates));
    if (!saved) return;
    allowLeaving();
    navigation.goBack();
    const count = saved.length;
    toast(count > 0 ? t('labs.review.saved', { count }) : t('labs.review.nothingNew'));
  });

  function viewSource(): void {
    navigation.navigate('Source', {
      files: { kind: source.kind, store: 'cache', paths: pathsOf(source) },
    });
  }

  const found = t('labs.review.found', { count: candidates.length });
  const needLook = t('labs.review.needLook', { count: withDoubts });
  const footer = (
    <>
      <PrimaryButton
        label={t('labs.review.save', { count: toSave })}
        disabled={toSave === 0 || obstacle !== null}
        busy={save.busy}
        onPress={save.run}
      />
      {(obstacle !== null || withDoubts > 0) && (
        <Text variant="hint" tone="secondary" centered>
          {obstacle
            ? t(`labs.review.obstacles.${obstacle}`)
            : t('labs.review.willWait', { count: withDoubts })}
        </Text>
      )}
    </>
  );

  return (
    <>
      <ListScreen
        title={t('labs.review.title')}
        subtitle={withDoubts > 0 ? `${found} · ${needLook}` : found}
        footer={footer}
        data={rows}
        keyExtractor={({ key }) => String(key)}
        // Android would detach a focused field as the keyboard pushes it out of view.
        removeClippedSubviews={false}
        windowSize={SCREENS_KEPT}
        renderItem={({ item, index }) => {
          const shared = { row: item, showsDate: dates.length > 1, setRows };
          if (item.doubtful) return <DoubtfulRow {...shared} alike={countAlike(rows, item)} />;
          const first = rows[index - 1]?.doubtful ?? true;
          return <ReadyRow {...shared} first={first} last={index === rows.length - 1} />;
        }}
        ListHeaderComponent={
          <DateCard rows={rows} dates={dates} setRows={setRows} onViewSource={viewSource} />
        }
        ListFooterComponent={
          <>
            <Button label={t('labs.review.addRow')} icon="add" onPress={() => setRows(addRow)} />
            <Disclaimer />
          </>
        }
      />
      {duplicatesDialog}
    </>
  );
}
