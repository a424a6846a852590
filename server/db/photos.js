const withKey = (query, familyId, remoteKey) =>
  query.where('familyId', '=', familyId).where('remoteKey', '=', remoteKey);

export const findPhotoBytes = async (db, familyId, remoteKey) =>
  (await withKey(db.selectFrom('photos').select('bytes'), familyId, remoteKey).executeTakeFirst())?.bytes;

export const erasePhotoBytes = (db, familyId, remoteKey) =>
  withKey(db.deleteFrom('photos'), familyId, remoteKey).execute();

export const savePhotoBytes = async (db, familyId, { remoteKey, childId }, bytes) => {
  await erasePhotoBytes(db, familyId, remoteKey);
  await db.insertInto('photos').values({ familyId, remoteKey, childId, bytes }).execute();
};
