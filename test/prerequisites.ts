import { findChromium } from '../dev/host/chromium';

/** What some tests need besides Node, and how to provide it. */
export const PREREQUISITES = {
  PostgreSQL: { present: Boolean(process.env.DATABASE_URL), remedy: 'set DATABASE_URL' },
  Chromium: { present: Boolean(findChromium()), remedy: 'install it, or set CHROMIUM_PATH' },
};

/** `describe` for tests that are skipped where a prerequisite is missing. */
export function describeWith(...names: (keyof typeof PREREQUISITES)[]) {
  return names.every((name) => PREREQUISITES[name].present) ? describe : describe.skip;
}
