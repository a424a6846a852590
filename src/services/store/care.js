// What Today shows of a child, and the one-tap changes that it makes.
import { dayRange, inRange, shiftDate } from '../../rules/days.js';
import { Refusal } from '../../rules/Refusal.js';
import { endSleep } from '../../rules/timers.js';
import { ofType, wakingsIn } from '../../rules/totals.js';
import { saveEntry } from './changes.js';
import {
  dosesWithNext,
  entriesBetween,
  entriesTagged,
  latestEntry,
  milkStock,
  visibleChildren,
} from './queries.js';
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

/** The day so far, with the running timers, latest entries and next doses of the child's visible trackers. */
export const careToday = (view, { id, visibleTrackers }, today, timeZone) => ({
  ...dayOfCare(view, id, today, timeZone),
  running: entriesTagged(view, id, 'running').filter(({ type }) => visibleTrackers.includes(type)),
  latest: Object.fromEntries(visibleTrackers.map((type) => [type, latestEntry(view, id, type)])),
  doses: visibleTrackers.includes('medication') ? dosesWithNext(view, id) : [],
});

/** All that Today shows: each child's day by id, and the one stock of milk. */
export const familyToday = (view, today, timeZone) => {
  const everyChild = visibleChildren(view);
  const children = everyChild.filter(({ archived }) => !archived);
  const keepsMilk = children.some(({ visibleTrackers }) => visibleTrackers.includes('milkStorage'));
  return {
    byChild: new Map(children.map((child) => [child.id, careToday(view, child, today, timeZone)])),
    stock: keepsMilk
      ? milkStock(
          view,
          everyChild.map(({ id }) => id),
        )
      : [],
  };
};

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
