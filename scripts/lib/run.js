import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program in the project's root, and resolves to whether it succeeded. */
export async function run(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const [code] = await once(child, 'exit');
  return code === 0;
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** Runs a script of an installed package. Going through Node, not a shell, works on Windows too. */
export const runTool = (script, args, options) =>
  runNode([join(ROOT, 'node_modules', script), ...args], options);

// Left alone, the Expo CLI calls home.
const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const runExpo = (args, env) => runTool('expo/bin/cli', args, { env: { ...EXPO_ENV, ...env } });
