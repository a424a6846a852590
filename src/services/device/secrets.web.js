// A browser has no keychain. The keys get a database of their own, apart from what they seal.
import { createStore, del, get, set } from 'idb-keyval';

const keys = createStore('care-keys', 'keys');

export const secrets = {
  get: async (name) => (await get(name, keys)) ?? null,
  set: (name, text) => set(name, text, keys),
  remove: (name) => del(name, keys),
};
