// The sync engine on this device. None of its code runs until sharing is on, or is being turned on.
import { AppState } from 'react-native';
import { onReconnect } from './device/network';
import { photoFiles } from './device/photoFiles';
import { secrets } from './device/secrets';
import { store } from './record.js';
import { randomHex } from './seal.js';
import { KEYS } from './store/layout.js';
import { isShared } from './store/queries.js';
import { createSync } from './sync/createSync.js';
import { wipe } from './wipe.js';

const NOT_STARTED = { state: 'off', server: null, waiting: 0, refused: 0 };
const listeners = new Set();
let sync;

/** The engine, which starts on first use. */
export const familySync = () => {
  if (sync) return sync;
  sync = createSync({ store, secrets, photoFiles, randomHex, wipe });
  sync.subscribe(() => [...listeners].forEach((listener) => listener()));
  sync.start();
  AppState.addEventListener('change', (state) => state !== 'inactive' && sync.setInFront(state === 'active'));
  onReconnect(sync.syncNow);
  return sync;
};

export const syncStatus = () => sync?.getStatus() ?? NOT_STARTED;

export const watchSyncStatus = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const startIfShared = () =>
  store
    .read(isShared)
    .then((shared) => shared && familySync())
    .catch(() => {});

// Another browser tab may turn sharing on.
const onStoreChange = (keys) => !sync && (!keys || keys.has(KEYS.link)) && startIfShared();

export const syncOnceShared = () => {
  store.subscribe(onStoreChange);
  startIfShared();
};
