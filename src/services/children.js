import { discardPlainFiles } from './device/files';
import { photoFiles } from './device/photoFiles';
import { store } from './record.js';
import { saveChild, saveSettings } from './store/changes.js';
import { deleteChild } from './store/erase.js';
import { findRecord } from './store/shelves.js';

export const setArchived = (childId, archived) =>
  store.write((view) => saveChild(view, { ...findRecord(view, 'child', childId), archived }));

export const deleteChildForGood = async (childId) => {
  // A family whose last child is deleted keeps its tabs, and does not go back to onboarding.
  await store.write((view) => saveSettings(view, { onboarded: true }));
  await deleteChild(store, photoFiles, childId);
  discardPlainFiles();
};
