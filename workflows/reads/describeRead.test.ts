import { LANGUAGES } from '@/domain/language';
import { usually } from '@/test/fakes/health';
import {
  EVENING,
  glucose,
  hrv,
  MORNING,
  NOON,
  plain,
  readAt,
  restingHr,
  signalWording,
  sleep,
  steps,
  stepsByNoon,
} from '@/test/reads';
import { describeRead } from './describeRead';

const words = (...read) => describeRead(signalWording(), readAt(...read));
const body = (...read) => plain(words(...read).body);
const pace = (today: number) => stepsByNoon([...usually(3000, 600), today]);

describe('the headline', () => {
  it('says "a little" under 2 SD', () => {
    expect(words(MORNING, [hrv(59)]).headline).toBe('Your HRV is a little above your usual range');
  });

  it('says "well" from 2 SD', () => {
    expect(words(MORNING, [hrv(40)]).headline).toBe('Your HRV is well below your usual range');
  });

  it('calls the day steady when all is inside', () => {
    expect(words(EVENING, [hrv(54), sleep(400)]).headline).toBe('A steady day');
  });

  it('says when steps are yesterday’s', () => {
    expect(words(MORNING, [steps(12_000, 200)]).headline).toMatch(/^Yesterday’s steps/);
  });
});

describe('the morning read', () => {
  it('names what was usual about the night', () => {
    expect(body(MORNING, [hrv(38), sleep(430), restingHr(59)])).toContain(
      'Sleep and resting heart rate look like any other night.',
    );
  });

  it('says that one low day is common', () => {
    expect(body(MORNING, [hrv(38)])).toContain('One low day is common');
  });

  it('counts a run of low days', () => {
    expect(body(MORNING, [hrv(38, 36, 34)])).toContain('3 low days in a row');
  });

  it('names a second signal that is outside', () => {
    expect(body(MORNING, [hrv(30), sleep(380)])).toContain('Your sleep was a little below');
  });

  it('looks at the week’s steps for someone who tracks nothing else', () => {
    expect(body(MORNING, [steps(9000, 100)])).toBe(
      'This past week you averaged 9,143 steps a day.',
    );
  });

  it('says when the night has not come in', () => {
    expect(body(MORNING, [sleep(null), steps(9000, 100)])).toContain('hasn’t come in yet');
  });
});

describe('the midday check', () => {
  it('compares the pace with the usual one', () => {
    expect(body(NOON, [steps(3100)], pace(3100))).toContain(
      '3,100 steps by 12:00 PM is right on your usual pace.',
    );
  });

  it('says where a typical rest of the day would end', () => {
    expect(body(NOON, [steps(1500)], pace(1500))).toContain('you’ll end near 7,500 steps');
  });

  it('sets the steps so far beside a whole day when there are no hours', () => {
    expect(body(NOON, [steps(3100)])).toContain('A whole day is usually 8,000–10,000 steps.');
  });
});

describe('the evening recap', () => {
  it('sums up the day', () => {
    expect(body(EVENING, [steps(9140), sleep(432)])).toContain(
      '9,140 steps, on 7 h 12 min of sleep',
    );
  });

  it('says how the week’s sleep compares before another night', () => {
    expect(body(EVENING, [sleep(...Array(7).fill(360))])).toContain('36 min less than usual');
  });
});

describe.each(LANGUAGES)('in %s', (language) => {
  const day = [sleep(380), hrv(38), restingHr(60), glucose(100, 101), steps(9000, 3100)];
  const bodies = [MORNING, NOON, EVENING].map(
    (instant) => describeRead(signalWording(language), readAt(instant, day, pace(3100))).body,
  );

  it('the three reads say different things', () => {
    expect(new Set(bodies).size).toBe(3);
  });

  it('no read shows a key or a placeholder', () => {
    expect(bodies.join()).not.toMatch(/reads\.|\{\{/);
  });
});
