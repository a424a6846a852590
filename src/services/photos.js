// Photos are sealed before they are stored, and opened only in memory.
import { photoFiles } from './device/photoFiles';
import { secrets } from './device/secrets';
import { familySync } from './familySync.js';
import { store } from './record.js';
import { randomHex, seal, unseal } from './seal.js';
import { SECRETS } from './secretNames.js';
import { isShared } from './store/queries.js';

const KEY_NAME = SECRETS.photoKey;

/** Made on first use, in the store's turn, so that two tabs cannot each make one. */
const photoKey = async () =>
  (await secrets.get(KEY_NAME)) ??
  store.exclusively(async () => {
    if (!(await secrets.get(KEY_NAME))) await secrets.set(KEY_NAME, randomHex(32));
    return secrets.get(KEY_NAME);
  });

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
  photoFiles.write(photoId, await seal(await photoKey(), jpeg));

const opened = async (sealed) => (sealed ? unseal(await secrets.get(KEY_NAME), sealed) : null);

/** The JPEG's bytes, or null if this phone does not have them. */
export const openKeptPhoto = async (photoId) => opened(await photoFiles.read(photoId));

/** The same, but a photo that another member added is downloaded on first use. */
export const openPhoto = async (photoId) =>
  (await store.read(isShared)) ? opened(await familySync().sealedPhoto(photoId)) : openKeptPhoto(photoId);
