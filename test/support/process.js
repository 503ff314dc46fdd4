import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT } from '../../scripts/lib/run.js';
import { signInAt } from './server.js';

/** A new folder that is removed when this process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'inventory-'));
  process
    .setMaxListeners(0)
    .on('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

const OUR_COMMAND = [process.execPath, join(ROOT, 'backend/server.js')];

function launch(env, [program, ...args]) {
  // Away from the project's folder and environment, so that a developer's own settings never reach it.
  const child = spawn(program, args, {
    cwd: scratchFolder(),
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const kill = () => child.kill('SIGKILL');
  process.prependListener('exit', kill);
  const running = { pid: child.pid, output: '', hasEnded: false };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (running.output += chunk));
  running.exitCode = once(child, 'close').then(([code]) => {
    running.hasEnded = true;
    process.off('exit', kill);
    return code;
  });
  running.stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return running.exitCode;
  };
  return running;
}

/** Runs the product's command to its end, with `env` as its settings. */
export async function runCommand(env, ...args) {
  const running = launch(env, [...OUR_COMMAND, ...args]);
  return { code: await running.exitCode, output: running.output };
}

/**
 * The server as a process of its own, with `env` as its settings. Rejects with its output if it does not come up.
 * `stop(signal)` resolves to its exit code.
 */
export async function spawnServer(env, command = OUR_COMMAND) {
  const server = launch(env, command);

  async function printed(prefix, from = 0) {
    for (;;) {
      const [, rest] = server.output.slice(from).split(prefix);
      if (rest?.includes('\n')) return rest.slice(0, rest.indexOf('\n'));
      if (server.hasEnded) throw new Error(server.output);
      await sleep(10);
    }
  }

  server.url = (await printed(' is at ')).replace('localhost', '127.0.0.1');
  server.signIn = (email) => {
    const from = server.output.length;
    return signInAt(server.url, (address) => printed(`Sign-in code for ${address}: `, from), email);
  };
  return server;
}
