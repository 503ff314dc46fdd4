import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findPostgres } from './programs.js';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
function owner() {
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
}

/** A throwaway PostgreSQL server on loopback, with default settings. `control` runs pg_ctl on it. */
export async function startPostgres() {
  const programs = findPostgres();
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  const port = await freePort();
  const user = owner();
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', join(folder, 'data'), ...args], {
      ...user,
      cwd: folder,
      stdio: 'ignore',
    });
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const control = (...args) => call('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, ...args);

  call('initdb', '-U', 'books', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  control('start');
  function stop() {
    process.off('exit', stop);
    control('-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true });
  }
  process.on('exit', stop);
  return { url: `postgres://books@127.0.0.1:${port}/postgres`, control, stop };
}
