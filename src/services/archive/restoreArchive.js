// A restore takes many writes, and the children come in the last. Until then nothing shows, and the
// store names the children, so that whatever an interrupted restore left can be erased.
import { Refusal } from '../../rules/Refusal.js';
import { saveSettings } from '../store/changes.js';
import { inBatches } from '../store/createStore.js';
import { abandonRestore, finishErasing } from '../store/erase.js';
import { KEYS } from '../store/layout.js';
import { currentMember, isShared, listRecords, selfOf } from '../store/queries.js';
import { enqueue } from '../store/queue.js';
import { dropRecord, findRecord, findStored, placeRecord } from '../store/shelves.js';
import { checkArchive, openArchive } from './openArchive.js';

const WRITE_RECORDS = 200;

const requireRoom = (view) => {
  if (isShared(view) || listRecords(view, 'child').length) {
    throw new Refusal('This phone already holds a record. Use “Delete all data” before restoring.');
  }
};

const begin = (view, children) => {
  requireRoom(view);
  const id = view.newId();
  view.set(KEYS.restoring, { id, childIds: children.map((child) => child.id) });
  // If sharing is turned on later, the children must reach the server first.
  children.forEach((child) => enqueue(view, 'child', child.id, 'upsert'));
  return id;
};

// A record that changed during the export is in it twice.
const placeLatest = (view, entity, record) => {
  if (findStored(view, entity, record.id)?.updatedAt >= record.updatedAt) return;
  placeRecord(view, entity, record);
  enqueue(view, entity, record.id, 'upsert');
};

/**
 * The record joins this phone's own family, unshared, with its holder as the one parent. If the export
 * had a single member, that is who they are. Otherwise its members stay only to name their entries.
 */
const placePeople = (view, { member: members, child: children }) => {
  const [self, { familyId }] = [currentMember(view), selfOf(view)];
  if (members.length === 1) {
    const [{ id, displayName }] = members;
    dropRecord(view, 'member', self.id);
    placeRecord(view, 'member', { ...self, id, userId: id, displayName });
    placeRecord(view, 'family', { ...findRecord(view, 'family', familyId), ownerId: id });
    view.set(KEYS.self, { familyId, memberId: id });
  } else {
    for (const member of members.filter(({ id }) => id !== self.id)) {
      placeRecord(view, 'member', { ...member, familyId, userId: null, status: 'removed' });
    }
  }
  children.forEach((child) => placeRecord(view, 'child', { ...child, familyId }));
};

/**
 * Restores an export onto a phone with no record, and gives its manifest. `keepPhoto(id, jpeg)` seals and
 * stores a photo. `onProgress(fraction)` is awaited, and stops the restore by throwing.
 */
export const restoreArchive = async ({ store, fflate, source, photoFiles, keepPhoto, onProgress }) => {
  const cleanUp = () => store.write(abandonRestore).then(() => finishErasing(store, photoFiles));
  await store.read(requireRoom);
  const archive = await openArchive(fflate, source);
  const { manifest } = archive;
  const total = 2 * (manifest.records.length + manifest.photos.length);
  let done = 0;
  const step = () => onProgress?.((done += 1) / total);

  const lists = await checkArchive(archive, step);
  if (!lists.child.length)
    throw new Refusal('This export has no child in it, so there is nothing to restore.');
  await cleanUp();
  const id = await store.write((view) => begin(view, lists.child));
  const write = (change) =>
    store.write((view) => {
      if (view.get(KEYS.restoring)?.id !== id) throw new Refusal('The restore was interrupted. Try again.');
      change(view);
    });
  try {
    for (const part of manifest.records) {
      const records = lists[part.entity] ? [] : await archive.records(part);
      for (const batch of inBatches(records, WRITE_RECORDS)) {
        await write((view) => batch.forEach((record) => placeLatest(view, part.entity, record)));
      }
      await step();
    }
    for (const photoId of manifest.photos) {
      await keepPhoto(photoId, await archive.photo(photoId));
      await step();
    }
    await write((view) => {
      requireRoom(view);
      placePeople(view, lists);
      if (manifest.units) saveSettings(view, { units: manifest.units });
      view.set(KEYS.restoring, null);
    });
  } catch (error) {
    // If this fails too, the next launch does it.
    await cleanUp().catch(() => {});
    throw error;
  }
  return manifest;
};
