import { addDays } from '@/domain/calendar';
import type { Services } from '@/services/types';
import { storeNote } from '@/test/notes';
import { loadTrends } from '@/workflows/reads/ninetyDayLook';
import { today } from '@/workflows/time';

const AFTER_SHORT_NIGHTS = [
  'Woke up with a dull headache and it hung around until lunch.',
  'Headache again. Tired all afternoon, two coffees did nothing.',
  'Slept badly. Mild headache, no nausea.',
  'Deadline day. Tense, with a headache by the evening.',
  'Exhausted. Headache behind the eyes.',
];

const OTHER_DAYS = [
  'Long walk by the river. Felt great, no headache today.',
  'Late dinner with friends and two glasses of wine.',
  'A bit dizzy standing up after yoga.',
  'Quiet day at home. Rested.',
];

export async function fillJournal(services: Services): Promise<void> {
  const date = today(services);
  const trends = await loadTrends(services, addDays(date, -60), date);
  const nights = trends.find(({ type }) => type === 'sleepMin')?.points ?? [];
  const shortestFirst = [...nights].sort((a, b) => a.value - b.value);

  for (const [index, text] of AFTER_SHORT_NIGHTS.entries()) {
    await storeNote(services, text, shortestFirst[index]?.date ?? addDays(date, -7 * index));
  }
  for (const [index, text] of OTHER_DAYS.entries()) {
    await storeNote(services, text, addDays(date, -1 - 4 * index));
  }
}
