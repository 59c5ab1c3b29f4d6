import { getTableName } from 'drizzle-orm';
import { useEffect } from 'react';
import { readWindowAt } from '@/domain/reads/window';
import { useClock } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { READ_TABLES } from '@/workflows/reads/currentRead';
import { publishSnapshot } from '@/workflows/surfaces/publish';

const READ_TABLE_NAMES: string[] = READ_TABLES.map(getTableName);

/** Keeps the widgets and the watch on the current read, and clears a past run's job activities. */
export function useSurfaces(): void {
  const services = useServices();
  const { readTimes } = useSettings();
  const kind = useClock((now, zone) => readWindowAt(now, zone, readTimes).kind);

  useEffect(() => {
    services.jobActivity.dismissAll().catch(() => undefined);
  }, [services]);

  useEffect(() => {
    // If the read won't load, Today says so, and the surfaces keep the last until it goes stale.
    const publish = (): void => void publishSnapshot(services).catch(() => undefined);
    publish();
    const stopWatchingWrites = services.dbFile.onWrite((tables) => {
      if (tables.some((table) => READ_TABLE_NAMES.includes(table))) publish();
    });
    // The watch may have been paired, or its app installed, in the meantime.
    const stopWatchingVisits = services.device.onPresenceChange((presence) => {
      if (presence === 'active') publish();
    });
    return () => {
      stopWatchingWrites();
      stopWatchingVisits();
    };
  }, [services, kind]);
}
