// Turns the text of a daycare report into candidate entries for the review screen.
import { MINUTE, instantOf, oldestFirst, shiftDate, toIso, toMs } from '../days.js';
import { eventsOf } from './events.js';
import { cleanLines } from './lines.js';
import { minutesIn, minutesOfSpan } from './times.js';
import { dataOf } from './values.js';

const MINUTES_A_DAY = 24 * 60;
const WAKES = /\b(woken?|awoke|awake|wake|up|end(ed)?|finish(ed)?|stop(ped)?)\b/i;
const FALLS_ASLEEP = /\b(asleep|down|start(ed)?|slept|napped)\b/i;

/** Gives an event its `start` and `end`, in minutes after midnight. */
const timed = (event) => {
  const { type, spans, text } = event;
  const wakesFirst = WAKES.test(text) && !FALLS_ASLEEP.test(text.split(WAKES)[0]);
  // "Woke at 2:10 (asleep from 12:40)" names its end first.
  const isBackwards = type === 'sleep' && wakesFirst && spans.length === 2 && FALLS_ASLEEP.test(text);
  const [first, second] = isBackwards ? [...spans].reverse() : spans;
  const range = spans.find(({ end }) => end) ?? { start: first.start, end: second?.start };
  const [start, end] = minutesOfSpan(type === 'sleep' || first.end ? range : first);
  if (type !== 'sleep') return { ...event, start };
  const isWaking = end === null && (wakesFirst || first.isUntil);
  return { ...event, start, end: end > start ? end : null, isWaking, length: minutesIn(text) };
};

/** "Fell asleep" and "Woke up" make one sleep. A waking with no start is no entry. */
const withWakings = (events) => {
  let asleep;
  for (const event of events.filter(({ type }) => type === 'sleep').sort((a, b) => a.start - b.start)) {
    // "Slept for 1 hr 20 min" is logged on waking, when it matches the nap that was started.
    if (asleep && event.length && !event.end)
      event.isWaking ||= Math.abs(event.start - event.length - asleep.start) <= 1;
    if (event.isWaking && asleep && event.start > asleep.start) asleep.end = event.start;
    asleep = event.isWaking || event.end ? null : event;
  }
  return events.filter(({ isWaking }) => !isWaking);
};

/**
 * Gives `[{ type, startAt, endAt, data }]`, oldest first. A value that the report does not give is left out,
 * and one that is out of range is passed on as read, so each candidate still needs checking.
 */
export const parseReport = (text, { reportDate, timeZone }) => {
  const instants = new Map();
  const instantAt = (minutes) => {
    const date = shiftDate(reportDate, Math.floor(minutes / MINUTES_A_DAY));
    const wall = `${date}T${toIso(minutes * MINUTE).slice(11, 16)}`;
    if (!instants.has(wall)) instants.set(wall, instantOf(wall, timeZone));
    return instants.get(wall);
  };

  return withWakings(eventsOf(cleanLines(text)).map(timed))
    .map((event) => {
      const startAt = instantAt(event.start);
      const afterLength = event.length ? toIso(toMs(startAt) + event.length * MINUTE) : null;
      return {
        type: event.type,
        startAt,
        endAt: event.end ? instantAt(event.end) : afterLength,
        data: dataOf(event),
      };
    })
    .filter(({ data }) => data)
    .sort(oldestFirst);
};
