// The import opens the session with the watch, which has to be ready before the first snapshot.
import { updateApplicationContext } from 'react-native-watch-connectivity';
import { timelineOf } from '@/domain/surfaces/snapshot';
import { PALETTES } from '@/widgets/palettes';
import type { Surface } from './types';

const widgets: Surface = {
  async show(snapshot, now) {
    const { readWidget } = await import('@/widgets/ReadWidget');
    readWidget.updateTimeline(
      timelineOf(snapshot, now).map(({ date, face }) => ({
        date,
        props: { face, palettes: PALETTES },
      })),
    );
  },
};

const watch: Surface = {
  async show(snapshot, now) {
    // The system drops a context equal to the last, which a newly installed watch app never saw.
    updateApplicationContext({ snapshot: JSON.stringify(snapshot), sentAt: now.getTime() });
  },
};

export const systemSurfaces: Surface[] = [widgets, watch];
