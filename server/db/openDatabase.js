import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import { migrate } from './migrations.js';

const sqlite = (file) => {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A change is on disk before it is acknowledged, and what is erased is overwritten.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  return new SqliteDialect({ database });
};

const postgres = async (connectionString) => {
  const { default: pg } = await import('pg');
  const pool = new pg.Pool({ connectionString });
  // The pool replaces a connection that breaks. Without listeners, the break would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
};

/** Opens PostgreSQL at `url` or else the SQLite `file`, and brings its tables up to date. */
export const openDatabase = async ({ url, file }) => {
  const dialect = url ? await postgres(url) : sqlite(file);
  const db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
  await migrate(db, { bytesType: url ? 'bytea' : 'blob' });
  return db;
};
