// Export and restore on this device. The format is in archive/.
import { Refusal } from '../rules/Refusal.js';
import { restoreArchive } from './archive/restoreArchive.js';
import { writeArchive } from './archive/writeArchive.js';
import { createOutgoingFile, openIncomingFile } from './device/bigFiles';
import { pickDocument } from './device/documents.js';
import { discardFile } from './device/files';
import { photoFiles } from './device/photoFiles';
import { keepPhoto, openKeptPhoto, openPhoto } from './photos.js';
import { store } from './record.js';

const ZIP = 'application/zip';
// Mail and storage apps give a zip any of these types.
const ZIP_TYPES = [ZIP, 'application/x-zip-compressed', 'application/octet-stream'];

/** Once the family server has failed to answer, the other photos are not kept waiting for it. */
const photoOpener = () => {
  let open = openPhoto;
  return (photoId) =>
    open(photoId).catch((error) => {
      if (error instanceof Refusal) open = openKeptPhoto;
      return null;
    });
};

/** Makes the zip and hands it to the share sheet, or downloads it. Gives its manifest. */
export const exportRecord = async (today, onProgress) => {
  const fflate = await import('fflate');
  const file = createOutgoingFile(`child-care-${today}.zip`, ZIP);
  const manifest = await writeArchive({
    store,
    fflate,
    openPhoto: photoOpener(),
    write: file.write,
    onProgress,
  }).catch((error) => {
    file.discard();
    throw error;
  });
  await file.handOver();
  return manifest;
};

/** Gives `{ uri }`, or null if no file was chosen. */
export const pickExport = () => pickDocument(ZIP_TYPES);

export const restoreRecord = async ({ uri }, onProgress) => {
  let source;
  try {
    source = await openIncomingFile(uri);
    const fflate = await import('fflate');
    return await restoreArchive({ store, fflate, source, photoFiles, keepPhoto, onProgress });
  } finally {
    source?.close();
    discardFile(uri);
  }
};
