// A released migration never changes: add another. Times are ISO strings, and flags are 0 or 1.
import { Migrator } from 'kysely';

const createTable = (db, name, { key, required, optional = {} }) => {
  let table = db.schema.createTable(name);
  for (const [column, type] of Object.entries(required)) {
    table = table.addColumn(column, type, (definition) => definition.notNull());
  }
  for (const [column, type] of Object.entries(optional)) table = table.addColumn(column, type);
  return table.addPrimaryKeyConstraint(`${name}Key`, key).execute();
};

const createIndex = (db, name, table, columns) => db.schema.createIndex(name).on(table).columns(columns);

const firstTables = async (db, { bytesType }) => {
  await createTable(db, 'accounts', {
    key: ['id'],
    required: { id: 'text', credentialHash: 'text' },
    optional: { familyId: 'text', memberId: 'text', lastSyncedAt: 'text' },
  });
  await createIndex(db, 'accountsByCredential', 'accounts', ['credentialHash']).unique().execute();
  await createIndex(db, 'accountsByFamily', 'accounts', ['familyId']).execute();

  await createTable(db, 'sessions', {
    key: ['tokenHash'],
    required: { tokenHash: 'text', accountId: 'text', createdAt: 'text' },
  });
  await createIndex(db, 'sessionsByAccount', 'sessions', ['accountId', 'createdAt']).execute();

  // `seq` and `tag` are those of the family's latest write. An erased family keeps only this row.
  await createTable(db, 'families', {
    key: ['id'],
    required: { id: 'text', ownerId: 'text', seq: 'integer', tag: 'text', erased: 'integer' },
  });
  await createTable(db, 'tags', { key: ['familyId', 'tag'], required: { familyId: 'text', tag: 'text' } });

  await createTable(db, 'invites', {
    key: ['familyId', 'codeHash'],
    required: { familyId: 'text', codeHash: 'text', memberId: 'text', invitedBy: 'text', expiresAt: 'text' },
  });

  // The latest version or the tombstone of every record, the family's own and its members' included.
  await createTable(db, 'records', {
    key: ['familyId', 'entity', 'id'],
    required: { familyId: 'text', entity: 'text', id: 'text', seq: 'integer', size: 'integer', body: 'text' },
    optional: { childId: 'text', remoteKey: 'text' },
  });
  await createIndex(db, 'recordsBySeq', 'records', ['familyId', 'seq']).unique().execute();
  await createIndex(db, 'recordsByPhotoKey', 'records', ['familyId', 'remoteKey']).unique().execute();

  await createTable(db, 'photos', {
    key: ['familyId', 'remoteKey'],
    required: { familyId: 'text', remoteKey: 'text', childId: 'text', bytes: bytesType },
  });
};

export const migrate = async (db, dialect) => {
  const migrations = { '001-first-tables': { up: (target) => firstTables(target, dialect) } };
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
};
