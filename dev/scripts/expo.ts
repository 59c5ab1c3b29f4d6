import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs Expo's command line without letting it reach the internet. */
export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const [code] = await once(expo, 'exit');
  if (code) throw new Error(`expo ${args[0]} failed.`);
}
