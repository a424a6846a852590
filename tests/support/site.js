import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Serves a built app with the real server, on a free loopback port and a throwaway database. */
export const startSite = async (webRoot = 'dist') => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'care-site-'));
  const server = spawn(process.execPath, ['server/main.js', '--web', webRoot], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATA_DIR, DATABASE_URL: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const [line] = await Promise.race([
    once(server.stdout, 'data'),
    exited.then(() => Promise.reject(new Error('The server did not start'))),
  ]);
  const stop = async () => {
    server.kill('SIGKILL');
    await exited;
    rmSync(DATA_DIR, { recursive: true });
  };
  return { url: /http\S+/.exec(line)[0], stop };
};
