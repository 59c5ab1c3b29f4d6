import type { Timestamp } from '../calendar';

export const AI_STATUSES = ['ok', 'keyMissing', 'quotaSpent', 'unreachable', 'refused'] as const;

type AiStatus = (typeof AI_STATUSES)[number];

/** The failures that would meet every other request too, and the status that each leaves. */
const PAUSES = {
  noKey: 'keyMissing',
  keyRejected: 'keyMissing',
  usageSpent: 'quotaSpent',
  noCredit: 'quotaSpent',
  rateLimited: 'quotaSpent',
  unreachable: 'unreachable',
} as const satisfies Record<string, AiStatus>;

export type Pause = keyof typeof PAUSES;

/** These belong to one request and block nothing. `notAccepted` is an unknown model, for instance. */
const REQUEST_FAILURES = ['refused', 'malformed', 'notAccepted', 'notSaved'] as const;

export type RequestFailure = (typeof REQUEST_FAILURES)[number];

export type AiFailure = Pause | RequestFailure | 'offline' | 'cancelled';

export interface AiState {
  status: AiStatus;
  pause: Pause | null;
  resetsAt: Timestamp | null;
  lastCheckedAt: Timestamp;
}

/** Holds no part of the request or of the provider's own error, so it is safe to keep. */
export class AiError extends Error {
  constructor(
    readonly failure: AiFailure,
    readonly resetsAt: Timestamp | null = null,
  ) {
    super(failure);
  }
}

const isPause = (failure: AiFailure): failure is Pause => failure in PAUSES;

export function isRequestFailure(failure: AiFailure): failure is RequestFailure {
  return REQUEST_FAILURES.some((own) => own === failure);
}

/** The client throws only `AiError`, so anything else came from the phone's storage. */
export function failureOf(error: unknown): AiFailure {
  return error instanceof AiError ? error.failure : 'notSaved';
}

export function workingState(now: Timestamp): AiState {
  return { status: 'ok', pause: null, resetsAt: null, lastCheckedAt: now };
}

export function stateAfter({ failure, resetsAt }: AiError, now: Timestamp): AiState {
  if (!isPause(failure)) {
    return { ...workingState(now), status: failure === 'refused' ? 'refused' : 'ok' };
  }
  // A time that has already passed would end the pause before the user saw why nothing came.
  const ahead = resetsAt !== null && resetsAt > now;
  return {
    status: PAUSES[failure],
    pause: failure,
    resetsAt: ahead ? resetsAt : null,
    lastCheckedAt: now,
  };
}

/** Why nothing may be sent at this moment, or null. */
export function pauseAt(state: AiState, now: Date): Pause | null {
  const over = state.resetsAt !== null && state.resetsAt <= now.toISOString();
  return over ? null : state.pause;
}

/** A reset time has to be waited for, and a rejected key replaced. */
export function canBeResumed({ status, resetsAt }: AiState): boolean {
  return status === 'unreachable' || (status === 'quotaSpent' && resetsAt === null);
}
