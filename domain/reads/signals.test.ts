import { daysOf, usually } from '@/test/fakes/health';
import { historyOf } from './history';
import { judgeSignal } from './signals';

const judge = (type, ...rows) => judgeSignal(historyOf(rows.flat()), type, '2027-01-07');
const judgeHrv = (values) => judge('hrv', daysOf('hrv', values));
const missing = (days: number) => Array(days).fill(null);

describe('a baseline', () => {
  it('is the mean and sample SD of the days before the judged one', () => {
    const { baseline } = judgeHrv([10, 20, 30, 40, 50, 60, 70, 999]);
    expect(baseline).toEqual({ mean: 40, sd: expect.closeTo(21.602) });
  });

  it('needs 7 values', () => {
    expect(judgeHrv([40, 41, 42, 43, 44, 45, 46])).toMatchObject({
      status: 'noBaseline',
      baselineDays: 6,
    });
  });

  it('reaches back 28 calendar days and no further', () => {
    expect(judgeHrv([999, ...usually(40, 5), ...missing(19), 41]).baseline).toEqual({
      mean: 40,
      sd: 5,
    });
  });

  it('counts an SD under one unit as one', () => {
    expect(judgeHrv([...usually(40, 0.2), 40.9]).position).toBe('inside');
  });

  it('leaves out a day that was only partly read', () => {
    const rows = daysOf('steps', [...usually(9000, 500), 300, 9000]);
    const { baseline } = judge(
      'steps',
      rows.map((row) => ({ ...row, partial: row.value === 300 })),
    );
    expect(baseline.mean).toBe(9000);
  });
});

describe('a value', () => {
  it.each([
    [30, 'wellBelow'],
    [30.1, 'below'],
    [34.99, 'below'],
    [35, 'inside'],
    [45, 'inside'],
    [45.01, 'above'],
    [50, 'wellAbove'],
  ])('of %d against 40 ± 5 is %s', (value, position) => {
    expect(judgeHrv([...usually(40, 5), value]).position).toBe(position);
  });

  it('is inside on an edge that binary fractions can’t hold', () => {
    expect(judgeHrv([...usually(40.1, 1.1), 41.2]).position).toBe('inside');
  });

  it('is missing, not zero, on a day without one', () => {
    expect(judgeHrv([...usually(40, 5), null])).toMatchObject({ status: 'noValue', value: null });
  });
});

describe('with two sources', () => {
  const ring = (values) => daysOf('hrv', values, { source: 'Ring' });

  it('keeps to the one that has a baseline', () => {
    const reading = judge('hrv', daysOf('hrv', [...usually(40, 5), 41]), ring([72]));
    expect(reading).toMatchObject({ value: 41, position: 'inside', source: 'Watch' });
  });

  it('prefers the one that is worn on most days', () => {
    const watch = daysOf('hrv', [...usually(40, 5), ...usually(40, 5), 41]);
    expect(judge('hrv', watch, ring([...usually(70, 5), 72])).source).toBe('Watch');
  });

  it('judges the other by its own baseline on a day without the usual one', () => {
    const watch = daysOf('hrv', [...usually(40, 5), ...usually(40, 5), null]);
    expect(judge('hrv', watch, ring([...usually(70, 5), 72]))).toMatchObject({
      value: 72,
      position: 'inside',
    });
  });

  it('never compares RMSSD with a baseline of SDNN', () => {
    const sdnn = daysOf('hrv', [...usually(40, 5), null], { method: 'sdnn' });
    expect(judge('hrv', sdnn, daysOf('hrv', [72], { method: 'rmssd' })).status).toBe('noBaseline');
  });

  it('prefers HRV that was taken asleep', () => {
    const allDay = daysOf('hrv', [...usually(40, 5), 41], { method: 'sdnn' });
    const asleep = daysOf('hrv', [...usually(55, 5), 56], { method: 'sdnnAsleep' });
    expect(judge('hrv', allDay, asleep).value).toBe(56);
  });

  it('keeps one baseline for sleep, whatever recorded it', () => {
    const earlier = daysOf('sleepMin', [...usually(420, 30), null]);
    expect(judge('sleepMin', earlier, daysOf('sleepMin', [430], { source: 'Ring' })).status).toBe(
      'judged',
    );
  });
});
