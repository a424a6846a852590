import { randomUUID } from 'node:crypto';
import { USUAL_TYPES } from '../../src/rules/trackers.js';
import { saveRecord } from '../../src/services/store/changes.js';
import { createStore } from '../../src/services/store/createStore.js';
import { openRecord } from '../../src/services/store/openRecord.js';

/** The calls of AsyncStorage that the app uses, over a Map. Set `before` to watch or fail each call. */
export const memoryStorage = (initial = {}) => {
  const values = new Map(Object.entries(initial));
  const storage = { values, before: () => {} };
  const calls = {
    getMany: (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: (pairs) => Object.entries(pairs).forEach(([key, value]) => values.set(key, value)),
    removeMany: (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: () => [...values.keys()],
    clear: () => values.clear(),
  };
  for (const [name, call] of Object.entries(calls)) {
    storage[name] = async (argument) => {
      await storage.before(name, argument);
      return call(argument);
    };
  }
  return storage;
};

/** Opens the app's store, as a launch does. Open it again on the same storage for a restart. */
export const openStore = async (storage = memoryStorage(), options = {}) => {
  const store = createStore({ storage, newId: randomUUID, ...options });
  await openRecord(store);
  return store;
};

export const addChild = (store, child = {}) =>
  store.write((view) =>
    saveRecord(view, 'child', {
      name: 'Mia',
      birthDate: '2026-06-01',
      visibleTrackers: USUAL_TYPES,
      ...child,
    }),
  );

/** The record id of each item in the stored sync queue. */
export const queuedIds = ({ values }) =>
  [...values]
    .filter(([key]) => key.startsWith('queue/'))
    .flatMap(([, page]) => (JSON.parse(page) ?? []).map(({ recordId }) => recordId));
