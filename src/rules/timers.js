// Sleep and nursing timers are ordinary entries, so they survive a restart and reach other phones.
// A sleep runs while it has no end. A nursing runs while it has `sideSince`, on its `lastSide`.
import { HOUR, minutesBetween, toIso, toMs } from './days.js';

const ASK_AFTER = 16 * HOUR;
const MINUTES_KEY = { L: 'minutesLeft', R: 'minutesRight' };

export const SIDE_WORD = { L: 'left', R: 'right' };
export const otherSide = (side) => (side === 'L' ? 'R' : 'L');

export const isRunning = ({ type, endAt, data }) =>
  !endAt && (type === 'sleep' || (type === 'nursing' && Boolean(data?.sideSince)));

/** A timer this old was probably forgotten, so its end is asked for and not assumed. */
export const wasForgotten = (entry, now) => toMs(now) - toMs(entry.startAt) > ASK_AFTER;

/** Now, or just after the start where that lies ahead of this phone's clock. */
const endingAt = (entry, now) => toIso(Math.max(toMs(now), toMs(entry.startAt) + 1000));

export const endSleep = (entry, now) => ({ ...entry, endAt: endingAt(entry, now) });

/** Minutes on each side, the running side counted up to now. */
export const sideMinutes = (entry, now) => {
  const { data } = entry;
  const minutes = { minutesLeft: data.minutesLeft ?? 0, minutesRight: data.minutesRight ?? 0 };
  if (isRunning(entry) && now) minutes[MINUTES_KEY[data.lastSide]] += minutesBetween(data.sideSince, now);
  return minutes;
};

export const nursingMinutes = (entry, now) => {
  const { minutesLeft, minutesRight } = sideMinutes(entry, now);
  const timed = Math.round(minutesLeft) + Math.round(minutesRight);
  return timed || (entry.endAt ? Math.round(minutesBetween(entry.startAt, entry.endAt)) : 0);
};

export const lastSideOf = ({ data }) => data.lastSide ?? (data.side === 'both' ? null : data.side);

export const nursingStart = (side, now) => ({
  type: 'nursing',
  startAt: toIso(now),
  data: { side, minutesLeft: 0, minutesRight: 0, lastSide: side, sideSince: toIso(now) },
});

export const switchSide = (entry, now) => ({
  ...entry,
  data: {
    ...entry.data,
    ...sideMinutes(entry, now),
    side: 'both',
    lastSide: otherSide(entry.data.lastSide),
    sideSince: toIso(now),
  },
});

export const stopNursing = (entry, now) => ({
  ...entry,
  endAt: endingAt(entry, now),
  data: { ...entry.data, ...sideMinutes(entry, now), sideSince: null },
});
