// Times, dates and counts as text. `prefs` is { units, timeZone, hour12, locale }.
import { daysBetween, localDate, minutesBetween, wallTime } from './days.js';

export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const listed = (items) =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** "Vitamin D" and " vitamin  d" are one name. */
export const nameKey = (name) => name.trim().replace(/\s+/g, ' ').toLowerCase();

export const clockText = (instant, { timeZone, hour12 }) => {
  const clock = wallTime(instant, timeZone).slice(11);
  const hour = Number(clock.slice(0, 2));
  return hour12 ? `${hour % 12 || 12}${clock.slice(2)} ${hour < 12 ? 'AM' : 'PM'}` : clock;
};

const DATE_STYLES = {
  day: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
};
const formatters = new Map();

export const dateText = (date, { locale }, style = 'full') => {
  const key = `${locale} ${style}`;
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }));
  }
  return formatters.get(key).format(Date.parse(date));
};

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Yesterday", "Tue, 4 May", or the full date in another year. */
export const dayText = (date, today, prefs) =>
  NEAR_DAYS[daysBetween(today, date)] ??
  dateText(date, prefs, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'full');

/** The clock time, with its day unless that is today. */
export const momentText = (instant, today, prefs) => {
  const date = localDate(instant, prefs.timeZone);
  const clock = clockText(instant, prefs);
  return date === today ? clock : `${dayText(date, today, prefs)}, ${clock}`;
};

export const durationText = (minutes) => {
  const whole = Math.round(minutes);
  const [hours, rest] = [Math.floor(whole / 60), whole % 60];
  if (!hours) return `${rest} min`;
  return rest ? `${hours} h ${rest} min` : `${hours} h`;
};

export const agoText = (instant, now) => {
  const minutes = Math.floor(minutesBetween(instant, now));
  if (minutes < 1) return 'just now';
  return `${minutes < 48 * 60 ? durationText(minutes) : counted(Math.floor(minutes / 1440), 'day')} ago`;
};
