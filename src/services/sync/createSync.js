// Sync and sharing, as the app sees them. Actions throw a Refusal whose message can be shown as it is.
import { KEYS } from '../store/layout.js';
import { syncOnce } from './engine.js';
import { joinFamily, restoreAccount, turnOnSharing } from './joining.js';
import { connect, linkOf } from './link.js';
import { downloadPhoto } from './photos.js';
import { createSchedule } from './schedule.js';
import * as sharing from './sharing.js';
import { stateOf, storedStatus } from './status.js';

const RESULTS = { synced: 'done', off: 'off', removed: 'off' };
const STATUS_KEYS = [KEYS.link, KEYS.queue, KEYS.uploads, KEYS.refused];

/** A change made on the phone writes a record and its queue item together. */
const isNewChange = (keys) =>
  ['id/', 'queue/'].every((area) => [...keys].some((key) => key.startsWith(area)));

/** `phone` is `{ store, secrets, photoFiles, randomHex, wipe }`. */
export const createSync = (phone) => {
  const { store, photoFiles } = phone;
  const listeners = new Set();
  let status = { state: 'off', server: null, waiting: 0, refused: 0 };
  let outcome;

  const refresh = async () => {
    const stored = await store.read(storedStatus).catch(() => status);
    const next = { ...stored, state: stateOf(stored, outcome) };
    if (Object.keys(next).every((key) => next[key] === status[key])) return;
    status = next;
    [...listeners].forEach((listener) => listener(status));
  };

  const schedule = createSchedule(async () => {
    const latest = await syncOnce(phone);
    if (latest !== 'off' || outcome !== 'removed') outcome = latest;
    await refresh();
    return RESULTS[latest] ?? 'failed';
  });

  const onStoreChange = (keys) => {
    if (keys && !status.server && !keys.has(KEYS.link)) return;
    if (!keys || STATUS_KEYS.some((key) => keys.has(key))) refresh();
    if (keys && isNewChange(keys)) schedule.soon();
  };

  /** A sync follows even a failed action, since the failure may be an expired sign-in or a removal. */
  const thenSync =
    (action) =>
    async (...input) => {
      try {
        return await action(phone, ...input);
      } finally {
        await refresh();
        schedule.soon();
      }
    };

  return {
    /** `{ state, server, waiting, refused }`: the same object until something in it changes. */
    getStatus: () => status,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Starts syncing in the background, and gives the function that stops it. */
    start: () => {
      const unsubscribe = store.subscribe(onStoreChange);
      refresh();
      schedule.start();
      return () => {
        unsubscribe();
        schedule.stop();
      };
    },
    setInFront: schedule.setInFront,
    syncNow: () => schedule.now().then(() => status),

    turnOn: thenSync(turnOnSharing),
    join: thenSync(joinFamily),
    restore: thenSync(restoreAccount),
    signInAgain: thenSync(sharing.signInAgain),
    invite: thenSync(sharing.inviteMember),
    changeAccess: thenSync(sharing.changeAccess),
    removeMember: thenSync(sharing.removeMember),
    leave: thenSync(sharing.leaveFamily),
    eraseFamily: thenSync(sharing.eraseFamily),
    lastSynced: () => sharing.lastSynced(phone),
    recoveryCode: () => sharing.recoveryCode(phone),

    /** A photo's sealed bytes, downloaded on first use; null while they are not to be had. */
    sealedPhoto: async (photoId) => {
      const kept = await photoFiles.read(photoId);
      return kept ?? ((await store.read(linkOf)) && downloadPhoto(await connect(phone), photoId));
    },
  };
};
