import type { Surface } from './types';

export const systemSurfaces: Surface[];
