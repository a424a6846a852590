// Sealed bytes travel apart from records, so a slow upload never holds back a bottle.
import { mayEdit } from '../../rules/roles.js';
import { KEYS } from '../store/layout.js';
import { currentMember } from '../store/queries.js';
import { findRecord } from '../store/shelves.js';
import { reviseLink } from './link.js';
import { keepRefused } from './refused.js';

export const waitingUploads = (view) => view.get(KEYS.uploads, []);

const without = (view, photoId) => waitingUploads(view).filter((id) => id !== photoId);

export const queueUpload = (view, photoId) => view.set(KEYS.uploads, [...without(view, photoId), photoId]);

const nextUpload = (view) => {
  const [photoId] = waitingUploads(view);
  const photo = photoId && findRecord(view, 'photo', photoId);
  return { photoId, photo: photo?.remoteKey && mayEdit(currentMember(view), photo) ? photo : null };
};

/** Uploads one photo. Gives false if none was waiting. */
export const uploadPhoto = async ({ api, store, photoFiles }) => {
  const { photoId, photo } = await store.read(nextUpload);
  if (!photoId) return false;
  const finish = (note) =>
    store.write((view) => {
      view.set(KEYS.uploads, without(view, photoId));
      note?.(view);
    });
  try {
    const bytes = photo && (await photoFiles.read(photoId));
    const reply = bytes?.length && (await api.putPhoto(photo.remoteKey, bytes));
    await finish((view) => reply && reviseLink(view, { receipt: reply.receipt }));
  } catch (failure) {
    if (failure.status === 413) {
      await finish((view) => keepRefused(view, 'photo', photo, 'This photo is too large to share.'));
      return true;
    }
    // It goes to the back, so that one bad photo cannot hold up the rest.
    await store.write((view) => queueUpload(view, photoId));
    throw failure;
  }
  return true;
};

/** Fetches and keeps a photo's sealed bytes. Gives null if its author has not uploaded them yet. */
export const downloadPhoto = async ({ api, store, photoFiles }, photoId) => {
  const find = (view) => findRecord(view, 'photo', photoId);
  const photo = await store.read(find);
  if (!photo?.remoteKey) return null;
  const bytes = await api.getPhoto(photo.remoteKey).catch((failure) => {
    if (failure.status !== 404) throw failure;
  });
  if (!bytes) return null;
  await photoFiles.write(photoId, bytes);
  if (await store.read(find).catch(() => null)) return bytes;
  // The record was erased while the bytes were on their way.
  await photoFiles.remove(photoId);
  return null;
};
