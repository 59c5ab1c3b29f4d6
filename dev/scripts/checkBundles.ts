/** Exports both phone bundles as a release does, and fails on anything that should not ship. */
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundleProblems, type Bundle } from './bundleProblems';
import { runExpo } from './expo';

const PLATFORMS = ['ios', 'android'];
const BYTES_IN_MB = 1_000_000;

function readBundle(folder: string, platform: string): Bundle {
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  const bytecode = join(folder, fileMetadata[platform].bundle);
  return {
    megabytes: statSync(bytecode).size / BYTES_IN_MB,
    sources: JSON.parse(readFileSync(`${bytecode}.map`, 'utf8')).sources,
  };
}

async function check(folder: string): Promise<void> {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platforms, '--source-maps', '--output-dir', folder], {
    // A release needs an address. These bundles are never run.
    LINK_SERVICE_URL: 'https://links.example',
  });

  const typeStyles = readFileSync('theme/type.ts', 'utf8');
  for (const platform of PLATFORMS) {
    const bundle = readBundle(folder, platform);
    console.log(`${platform}: ${bundle.megabytes.toFixed(1)} MB of bytecode`);
    for (const problem of bundleProblems(bundle, typeStyles)) {
      console.error(`${platform}: ${problem}`);
      process.exitCode = 1;
    }
  }
}

const folder = mkdtempSync(join(tmpdir(), 'nadilo-bundles-'));
void check(folder).finally(() => rmSync(folder, { recursive: true, force: true }));
