const recordsOf = (db, familyId) =>
  db.selectFrom('records').select(['body', 'childId']).where('familyId', '=', familyId);

const parsed = (row) => (row ? { record: JSON.parse(row.body), childId: row.childId } : null);

/** Gives `{ record, childId }` or null. The record may be a tombstone. */
export const findRow = async (db, familyId, entity, id) =>
  parsed(await recordsOf(db, familyId).where('entity', '=', entity).where('id', '=', id).executeTakeFirst());

export const findPhotoRow = async (db, familyId, remoteKey) =>
  parsed(await recordsOf(db, familyId).where('remoteKey', '=', remoteKey).executeTakeFirst());

export const listMembers = async (db, familyId) =>
  (await recordsOf(db, familyId).where('entity', '=', 'member').execute()).map((row) => parsed(row).record);

export const saveRow = (db, { familyId, entity, record, childId = null, seq }) => {
  const body = JSON.stringify(record);
  const remoteKey = (entity === 'photo' && record.remoteKey) || null;
  const replace = ({ ref }) =>
    Object.fromEntries(['seq', 'size', 'body', 'childId', 'remoteKey'].map((c) => [c, ref(`excluded.${c}`)]));
  return db
    .insertInto('records')
    .values({ familyId, entity, id: record.id, seq, size: body.length, body, childId, remoteKey })
    .onConflict((conflict) => conflict.columns(['familyId', 'entity', 'id']).doUpdateSet(replace))
    .execute();
};

export const eraseChildRows = async (db, familyId, childId) => {
  for (const table of ['records', 'photos']) {
    await db.deleteFrom(table).where('familyId', '=', familyId).where('childId', '=', childId).execute();
  }
};
