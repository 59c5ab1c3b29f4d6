import { androidSystem } from '@/modules/android-system';
import type { Surface } from './types';

const widget: Surface = {
  show: (snapshot) => androidSystem().showSnapshot(JSON.stringify(snapshot)),
};

export const systemSurfaces: Surface[] = [widget];
