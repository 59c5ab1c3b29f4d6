import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from './files';

const INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'domain',
  'locales',
  'modules',
  'plugins',
  'targets',
  'theme',
];

/** Generates both native projects in a copy, since prebuild also writes beside its inputs. */
export function prebuildCopy() {
  const folder = mkdtempSync(join(tmpdir(), 'nadilo-prebuild-'));
  for (const name of INPUTS) cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return folder;
}
