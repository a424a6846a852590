import { localDate } from '../rules/days.js';
import { discardPlainFiles } from './device/files';
import { loadFonts } from './device/fonts';
import { keepOffline } from './device/offline';
import { photoFiles } from './device/photoFiles';
import { syncOnceShared } from './familySync.js';
import { store } from './record.js';
import { familyToday } from './store/care.js';
import { abandonRestore, finishErasing } from './store/erase.js';
import { KEYS, listShelf } from './store/layout.js';
import { mendStore } from './store/mend.js';
import { openRecord } from './store/openRecord.js';
import { warmUp } from './warmUp.js';
import { eraseLeftovers } from './wipe.js';

const AFTER_FIRST_SCREEN = 500;

// A repair that fails, as on a full disk, is tried again at the next launch.
const mend = () => mendStore(store).catch(() => {});

const housekeeping = (childId) => {
  warmUp(childId);
  keepOffline();
  syncOnceShared();
  finishErasing(store, photoFiles).catch(() => {});
  discardPlainFiles();
};

/** Does all that must happen before the first screen, and gives the child who was last chosen. */
export const launch = async () => {
  const fonts = loadFonts().catch(() => {});
  // One read fetches all that the steps below and the first screen begin with.
  const [{ childId }, restoring] = await store.read((view) => [
    view.get(KEYS.chosen, {}),
    view.get(KEYS.restoring),
    [
      KEYS.format,
      KEYS.self,
      KEYS.settings,
      KEYS.damage,
      KEYS.link,
      listShelf('member'),
      listShelf('child'),
    ].map((key) => view.get(key)),
  ]);
  await eraseLeftovers();
  await openRecord(store);
  if (restoring) await store.write(abandonRestore).catch(() => {});
  await mend();
  // With today's entries in memory, Today is drawn whole in the first frame.
  await store.read((view) => familyToday(view, localDate(view.now)));
  await fonts;
  setTimeout(housekeeping, AFTER_FIRST_SCREEN, childId);
  return childId;
};

/** Repairs the store when damage is found later on. Gives a function that stops watching. */
export const watchForDamage = () => store.subscribe((keys) => keys?.has(KEYS.damage) && mend());
