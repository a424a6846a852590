// Photos are sealed before they are stored, and opened only in memory.
import { photoFiles } from './device/photoFiles';
import { secrets } from './device/secrets';
import { familySync } from './familySync.js';
import { photoKeyOf } from './photoKey.js';
import { store } from './record.js';
import { randomHex, seal, unseal } from './seal.js';
import { SECRETS } from './secretNames.js';
import { isShared } from './store/queries.js';

const KEY_NAME = SECRETS.photoKey;

export const photoRecord = ({ id, childId, authorId, startAt, data }) => ({
  id: data.photoId,
  childId,
  authorId,
  entryId: id,
  takenAt: startAt,
  localPath: `photos/${data.photoId}.sealed`,
  cipherKeyRef: KEY_NAME,
  remoteKey: data.photoId,
});

export const keepPhoto = async (photoId, jpeg) =>
  photoFiles.write(photoId, await seal(await photoKeyOf({ store, secrets, randomHex }), jpeg));

const opened = async (sealed) => (sealed ? unseal(await secrets.get(KEY_NAME), sealed) : null);

/** The JPEG's bytes, or null if this phone does not have them. */
export const openKeptPhoto = async (photoId) => opened(await photoFiles.read(photoId));

/** The same, but a photo that another member added is downloaded on first use. */
export const openPhoto = async (photoId) =>
  (await store.read(isShared)) ? opened(await familySync().sealedPhoto(photoId)) : openKeptPhoto(photoId);
