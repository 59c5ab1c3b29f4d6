import { MINUTE_MS } from '@/domain/calendar';

export const SHOW_DONE_MS = 10_000;

/** No stage lasts this long, so by then the system has suspended or closed the app. */
export const ABANDONED_AFTER_MS = 3 * MINUTE_MS;
