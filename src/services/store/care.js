// What Today shows of a child, and the one-tap changes that it makes.
import { dayRange, inRange, shiftDate } from '../../rules/days.js';
import { Refusal } from '../../rules/Refusal.js';
import { endSleep } from '../../rules/timers.js';
import { ofType, wakingsIn } from '../../rules/totals.js';
import { saveEntry } from './changes.js';
import { dosesWithNext, entriesBetween, entriesTagged, latestEntry } from './queries.js';
import { findRecord } from './shelves.js';

/** A local day's entries, newest first, and the sleeps from the day before that ended in it. */
export const dayOfCare = (view, childId, date, timeZone) => {
  const range = dayRange(date, timeZone);
  const twoDays = entriesBetween(view, childId, dayRange(shiftDate(date, -1), timeZone, date));
  return {
    entries: twoDays.filter(({ startAt }) => inRange(startAt, range)),
    wakings: wakingsIn(twoDays, range),
  };
};

/** Running timers, and the latest entry of each of these types that the child's trackers show. */
export const careStatus = (view, child, types) => ({
  running: entriesTagged(view, child.id, 'running').filter(({ type }) =>
    child.visibleTrackers.includes(type),
  ),
  latest: Object.fromEntries(
    types
      .filter((type) => child.visibleTrackers.includes(type))
      .map((type) => [type, latestEntry(view, child.id, type)]),
  ),
});

export const careToday = (view, child, today, timeZone) => ({
  ...dayOfCare(view, child.id, today, timeZone),
  ...careStatus(view, child, child.visibleTrackers),
  doses: child.visibleTrackers.includes('medication') ? dosesWithNext(view, child.id) : [],
});

/** Changes an entry as it is stored now, which another phone or tab may just have altered. */
export const amendEntry = (view, id, amend) => {
  const entry = findRecord(view, 'entry', id);
  if (!entry) throw new Refusal('That entry has been deleted.');
  return saveEntry(view, amend(entry, view.now));
};

export const endSleeps = (view, childId) => {
  const sleeps = ofType(entriesTagged(view, childId, 'running'), 'sleep');
  if (!sleeps.length) throw new Refusal('That sleep has already ended.');
  return sleeps.map((sleep) => saveEntry(view, endSleep(sleep, view.now)));
};

/** Starting a timer that is already running, as from a second tab, makes no second one. */
export const startTimer = (view, entry) => {
  if (ofType(entriesTagged(view, entry.childId, 'running'), entry.type).length) {
    throw new Refusal('That timer is already running.');
  }
  return saveEntry(view, entry);
};

export const amendData = (view, id, changes) =>
  amendEntry(view, id, (entry) => ({ ...entry, data: { ...entry.data, ...changes } }));
