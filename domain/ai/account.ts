export const PROVIDERS = ['anthropic', 'openai', 'compatible'] as const;

export type Provider = (typeof PROVIDERS)[number];

/** A key and the one place that it may go. They are stored together and never mixed. */
export interface AiAccount {
  provider: Provider;
  /** The API's base URL, with no slash at the end. */
  address: string;
  key: string;
}

export const KNOWN_PROVIDERS = {
  anthropic: { name: 'Anthropic', address: 'https://api.anthropic.com/v1' },
  openai: { name: 'OpenAI', address: 'https://api.openai.com/v1' },
};

/** Printable ASCII, which is all that a header can carry. */
const KEY_SHAPE = /^[\x21-\x7e]{1,1000}$/;
const AROUND_A_PASTED_KEY = /^\s*bearer\s+|[\s"'\u200b]/gi;
const OPENAI_KEY = /^sk-(proj|svcacct)-/;
const ENDPOINT_PATH = /(\/chat\/completions|\/models)?\/*$/;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Who gets the requests, as the user is told. */
export function recipientOf({ provider, address }: Omit<AiAccount, 'key'>): string {
  return provider === 'compatible' ? new URL(address).host : KNOWN_PROVIDERS[provider].name;
}

/** The key without what copying added to it, or null when it can't be one. */
export function cleanKey(pasted: string): string | null {
  const key = pasted.replace(AROUND_A_PASTED_KEY, '');
  return KEY_SHAPE.test(key) ? key : null;
}

/** Only a suggestion. Many services start their keys with a bare `sk-`, so that suggests nothing. */
export function providerSuggestedBy(key: string): Provider | null {
  if (key.startsWith('sk-ant-')) return 'anthropic';
  return OPENAI_KEY.test(key) ? 'openai' : null;
}

/** A typed address as a base URL, or null when a key would not be safe on the way there. */
export function cleanAddress(typed: string): string | null {
  const address = typed.includes('://') ? typed.trim() : `https://${typed.trim()}`;
  if (!URL.canParse(address)) return null;

  const { protocol, hostname, origin, pathname, username, password, search } = new URL(address);
  const safe = protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname));
  if (!safe || username || password || search) return null;
  return origin + pathname.replace(ENDPOINT_PATH, '');
}
