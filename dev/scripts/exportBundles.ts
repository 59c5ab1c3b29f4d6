import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expo';

const PLATFORMS = ['ios', 'android'];
const BYTES_IN_MB = 1_000_000;

export interface Bundle {
  platform: string;
  megabytes: number;
  /** Paths from the project's root, as its source map lists them. Fonts are among them. */
  sources: string[];
}

function readBundle(folder: string, platform: string): Bundle {
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  const bytecode = join(folder, fileMetadata[platform].bundle);
  return {
    platform,
    megabytes: statSync(bytecode).size / BYTES_IN_MB,
    sources: JSON.parse(readFileSync(`${bytecode}.map`, 'utf8')).sources,
  };
}

/** Exports both phone bundles as a release does, and says what is in them. */
export async function exportBundles(): Promise<Bundle[]> {
  const folder = mkdtempSync(join(tmpdir(), 'nadilo-bundles-'));
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  try {
    await runExpo(['export', ...platforms, '--source-maps', '--output-dir', folder], {
      // A release needs an address. These bundles are never run.
      LINK_SERVICE_URL: 'https://links.example',
    });
    return PLATFORMS.map((platform) => readBundle(folder, platform));
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
