/** Mail clients append punctuation and words to a link, so only a fixed length is read. */
const ID_AND_KEY = /^#([0-9a-f]{32})([0-9a-f]{64})/;
const NONCE_BYTES = 12;
const TIME_LIMIT_MS = 30_000;

async function download(id) {
  const response = await fetch(`handouts/${id}`, { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  if (response.status === 404) return { problem: 'notAvailable' };
  return response.ok ? { sealed: await response.arrayBuffer() } : { problem: 'unreachable' };
}

async function decrypt(sealed, id, keyHex) {
  const keyBytes = Uint8Array.from(keyHex.match(/../g), (pair) => parseInt(pair, 16));
  const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['decrypt']);
  const iv = sealed.slice(0, NONCE_BYTES);
  const additionalData = new TextEncoder().encode(id);
  return crypto.subtle.decrypt(
    { name: 'AES-GCM', iv, additionalData },
    key,
    sealed.slice(NONCE_BYTES),
  );
}

/** Resolves to `{ pdf }`, or to `{ problem }` with the name of the message to show. */
export async function openLink(fragment) {
  const [, id, key] = ID_AND_KEY.exec(fragment.toLowerCase()) ?? [];
  if (!key) return { problem: 'damaged' };
  if (!window.isSecureContext) return { problem: 'insecure' };

  const { sealed, problem } = await download(id).catch(() => ({ problem: 'unreachable' }));
  if (problem) return { problem };
  return decrypt(sealed, id, key).then(
    (pdf) => ({ pdf }),
    () => ({ problem: 'damaged' }),
  );
}
