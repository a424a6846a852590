import { clear, createStore, del, get, set } from 'idb-keyval';

const files = createStore('care-photos', 'photos');

export const photoFiles = {
  read: async (photoId) => (await get(photoId, files)) ?? null,
  write: (photoId, sealed) => set(photoId, sealed, files),
  remove: (photoId) => del(photoId, files),
  clear: () => clear(files),
};
