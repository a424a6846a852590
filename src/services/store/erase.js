// Erasing a child takes many small writes. The wish is stored first, so a cut-off erase is finished later.
import { visitPackId } from '../../rules/stamps.js';
import { deleteRecord } from './changes.js';
import { inBatches } from './createStore.js';
import { KEYS, calendarKey, measurementsKey, parseKey, shelfOf } from './layout.js';
import { damageReports } from './mend.js';
import { pruneQueue } from './queue.js';
import { dropRecord, findRecord, findStored } from './shelves.js';

const BATCH = 400;

const erasing = (view) => view.get(KEYS.erasing, []);

/** Hides the child at once. `finishErasing` then removes the rest. A child's own tombstone stays. */
export const markForErasing = (view, childId) => {
  if (findRecord(view, 'child', childId)) dropRecord(view, 'child', childId);
  if (!erasing(view).includes(childId)) view.set(KEYS.erasing, [...erasing(view), childId]);
};

/** Marks for erasing whatever an unfinished restore has written. */
export const abandonRestore = (view) => {
  const restoring = view.get(KEYS.restoring);
  if (!restoring) return;
  restoring.childIds.forEach((childId) => markForErasing(view, childId));
  view.set(KEYS.restoring, null);
};

const holdsOnly = (childId, key) =>
  key === calendarKey(childId) ||
  key === measurementsKey(childId) ||
  key.startsWith(`draft/${childId}/`) ||
  (key.startsWith('shelf/') && parseKey(key).owner === childId);

const locatesFor = (childId, view, key) => {
  const { shelf, tombstone } = view.get(key, {});
  return shelf ? holdsOnly(childId, shelf) : tombstone?.childId === childId;
};

const removeKeys = async (store, keys) => {
  for (const batch of inBatches(keys, BATCH)) {
    await store.write((view) => batch.forEach((key) => view.set(key, null)));
  }
};

const findLocators = async (store, keys, childId) => {
  const found = [];
  for (const batch of inBatches(
    keys.filter((key) => key.startsWith('id/')),
    BATCH,
  )) {
    found.push(...(await store.read((view) => batch.filter((key) => locatesFor(childId, view, key)))));
  }
  return found;
};

const erasePacks = (view, visitId) => {
  const packs = view.get(shelfOf('visitPack', { visitId }), []);
  for (const id of [visitPackId(visitId), ...packs.map((pack) => pack.id)]) dropRecord(view, 'visitPack', id);
};

const eraseSetAside = (view, childId) => {
  const reports = damageReports(view);
  const [own, others] = [true, false].map((is) =>
    reports.filter(({ key }) => holdsOnly(childId, key) === is),
  );
  own.forEach(({ copy }) => view.set(copy, null));
  if (own.length) view.set(KEYS.damage, others);
};

/** A refused change holds a copy of its record, so it goes when the record is erased. */
export const forgetErasedRefusals = (view) => {
  const stillHere = ({ entity, record }) =>
    (entity === 'child' ? findRecord : findStored)(view, entity, record.id);
  const refused = view.get(KEYS.refused, []).filter(stillHere);
  view.set(KEYS.refused, refused.length ? refused : null);
};

// Packs and photo files are found through their locators, so those go only afterwards.
const erase = async (store, photoFiles, childId) => {
  const keys = await store.allKeys();
  const locators = await findLocators(store, keys, childId);
  const idsOf = (entity) =>
    locators.map(parseKey).flatMap((key) => (key.entity === entity ? [key.owner] : []));
  for (const visitIds of inBatches(idsOf('visit'), BATCH / 2)) {
    await store.write((view) => visitIds.forEach((id) => erasePacks(view, id)));
  }
  for (const photoId of idsOf('photo')) await photoFiles.remove(photoId);
  await removeKeys(store, [...locators, ...keys.filter((key) => holdsOnly(childId, key))]);
  await pruneQueue(store);
  await store.write((view) => {
    eraseSetAside(view, childId);
    forgetErasedRefusals(view);
    const left = erasing(view).filter((id) => id !== childId);
    view.set(KEYS.erasing, left.length ? left : null);
  });
};

/** Finishes every erase that was begun. With none, it reads one key. */
export const finishErasing = async (store, photoFiles) => {
  for (const childId of await store.read(erasing)) await erase(store, photoFiles, childId);
};

/** Deletes a child for the whole family: only the child's tombstone stays, queued for the server. */
export const deleteChild = async (store, photoFiles, childId) => {
  await store.write((view) => {
    deleteRecord(view, 'child', childId);
    markForErasing(view, childId);
  });
  await finishErasing(store, photoFiles);
};
