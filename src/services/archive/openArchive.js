import * as v from 'valibot';
import { checkRecord } from '../../rules/records.js';
import { Refusal } from '../../rules/Refusal.js';
import { APP, ARCHIVE_VERSION, MANIFEST, manifestShape, photoFile } from './format.js';
import { zipReader } from './zip.js';

const DAMAGED = 'This file is damaged, or is not an export from this app. Nothing was changed.';
const NEWER = 'This export was made by a newer version of the app. Update the app to restore it.';

const orDamaged = (reading) =>
  reading.catch(() => {
    throw new Refusal(DAMAGED);
  });

/** Gives `{ manifest, records(part), photo(id), file(name) }`. Each read is checked, and throws a Refusal. */
export const openArchive = async (fflate, source) => {
  const read = await orDamaged(zipReader(fflate, source));
  const readJson = async (name) => JSON.parse(fflate.strFromU8(await read(name)));
  const claimed = await orDamaged(readJson(MANIFEST));
  if (claimed?.app !== APP) throw new Refusal(DAMAGED);
  if (claimed.version > ARCHIVE_VERSION) throw new Refusal(NEWER);
  if (claimed.version !== ARCHIVE_VERSION || !v.is(manifestShape, claimed)) throw new Refusal(DAMAGED);
  return {
    manifest: claimed,
    records: ({ entity, file }) =>
      orDamaged(readJson(file).then((records) => records.map((record) => checkRecord(entity, record)))),
    photo: (photoId) => orDamaged(read(photoFile(photoId))),
    file: (name) => orDamaged(read(name)),
  };
};

/** Reads everything once and keeps only `{ family, member, child }`, each a list. Calls `step` for each file. */
export const checkArchive = async ({ manifest, records, photo, file }, step) => {
  const lists = { family: [], member: [], child: [] };
  const [owners, photoIds] = [new Set(), new Set()];
  for (const part of manifest.records) {
    for (const record of await records(part)) {
      if (record.deleted) throw new Refusal(DAMAGED);
      if (lists[part.entity]) lists[part.entity].push(record);
      else if (part.entity !== 'visitPack') owners.add(record.childId);
      if (part.entity === 'photo') photoIds.add(record.id);
    }
    await step();
  }
  const isWhole =
    [...owners].every((childId) => lists.child.some(({ id }) => id === childId)) &&
    manifest.photos.every((id) => photoIds.has(id));
  if (!isWhole) throw new Refusal(DAMAGED);
  for (const name of manifest.damaged) await file(name);
  for (const photoId of manifest.photos) {
    await photo(photoId);
    await step();
  }
  return lists;
};
