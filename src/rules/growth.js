// Measurements as points against age in days, and the axes that hold them.
import { daysBetween, localDate } from './days.js';
import { TRACKER, isQuantity } from './trackers.js';
import { fromMetric } from './units.js';

export const MEASURES = TRACKER.measurement.fields.filter(isQuantity);

const MOST_STEPS = 5;
const MONTH_DAYS = 365.25 / 12;
const AGE_UNITS = [
  { name: 'weeks', days: 7, until: 20 * 7, steps: [1, 2, 4] },
  { name: 'months', days: MONTH_DAYS, until: 60 * MONTH_DAYS, steps: [1, 2, 3, 6, 12] },
  { name: 'years', days: 365.25, until: Infinity, steps: [2, 5, 10, 50, 500] },
];
const VALUE_STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50];

/** `measurements` are oldest first. `value` is in the chosen units, and `metric` as stored. */
export const growthPoints = (measurements, { key, kind }, { birthDate }, { units, timeZone }) =>
  measurements
    .filter(({ data }) => data[key] != null)
    .map(({ id, startAt, data }) => {
      const [date, metric] = [localDate(startAt, timeZone), data[key]];
      return { id, date, days: daysBetween(birthDate, date), metric, value: fromMetric(kind, metric, units) };
    });

/** Round ticks from at or below `low` to at or above `high`. */
const ticksOver = (low, high, steps) => {
  const step = steps.find((size) => (high - low) / size <= MOST_STEPS) ?? steps.at(-1);
  const first = Math.floor(low / step);
  const count = Math.max(1, Math.ceil(high / step) - first) + 1;
  return Array.from({ length: count }, (_, i) => Number(((first + i) * step).toFixed(1)));
};

/** From birth to the last point. A tick times `days` is an age in days. */
export const ageAxis = (points) => {
  const [first, last] = [Math.min(0, points[0].days), Math.max(28, points.at(-1).days)];
  const { name, days, steps } = AGE_UNITS.find(({ until }) => last - first <= until);
  return { name, days, ticks: ticksOver(first / days, last / days, steps) };
};

/** At least one unit tall, so that a few grams never look like a leap. */
export const valueTicks = (points) => {
  const values = points.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const room = Math.max(0, 1 - (high - low)) / 2;
  return ticksOver(Math.max(0, low - room), high + room, VALUE_STEPS);
};
