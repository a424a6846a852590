import { useSyncExternalStore } from 'react';
import { syncStatus, watchSyncStatus } from '../services/familySync.js';
import { isShared } from '../services/store/queries.js';
import { useStored } from './useStored.js';

/** Whether sharing is on; undefined until known. */
export const useIsShared = () => useStored(isShared, []);

/** `{ state, server, waiting, refused }`, from sync/status.js. The state is 'off' until the engine starts. */
export const useSyncStatus = () => useSyncExternalStore(watchSyncStatus, syncStatus);
