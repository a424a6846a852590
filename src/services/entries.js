// Saving and deleting entries together with their photos. Each call is one write, and can be undone.
import { Refusal } from '../rules/Refusal.js';
import { photoFiles } from './device/photoFiles';
import { randomUUID } from './device/random';
import { keepPhoto, openPhoto, photoRecord } from './photos.js';
import { store } from './record.js';
import { deleteRecord, saveEntry, saveRecord, writeUndoably } from './store/changes.js';
import { pinNewEntries } from './store/plans.js';

const removePhotos = (ids) => Promise.all(ids.map((id) => photoFiles.remove(id).catch(() => {})));

/**
 * Stores `entries` in place of `before`, if given. An entry that keeps the id of `before` edits it;
 * otherwise `before` is deleted. `jpeg` is a new picture, of which each entry gets its own sealed copy.
 * `pinTo` is a goal or a Visit Pack that takes the new entry. Gives `{ result, undo }`.
 */
export const replaceEntry = async ({ before, entries = [], jpeg, pinTo }) => {
  const edited = entries.some(({ id }) => id && id === before?.id);
  const oldPhotoId = (jpeg || !edited) && before?.data.photoId;
  // The old picture leaves the disk with its entry, so Undo keeps it in memory.
  const oldJpeg = oldPhotoId && (await openPhoto(oldPhotoId).catch(() => null));
  if (oldPhotoId && entries.length && !jpeg && !oldJpeg) {
    throw new Refusal('This photo is not on this phone yet, so it cannot be moved.');
  }
  const picture = jpeg ?? oldJpeg;
  const photoIds = picture ? entries.map(() => randomUUID()) : [];

  const change = (view) => {
    if (before && !edited) deleteRecord(view, 'entry', before.id);
    if (oldPhotoId) deleteRecord(view, 'photo', oldPhotoId);
    const result = entries.map((entry, i) => {
      if (!picture) return saveEntry(view, entry);
      const saved = saveEntry(view, { ...entry, data: { ...entry.data, photoId: photoIds[i] } });
      saveRecord(view, 'photo', photoRecord(saved));
      return saved;
    });
    // Undo leaves the goal or the pack alone, since it may have changed again by then.
    if (pinTo) pinNewEntries({ ...view, journal: null }, pinTo, result);
    return result;
  };

  let written;
  try {
    for (const id of photoIds) await keepPhoto(id, picture);
    written = await writeUndoably(store, change);
  } catch (error) {
    await removePhotos(photoIds);
    throw error;
  }
  if (oldPhotoId) await removePhotos([oldPhotoId]);

  const undo = async () => {
    if (oldJpeg) await keepPhoto(oldPhotoId, oldJpeg);
    await written.undo();
    await removePhotos(photoIds);
  };
  return { result: written.result, undo };
};
