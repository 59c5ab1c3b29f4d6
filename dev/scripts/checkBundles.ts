/** Fails if a phone bundle holds anything that should not ship. */
import { readFileSync } from 'node:fs';
import { bundleProblems } from './bundleProblems';
import { exportBundles } from './exportBundles';

async function main(): Promise<void> {
  const typeStyles = readFileSync('theme/type.ts', 'utf8');
  for (const bundle of await exportBundles()) {
    console.log(`${bundle.platform}: ${bundle.megabytes.toFixed(1)} MB of bytecode`);
    for (const problem of bundleProblems(bundle, typeStyles)) {
      console.error(`${bundle.platform}: ${problem}`);
      process.exitCode = 1;
    }
  }
}

void main();
