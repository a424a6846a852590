// Erasing everything that this phone holds. The record goes first, in one step. If the rest is cut off,
// the next launch finds an empty store and finishes it.
import { discardPlainFiles } from './device/files';
import { photoFiles } from './device/photoFiles';
import { secrets } from './device/secrets';
import { store } from './record.js';
import { SECRETS } from './secretNames.js';
import { KEYS } from './store/layout.js';
import { openRecord } from './store/openRecord.js';

const watchers = new Set();

const eraseBesideRecord = async () => {
  await Promise.all([...Object.values(SECRETS).map(secrets.remove), photoFiles.clear()]);
  discardPlainFiles();
};

/** Keys outlive a reinstall on iOS, and must not pass into the new record. */
export const eraseLeftovers = async () => {
  // A record that has only lost its format mark still needs its keys.
  const isNew = !(await store.read((view) => view.get(KEYS.format))) && !(await store.allKeys()).length;
  if (isNew) await eraseBesideRecord();
};

/** `watcher` gets true as a wipe begins and false when it is over. Gives a function that stops watching. */
export const watchWipes = (watcher) => {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
};

/** Erases records, photos, cached files and every key, and leaves a new family with no child. */
export const wipe = async () => {
  watchers.forEach((watcher) => watcher(true));
  try {
    await store.clear();
    await eraseBesideRecord();
    await openRecord(store);
  } finally {
    watchers.forEach((watcher) => watcher(false));
  }
};
