/** Has drizzle-kit write the next migration, then bundles every step as a module for the phone. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = 'db/migrations';

execSync(['drizzle-kit generate', ...process.argv.slice(2)].join(' '), { stdio: 'inherit' });

const steps = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(join(FOLDER, name), 'utf8'))
  .map((step) => step.split('--> statement-breakpoint').map((statement) => statement.trim()));

writeFileSync(
  join(FOLDER, 'steps.ts'),
  '// Written by `npm run db:generate`.\n' +
    `export const MIGRATIONS: string[][] = ${JSON.stringify(steps, null, 2)};\n`,
);
