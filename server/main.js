// Starts the family server. `--web <dir>` also serves a built browser app on the same port.
import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { buildServer } from './buildServer.js';

const { web } = parseArgs({ options: { web: { type: 'string' } } }).values;
const settings = process.env;

const sqliteFile = () => {
  const folder = settings.DATA_DIR || 'data';
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return join(folder, 'family.sqlite');
};

const server = await buildServer({
  database: settings.DATABASE_URL ? { url: settings.DATABASE_URL } : { file: sqliteFile() },
  webRoot: web && resolve(web),
  trustedProxy: settings.TRUST_PROXY,
  logErrors: true,
});
const address = await server.listen({
  host: settings.HOST || '127.0.0.1',
  port: Number(settings.PORT || 8080),
});
console.log(`Listening on ${address}`);

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
