type Environment = Record<string, string | undefined>;

/** Xcode's debug builds also run a production bundler, for the widgets. */
function isRelease({ NODE_ENV, CONFIGURATION }: Environment): boolean {
  return CONFIGURATION ? CONFIGURATION !== 'Debug' : NODE_ENV === 'production';
}

/** A link is this address followed by `/#…`, so it can't have a query or a fragment of its own. */
function isHttpsBase(address: string): boolean {
  return URL.canParse(address) && new URL(address).protocol === 'https:' && !/[?#]/.test(address);
}

/** The handout link service's address. A release without one would fail only in users' hands. */
export function linkServiceUrl(environment: Environment): string {
  const address = (environment.LINK_SERVICE_URL ?? '').trim().replace(/\/+$/, '');
  if (isRelease(environment) && !isHttpsBase(address)) {
    throw new Error(
      'A release build needs LINK_SERVICE_URL, the https address of the handout link service. See docs/building.md.',
    );
  }
  return address;
}
