// Finding and placing a record by its id alone. No rules are applied here: see changes.js.
import { markShelf } from './calendar.js';
import { locatorKey, shelfOf } from './layout.js';

/** The record, its tombstone, or null. */
export const findStored = (view, entity, id) => {
  const { shelf, tombstone = null } = view.get(locatorKey(entity, id), {});
  return shelf ? (view.get(shelf, []).find((record) => record.id === id) ?? null) : tombstone;
};

export const findRecord = (view, entity, id) => {
  const record = findStored(view, entity, id);
  return record?.deleted ? null : record;
};

const reshelve = (view, shelf, id, record) => {
  const before = view.get(shelf, []);
  const after = [...before];
  const place = before.findIndex((other) => other.id === id);
  after.splice(place < 0 ? after.length : place, 1, ...(record ? [record] : []));
  view.set(shelf, after.length ? after : null);
  markShelf(view, shelf, before, after);
};

/** Takes a record off the phone and leaves no tombstone. */
export const dropRecord = (view, entity, id) => {
  const { shelf } = view.get(locatorKey(entity, id), {});
  if (shelf) reshelve(view, shelf, id, null);
  view.set(locatorKey(entity, id), null);
};

/** Stores a record or a tombstone as it is, in place of any earlier version. */
export const placeRecord = (view, entity, record) => {
  const key = locatorKey(entity, record.id);
  const from = view.get(key, {}).shelf;
  const shelf = record.deleted ? null : shelfOf(entity, record);
  if (from && from !== shelf) reshelve(view, from, record.id, null);
  if (!shelf) return view.set(key, { tombstone: record });
  reshelve(view, shelf, record.id, record);
  // Every entry is reached through its child, so a child is kept twice: see mend.js.
  return view.set(key, entity === 'child' ? { shelf, spare: record } : { shelf });
};
