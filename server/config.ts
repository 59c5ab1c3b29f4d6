/** A setting that the operator has to put right. Its message is safe to print. */
export class ConfigError extends Error {}

export interface RateLimits {
  uploadsPerHour: number;
  readsPerMinute: number;
  /** How many proxies of the operator's own stand in front, each adding to X-Forwarded-For. */
  trustedProxies: number;
}

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  maxStorageBytes: number;
  rateLimits: RateLimits;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  uploadsPerHour: 120,
  readsPerMinute: 600,
  trustedProxies: 0,
};

export function readConfig(env: Record<string, string | undefined>): Config {
  function wholeNumber(name: string, fallback: number): number {
    const text = env[name]?.trim();
    if (!text) return fallback;
    if (!/^\d+$/.test(text)) throw new ConfigError(`${name} must be a whole number.`);
    return Number(text);
  }

  const databaseUrl = env.DATABASE_URL;
  if (!databaseUrl) {
    throw new ConfigError('Set DATABASE_URL, such as postgres://user:password@localhost/nadilo.');
  }
  return {
    databaseUrl,
    host: env.HOST || '127.0.0.1',
    port: wholeNumber('PORT', 8080),
    maxStorageBytes: wholeNumber('MAX_STORAGE_MB', 10_000) * 1_000_000,
    rateLimits: {
      uploadsPerHour: wholeNumber('UPLOADS_PER_HOUR', DEFAULT_RATE_LIMITS.uploadsPerHour),
      readsPerMinute: wholeNumber('READS_PER_MINUTE', DEFAULT_RATE_LIMITS.readsPerMinute),
      trustedProxies: wholeNumber('TRUSTED_PROXIES', DEFAULT_RATE_LIMITS.trustedProxies),
    },
  };
}
