// Throwaway databases for the server: PostgreSQL when TEST_DATABASE_URL is set, or else SQLite files.
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const POSTGRES = process.env.TEST_DATABASE_URL;

const scratch = mkdtempSync(join(tmpdir(), 'family-server-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

export const scratchFolder = () => mkdtempSync(join(scratch, 'folder-'));

/** An empty database, or a copy of one that no server has open. */
export const newDatabase = async (original) => {
  if (!POSTGRES) {
    const folder = scratchFolder();
    const file = join(folder, 'family.sqlite');
    if (original) copyFileSync(original.file, file);
    return { folder, file };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(POSTGRES);
  await client.connect();
  await client.query(`create database ${name} template ${original?.name ?? 'template0'}`);
  await client.end();
  return { name, url: Object.assign(new URL(POSTGRES), { pathname: name }).href };
};
