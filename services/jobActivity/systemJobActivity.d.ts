import type { JobActivity } from './types';

export const systemJobActivity: JobActivity;
