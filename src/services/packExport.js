import { localDate } from '../rules/days.js';
import { packHtml } from '../rules/pack/html.js';
import { Refusal } from '../rules/Refusal.js';
import { jpegUri } from './device/files';
import { exportPdf } from './device/print';
import { openPhoto } from './photos.js';
import { store } from './record.js';
import { openPack } from './store/plans.js';

/** A photo that is not on this phone is listed by its caption alone. */
const photosOf = async (entries) => {
  const photos = {};
  for (const { data } of entries) {
    const jpeg = data.photoId && (await openPhoto(data.photoId).catch(() => null));
    if (jpeg) photos[data.photoId] = await jpegUri(jpeg);
  }
  return photos;
};

export const exportPack = async (child, visit, prefs) => {
  try {
    const { questions, entries } = await store.read((view) => openPack(view, visit.id));
    const photos = await photosOf(entries);
    const html = packHtml({ child, visit, questions, entries, photos, prefs, now: Date.now() });
    await exportPdf(html, `visit-pack-${localDate(visit.at, prefs.timeZone)}.pdf`);
  } catch {
    throw new Refusal('The PDF could not be made. Check that the device has free space, then try again.');
  }
};
