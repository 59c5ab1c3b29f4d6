import { HOUR_MS, MINUTE_MS, type Timestamp } from '../calendar';
import { execAll } from '../execAll';
import { AiError } from './state';

/** A provider's answer to a request that failed. Header names are in lower case. */
export interface FailedResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

const NO_CREDIT = /credit_balance_exhausted|credit balance/i;
const USAGE_SPENT = /insufficient_quota|enforced_spend_limit_reached|usage limits?\b/i;
const BLOCKED_CONTENT = /content_filter|content_policy|invalid_prompt/;
const RESET_IN_MESSAGE = /(\d{4}-\d\d-\d\d) at (\d\d:\d\d) UTC/;
const RESET_HEADER = /^(anthropic-ratelimit-.+-reset|x-ratelimit-reset-.+)$/;
const DURATION_PART = /([\d.]+)(ms|s|m|h)/g;
const DURATION = /^([\d.]+(ms|s|m|h))+$/;
const SECONDS = /^[\d.]+$/;
const UNIT_MS: Record<string, number> = { ms: 1, s: 1000, m: MINUTE_MS, h: HOUR_MS };

/** Reads seconds from now, a duration such as `6m0s`, or a date. NaN when it is none of them. */
function instantIn(header: string, now: Date): number {
  const duration = SECONDS.test(header) ? `${header}s` : header;
  if (!DURATION.test(duration)) return Date.parse(header);
  return execAll(DURATION_PART, duration).reduce(
    (instant, [, amount, unit = '']) => instant + Number(amount) * (UNIT_MS[unit] ?? NaN),
    now.getTime(),
  );
}

function timestampOf(epochMs: number): Timestamp | null {
  const date = new Date(epochMs);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}

/** Providers report a reset for each of their limits. Only those that are used up matter. */
function rateLimitReset(headers: Record<string, string>, now: Date): Timestamp | null {
  if (headers['retry-after']) return timestampOf(instantIn(headers['retry-after'], now));
  const resets = Object.entries(headers)
    .filter(([name]) => RESET_HEADER.test(name))
    .map(([name, value]) => ({
      at: instantIn(value, now),
      usedUp: headers[name.replace('reset', 'remaining')] === '0',
    }));
  const binding = resets.some(({ usedUp }) => usedUp)
    ? resets.filter(({ usedUp }) => usedUp)
    : resets;
  return timestampOf(Math.max(...binding.map(({ at }) => at)));
}

function usageReset(body: string): Timestamp | null {
  const [, date, time] = RESET_IN_MESSAGE.exec(body) ?? [];
  return date ? timestampOf(Date.parse(`${date}T${time}:00Z`)) : null;
}

/** The body is read before the status, since providers send a spent account as 400 and 429 alike. */
export function errorFor({ status, headers, body }: FailedResponse, now: Date): AiError {
  if (status === 401) return new AiError('keyRejected');
  if (status === 402 || NO_CREDIT.test(body)) return new AiError('noCredit');
  if (USAGE_SPENT.test(body) || (status === 400 && RESET_IN_MESSAGE.test(body))) {
    return new AiError('usageSpent', usageReset(body));
  }
  if (status === 429) return new AiError('rateLimited', rateLimitReset(headers, now));
  if (BLOCKED_CONTENT.test(body)) return new AiError('refused');

  const aboutThisRequest = status >= 400 && status < 500 && status !== 408;
  return new AiError(aboutThisRequest ? 'notAccepted' : 'unreachable');
}
