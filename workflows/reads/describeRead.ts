import { buildsOverDay, type Signal } from '@/domain/health/types';
import { BASELINE_MIN_DAYS } from '@/domain/reads/baseline';
import { LONGEST_RUN_DAYS, type Read } from '@/domain/reads/read';
import { isInside, isJudged, type JudgedSignal } from '@/domain/reads/signals';
import { hourText, signalText, usualRangeText, type SignalWording } from './signalWords';

/** A week's sleep within this many minutes a night of usual is called usual. */
const SAME_SLEEP_MIN = 10;
const ROUND_STEPS_TO = 100;

export interface ReadWords {
  headline: string;
  body: string;
}

/** A sentence of a read's body, or null when it has nothing to say. */
type Sentence = (wording: SignalWording, read: Read) => string | null;

const sideOf = ({ z }: JudgedSignal): 'below' | 'above' => (z < 0 ? 'below' : 'above');

function findJudged(read: Read, type: Signal): JudgedSignal | undefined {
  return read.signals.filter(isJudged).find((signal) => signal.type === type);
}

/** "Your HRV is well below your usual range" */
function statement({ t }: SignalWording, read: Read, signal: JudgedSignal): string {
  const { type, date, byHour } = signal;
  const position = t(`reads.positions.${signal.position}`);
  if (byHour !== null) return t('reads.statements.stepsSoFar', { position });
  if (date < read.date && buildsOverDay(type)) {
    return t(`reads.statements.${type}Yesterday`, { position });
  }
  return t(`reads.statements.${type}`, { position });
}

const nextFurthest: Sentence = (wording, read) => {
  const [next] = read.signals
    .filter(isJudged)
    .filter((signal) => signal.type !== read.lead?.type && !isInside(signal))
    // At midday the pace has a sentence of its own.
    .filter(({ byHour }) => read.kind !== 'midday' || byHour === null)
    .sort((one, other) => Math.abs(other.z) - Math.abs(one.z));
  return next ? wording.t('reads.sentence', { statement: statement(wording, read, next) }) : null;
};

const usualNight: Sentence = ({ t }, read) => {
  const [sleep, hrv, heart] = (['sleepMin', 'hrv', 'restingHr'] as const).map(
    (type) => findJudged(read, type)?.position === 'inside',
  );
  if (sleep && hrv) return t(heart ? 'reads.night.all' : 'reads.night.sleepAndHrv');
  if (sleep) return t(heart ? 'reads.night.sleepAndHeart' : 'reads.night.sleep');
  if (hrv) return t(heart ? 'reads.night.hrvAndHeart' : 'reads.night.hrv');
  return heart ? t('reads.night.heart') : null;
};

const missingNight: Sentence = ({ t }, { signals }) => {
  const missing = signals.some(({ type, status }) => type === 'sleepMin' && status === 'noValue');
  return missing ? t('reads.night.missing') : null;
};

const run: Sentence = ({ t }, { lead, leadRunDays }) => {
  if (!lead || leadRunDays < 2) return null;
  if (leadRunDays === LONGEST_RUN_DAYS) return t('reads.run.week');
  return t(`reads.run.${sideOf(lead)}`, { days: leadRunDays });
};

const oneDay: Sentence = ({ t }, { lead, leadRunDays }) =>
  lead && leadRunDays === 1 ? t(`reads.oneDay.${sideOf(lead)}`) : null;

/** Takes the night's place for someone whose phone counts steps and who wears nothing asleep. */
const weekOfSteps: Sentence = (wording, { signals, weekMeans }) => {
  const hasNight = signals.filter(isJudged).some(({ type }) => !buildsOverDay(type));
  if (hasNight || weekMeans.steps === null) return null;
  return wording.t('reads.weekSteps', { steps: signalText(wording, 'steps', weekMeans.steps) });
};

const pace: Sentence = (wording, read) => {
  const { t } = wording;
  const soFar = findJudged(read, 'steps');
  if (soFar?.byHour) {
    return t(`reads.pace.${isInside(soFar) ? 'usual' : sideOf(soFar)}`, {
      steps: signalText(wording, 'steps', soFar.value),
      time: hourText(wording, soFar.byHour),
    });
  }
  const { value, baseline } = read.daySteps;
  if (value === null) return t('reads.pace.none');
  const steps = signalText(wording, 'steps', value);
  if (!baseline) return t('reads.pace.total', { steps });
  const range = usualRangeText(wording, 'steps', baseline);
  return t('reads.pace.totalAgainstDay', { steps, range });
};

const restOfDay: Sentence = (wording, read) => {
  const soFar = findJudged(read, 'steps');
  if (!soFar?.byHour || !read.daySteps.baseline) return null;
  const usuallyToCome = read.daySteps.baseline.mean - soFar.baseline.mean;
  const total = Math.round((soFar.value + usuallyToCome) / ROUND_STEPS_TO) * ROUND_STEPS_TO;
  if (total <= (read.daySteps.value ?? soFar.value)) return null;
  return wording.t('reads.pace.restOfDay', { steps: signalText(wording, 'steps', total) });
};

const dayInNumbers: Sentence = (wording, read) => {
  if (read.daySteps.value === null) return null;
  const steps = signalText(wording, 'steps', read.daySteps.value);
  const slept = read.signals.find(({ type }) => type === 'sleepMin')?.value;
  if (!slept) return wording.t('reads.recap.steps', { steps });
  const sleep = signalText(wording, 'sleepMin', slept);
  return wording.t('reads.recap.stepsAndSleep', { steps, sleep });
};

const tally: Sentence = ({ t }, { vitalityIn, vitalityTotal }) => {
  if (vitalityIn === vitalityTotal) return t('reads.recap.allInside');
  if (vitalityIn === 0) return t('reads.recap.noneInside');
  return t('reads.recap.someInside', { count: vitalityIn, total: vitalityTotal });
};

const weekOfSleep: Sentence = (wording, { signals, weekMeans }) => {
  const baseline = signals.find(({ type }) => type === 'sleepMin')?.baseline;
  if (!baseline || weekMeans.sleepMin === null) return null;
  const difference = weekMeans.sleepMin - baseline.mean;
  const side = difference < 0 ? 'less' : 'more';
  return wording.t(`reads.weekSleep.${Math.abs(difference) < SAME_SLEEP_MIN ? 'usual' : side}`, {
    sleep: signalText(wording, 'sleepMin', weekMeans.sleepMin),
    difference: signalText(wording, 'sleepMin', Math.abs(difference)),
  });
};

/** Morning is about recovery, midday about momentum, and evening is the recap. */
const BODIES: Record<Read['kind'], Sentence[]> = {
  morning: [run, usualNight, oneDay, nextFurthest, weekOfSteps, missingNight],
  midday: [pace, restOfDay, nextFurthest],
  evening: [dayInNumbers, tally, nextFurthest, weekOfSleep],
};

/** The headline names a signal and holds no value, so it suits a widget too. The body has values. */
export function describeRead(wording: SignalWording, read: Read): ReadWords {
  const { t } = wording;
  const { state, kind, lead } = read;
  if (state !== 'ready') {
    return {
      headline: t(`reads.${state}.headline`),
      body: t(`reads.${state}.body`, { days: BASELINE_MIN_DAYS }),
    };
  }
  return {
    headline: lead && !isInside(lead) ? statement(wording, read, lead) : t(`reads.steady.${kind}`),
    body: BODIES[kind]
      .flatMap((sentence) => sentence(wording, read) ?? [])
      .join(t('reads.betweenSentences')),
  };
}
