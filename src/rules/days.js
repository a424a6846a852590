// Instants are ISO strings in UTC (or milliseconds); dates are 'YYYY-MM-DD'; wall times are
// 'YYYY-MM-DDTHH:mm'. An undefined time zone means the runtime's own.
import { toZonedTime } from 'date-fns-tz/toZonedTime';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toMs = (instant) => (typeof instant === 'string' ? Date.parse(instant) : +instant);
export const toIso = (instant) => new Date(instant).toISOString();

/** What the zone's clock reads at that instant, as if it were a UTC time. */
const wallMs = (ms, timeZone) => {
  const d = timeZone ? toZonedTime(ms, timeZone) : new Date(ms);
  const midnight = Date.UTC(d.getFullYear(), d.getMonth(), d.getDate());
  return midnight + d.getHours() * HOUR + d.getMinutes() * MINUTE + d.getSeconds() * 1000;
};

export const wallTime = (instant, timeZone) => toIso(wallMs(toMs(instant), timeZone)).slice(0, 16);
export const localDate = (instant, timeZone) => wallTime(instant, timeZone).slice(0, 10);
export const localHour = (instant, timeZone) => Number(wallTime(instant, timeZone).slice(11, 13));

/** A repeated wall time gives its first instant; a skipped one lands after the gap. */
export const instantOf = (wall, timeZone) => {
  const wanted = Date.parse(`${wall}:00Z`);
  const [early, late] = [wanted - DAY, wanted + DAY].map((ms) => wanted - (wallMs(ms, timeZone) - ms));
  const fits = (ms) => wallMs(ms, timeZone) === wanted;
  return toIso(early === late || fits(early) || !fits(late) ? early : late);
};

/** The instant that stands for a date with no time: noon, or `now` while today's noon is still to come. */
export const middayOf = (date, timeZone, now) => {
  const noon = instantOf(`${date}T12:00`, timeZone);
  return date === localDate(now, timeZone) && toMs(now) < toMs(noon) ? toIso(now) : noon;
};

export const shiftDate = (date, days) => toIso(Date.parse(date) + days * DAY).slice(0, 10);
export const daysBetween = (from, to) => Math.round((Date.parse(to) - Date.parse(from)) / DAY);

export const isPlainDate = (text) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && shiftDate(text, 0) === text;

/** The instants that a run of local days covers: `from` is in it and `until` is not. */
export const dayRange = (firstDate, timeZone, lastDate = firstDate) => ({
  from: instantOf(`${firstDate}T00:00`, timeZone),
  until: instantOf(`${shiftDate(lastDate, 1)}T00:00`, timeZone),
});

export const inRange = (instant, { from, until }) =>
  toMs(instant) >= toMs(from) && toMs(instant) < toMs(until);

export const minutesBetween = (from, to) => Math.max(0, (toMs(to) - toMs(from)) / MINUTE);

export const oldestFirst = (a, b) => toMs(a.startAt) - toMs(b.startAt) || (a.id < b.id ? -1 : 1);
export const newestFirst = (a, b) => oldestFirst(b, a);
