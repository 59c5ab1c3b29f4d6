import type { Timestamp } from '@/domain/calendar';

export type LinkFailure = 'unreachable' | 'slow' | 'busy' | 'tooLarge';

export class LinkError extends Error {
  readonly failure: LinkFailure;

  constructor(failure: LinkFailure) {
    super(`The link service did not confirm the request: ${failure}.`);
    this.failure = failure;
  }
}

/** The handout link service. A call that it has not confirmed throws a `LinkError`. */
export interface LinkService {
  /** With no slash at the end. Null in a build that was given no address. */
  url: string | null;
  /** Returns when the link expires. */
  upload(ownerToken: string, sealed: Uint8Array): Promise<Timestamp>;
  /** Holds even against an upload that is still on its way. */
  revoke(ownerToken: string): Promise<void>;
}
