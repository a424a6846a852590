// A day's sums. The Snapshot, the Timeline and the stories all take their figures from here.
import { MINUTE, dayRange, inRange, oldestFirst, toMs } from './days.js';
import { nursingMinutes } from './timers.js';

/** One child's entries that started on that local date, oldest first. */
export const entriesOfDay = (entries, childId, date, timeZone) => {
  const range = dayRange(date, timeZone);
  return entries
    .filter((entry) => entry.childId === childId && !entry.deleted && inRange(entry.startAt, range))
    .sort(oldestFirst);
};

export const ofType = (entries, type) => entries.filter((entry) => entry.type === type);
export const volumeOf = (entries) => entries.reduce((sum, { data }) => sum + (data.amountMl ?? 0), 0);

/** Overlapping minutes count once. A running sleep counts up to `now`, or not at all without it. */
export const sleepMinutes = (entries, now) => {
  let total = 0;
  let covered = -Infinity;
  for (const { startAt, endAt } of ofType(entries, 'sleep').sort(oldestFirst)) {
    const end = toMs(endAt ?? now ?? startAt);
    total += Math.max(0, end - Math.max(toMs(startAt), covered));
    covered = Math.max(covered, end);
  }
  return Math.round(total / MINUTE);
};

export const dayTotals = (entries, now) => {
  const [bottles, nursings, diapers] = ['bottle', 'nursing', 'diaper'].map((type) => ofType(entries, type));
  return {
    bottles: bottles.length,
    bottleMl: volumeOf(bottles),
    nursings: nursings.length,
    nursingMinutes: nursings.reduce((sum, entry) => sum + nursingMinutes(entry, now), 0),
    foods: ofType(entries, 'food').length,
    sleepMinutes: sleepMinutes(entries, now),
    diapers: diapers.length,
    wet: diapers.filter(({ data }) => data.kind !== 'dirty').length,
    dirty: diapers.filter(({ data }) => data.kind !== 'wet').length,
  };
};

/** Sleeps that began on an earlier day and ended in this range. They show there, uncounted. */
export const wakingsIn = (entries, range) =>
  ofType(entries, 'sleep').filter(
    ({ startAt, endAt }) => endAt && toMs(startAt) < toMs(range.from) && inRange(endAt, range),
  );
