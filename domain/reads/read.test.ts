import { daysOf, usually } from '@/test/fakes/health';
import {
  AFTER_MIDNIGHT,
  EVENING,
  glucose,
  hrv,
  MORNING,
  NOON,
  readAt,
  restingHr,
  sleep,
  steps,
  stepsByNoon,
} from '@/test/reads';

const signalOf = (read, type) => read.signals.find((signal) => signal.type === type);

describe('the one big thing', () => {
  it('is the signal furthest from usual in either direction', () => {
    expect(readAt(MORNING, [sleep(465), hrv(40), restingHr(61)]).lead.type).toBe('hrv');
  });

  it('goes to sleep, HRV, resting heart rate, glucose and steps in that order on a tie', () => {
    const tied = [sleep(480), hrv(40), restingHr(64), glucose(92, null), steps(11_000, null)];
    const leads = tied.map(
      (_, dropped) => readAt(MORNING, tied.slice(dropped).reverse()).lead.type,
    );
    expect(leads).toEqual(['sleepMin', 'hrv', 'restingHr', 'glucose', 'steps']);
  });
});

describe('Vitality', () => {
  it('counts the signals that are in range', () => {
    expect(readAt(MORNING, [sleep(420), hrv(40), restingHr(60)])).toMatchObject({
      vitalityIn: 2,
      vitalityTotal: 3,
    });
  });

  it('leaves out a signal without a value or without a baseline', () => {
    const read = readAt(MORNING, [sleep(420), hrv(null), daysOf('restingHr', [60, 61])]);
    expect(read).toMatchObject({ vitalityIn: 1, vitalityTotal: 1 });
  });

  it('never scores the cycle', () => {
    const cycle = daysOf('cycleDay', [20, 21, 22, 23, 24, 25, 26, 27, 28, 1]);
    expect(readAt(MORNING, [sleep(420), cycle]).vitalityTotal).toBe(1);
  });
});

describe('a read', () => {
  it('is empty without readings', () => {
    expect(readAt(MORNING, []).state).toBe('empty');
  });

  it('is building from the first steps on', () => {
    expect(readAt(MORNING, [daysOf('steps', [300])]).state).toBe('building');
  });

  it('is waiting when there are baselines and no values yet', () => {
    expect(readAt(MORNING, [sleep(null), hrv(null)]).state).toBe('waiting');
  });

  it('keeps its id through its window', () => {
    expect(readAt(AFTER_MIDNIGHT, [sleep(400)]).id).toBe(readAt(EVENING, []).id);
  });
});

describe('steps', () => {
  const hourly = stepsByNoon([...usually(3000, 600), 3100]);

  it('are yesterday’s in the morning', () => {
    const read = readAt('2027-01-07T10:30Z', [steps(9200, 3100)], hourly);
    expect(signalOf(read, 'steps')).toMatchObject({ date: '2027-01-06', value: 9200 });
  });

  it('are compared at midday with the totals of other days by the same hour', () => {
    expect(signalOf(readAt(NOON, [steps(3100)], hourly), 'steps')).toMatchObject({
      value: 3100,
      baseline: { mean: 3000, sd: 600 },
      position: 'inside',
    });
  });

  it('are compared by the hour in the evening too', () => {
    expect(signalOf(readAt(EVENING, [steps(9100)], hourly), 'steps')).toMatchObject({
      byHour: 20,
      value: 9100,
    });
  });

  it('stay yesterday’s when the source has no hourly data', () => {
    expect(signalOf(readAt(EVENING, [steps(9200, 3100)]), 'steps').value).toBe(9200);
  });

  it('are the whole day’s after midnight', () => {
    const read = readAt(AFTER_MIDNIGHT, [steps(9500)], hourly);
    expect(signalOf(read, 'steps')).toMatchObject({
      date: '2027-01-07',
      value: 9500,
      byHour: null,
    });
  });
});

describe('glucose', () => {
  it.each([MORNING, NOON])('is yesterday’s at %s', (instant) => {
    expect(signalOf(readAt(instant, [glucose(98, 120)]), 'glucose').value).toBe(98);
  });

  it('is today’s in the evening, though the day is not over', () => {
    const rows = glucose(98, 120).map((row) => ({ ...row, partial: row.value === 120 }));
    expect(signalOf(readAt(EVENING, [rows]), 'glucose')).toMatchObject({
      status: 'judged',
      value: 120,
    });
  });
});

describe('the picture', () => {
  it('at midday sets each hour’s steps beside that hour’s usual', () => {
    const { comparisons } = readAt(NOON, [steps(3100)], stepsByNoon([...usually(3000, 600), 3100]));
    expect(comparisons[9]).toEqual({ value: 3100, usual: 3000 });
  });

  it('in the evening has the week’s nights, with a gap for a missing one', () => {
    const { comparisons } = readAt(EVENING, [sleep(401, 402, 403, null, 405, 406, 407)]);
    expect(comparisons.map(({ value }) => value)).toEqual([401, 402, 403, null, 405, 406, 407]);
  });
});
