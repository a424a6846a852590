// Fetches what the next tap will probably want, while the parent is still looking at Today.
import { store } from './record.js';
import { saveEntry } from './store/changes.js';
import { measurementsOf } from './store/measurements.js';
import { recentEntries, visibleChildren } from './store/queries.js';

const forChild = (view, { id, visibleTrackers }) => {
  // A read stores nothing, so this only loads the rules and the keys that a save needs.
  saveEntry(view, { childId: id, type: 'sleep', startAt: view.now });
  visibleTrackers.forEach((type) => recentEntries(view, id, type));
  measurementsOf(view, id);
};

export const warmUp = (childId) =>
  store
    .read((view) => {
      const children = visibleChildren(view);
      const child = children.find(({ id }) => id === childId) ?? children[0];
      if (child) forChild(view, child);
    })
    .catch(() => {});
