import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { useToast } from '@/components/dialogs/Overlays';
import { Disclaimer } from '@/components/Disclaimer';
import { Screen } from '@/components/screen/Screen';
import { Loading } from '@/components/states/Loading';
import { useWording } from '@/components/wording';
import { readWindowAt } from '@/domain/reads/window';
import { useAction } from '@/hooks/useAction';
import { useClock } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useStored } from '@/hooks/useStored';
import { loadTodayView, TODAY_TABLES } from '@/workflows/reads/todayView';
import { NoReadings } from './NoReadings';
import { SyncNotice } from './SyncNotice';
import { TodayCards } from './TodayCards';
import { useHealthSync } from './useHealthSync';
import { useReadMoment } from './useReadMoment';

export function TodayScreen(): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const { t, format } = useWording();
  const toast = useToast();
  const { readTimes } = useSettings();
  const kind = useClock((now, zone) => readWindowAt(now, zone, readTimes).kind);
  const date = useClock((now, zone) => readWindowAt(now, zone, readTimes).date);
  const view = useStored({
    key: ['today', useReadMoment()],
    tables: TODAY_TABLES,
    load: () => loadTodayView(services),
  });
  const sync = useHealthSync();

  async function refresh(): Promise<void> {
    if ((await sync.refresh()) === 'complete') toast(t('today.sync.done'));
  }

  // Each has its own spinner: iOS pushes the page down while the pull's is showing.
  const tap = useAction(refresh);
  const pull = useAction(refresh);
  const running = sync.running || tap.busy || pull.busy;

  return (
    <Screen
      title={kind === 'morning' ? t('today.goodMorning') : t(`reads.kinds.${kind}`)}
      subtitle={format.date(date, 'weekday')}
      pullToRefresh={{ refreshing: pull.busy, onRefresh: pull.run }}
      actions={
        <>
          <Button
            label={t('today.refresh')}
            icon="refresh"
            iconOnly
            busy={tap.busy}
            onPress={tap.run}
          />
          <Button
            label={t('today.settings')}
            icon="settings"
            iconOnly
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {!view && <Loading />}
      {view?.read.state === 'empty' && <NoReadings sync={sync} />}
      {view && view.read.state !== 'empty' && (
        <>
          <SyncNotice sync={{ ...sync, running }} onRetry={tap.run} />
          <TodayCards {...view} />
        </>
      )}
      <Disclaimer />
    </Screen>
  );
}
