import { shownValue } from './entryForm.js';
import { nameKey } from './wording.js';
import { lastSideOf, otherSide } from './timers.js';
import { TRACKER, isQuantity } from './trackers.js';

const MOST = 4;

/** Recent different values of a field, as the form shows them. `recent` is newest first. */
export const suggestionsFor = (field, recent, units) => {
  const found = new Map();
  for (const { data } of recent) {
    const text = shownValue(field, data[field.key], units);
    if (text && !found.has(nameKey(text))) found.set(nameKey(text), text);
    if (found.size === MOST) break;
  }
  return isQuantity(field) ? [...found.values()].sort((a, b) => a - b) : [...found.values()];
};

/** What a new entry starts with: the last contents of a bottle, and the side that was not used last. */
export const startingData = (type, [last]) => {
  if (type === 'nursing') return { side: last && lastSideOf(last) ? otherSide(lastSideOf(last)) : 'L' };
  const sticky = TRACKER[type].fields.filter((field) => field.sticky);
  return Object.fromEntries(sticky.map(({ key }) => [key, last?.data[key]]));
};
