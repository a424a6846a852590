// Between an entry and the text in its form. A field that was not touched keeps its stored value.
import { DAY, HOUR, MINUTE, toIso, toMs } from './days.js';
import { withStorageDates } from './milk.js';
import { recordErrors } from './records.js';
import { Refusal } from './Refusal.js';
import { isRunning, sideMinutes } from './timers.js';
import { TRACKER, isQuantity } from './trackers.js';
import { fromMetric, poundsAndOunces, rangeText, readQuantity } from './units.js';

export const formFields = (type) => TRACKER[type].fields.filter(({ hidden }) => !hidden);

/** What a field shows for a stored value. An imperial weight is a pair: pounds and ounces. */
export const shownValue = (field, value, units) => {
  if (field.kind === 'weight' && units === 'imperial') {
    return value == null ? ['', ''] : poundsAndOunces(value).map(String);
  }
  if (value == null) return field.initial ?? '';
  return isQuantity(field) ? String(fromMetric(field.kind, value, units)) : value;
};

/** The form's values for an entry, or for the part of one that is known so far. */
export const formValues = ({ type, startAt, endAt, data = {} }, units) => ({
  startAt,
  endAt: endAt ?? '',
  ...Object.fromEntries(formFields(type).map((f) => [f.key, shownValue(f, data[f.key], units)])),
});

const joinWeight = ([pounds, ounces]) => (ounces.trim() ? `${pounds.trim() || 0} lb ${ounces}` : pounds);

const readField = (field, shown, units) => {
  const value = Array.isArray(shown) ? joinWeight(shown) : shown;
  const typed = typeof value === 'string' ? value.trim() : value;
  if (typed === '') return null;
  if (!isQuantity(field)) return typed;
  const { kind, label, min, max } = field;
  const number = readQuantity(kind, typed, units);
  if (number >= min && number <= max) return number;
  throw new Refusal(`${label} must be between ${rangeText(kind, min, max, units)}.`);
};

/** Rules that need this phone's clock. The server, whose clock may differ, does not apply them. */
const timeErrors = ({ type, startAt, endAt, data }, before, now) => {
  const errors = {};
  const tooLate = (at, stored) => at !== stored && toMs(at) > toMs(now) + HOUR;
  const future = 'That is more than 1 hour in the future.';
  if (type === 'sleep' && endAt && toMs(endAt) - toMs(startAt) > DAY) {
    errors.endAt = 'That sleep would last more than 24 hours. Check the dates.';
  }
  if (tooLate(startAt, before?.startAt)) errors.startAt = future;
  if (TRACKER[type].ends && endAt && tooLate(endAt, before?.endAt)) errors.endAt = future;
  if (toMs(data.nextDueAt ?? NaN) <= toMs(startAt)) errors.nextDueAt = 'Choose a time later than this dose.';
  return errors;
};

/** Keeps a nursing's side, minutes, timer and end in step after an edit. */
const settleNursing = (entry, before) => {
  const data = { ...entry.data };
  const changed = (key) => (before?.data[key] ?? null) !== (data[key] ?? null);
  const retimed = changed('minutesLeft') || changed('minutesRight');
  const [left, right] = [data.minutesLeft > 0, data.minutesRight > 0];
  const moved = before ? toMs(entry.startAt) - toMs(before.startAt) : 0;
  if (isRunning(entry) && !retimed) {
    // The timer goes on. Until the first switch, it follows a corrected start or side.
    if (left || right) return entry;
    const lastSide = data.side === 'both' ? data.lastSide : data.side;
    return { ...entry, data: { ...data, lastSide, sideSince: entry.startAt } };
  }
  if (changed('side') && !retimed && data.side !== 'both' && left !== right) {
    const minutes = data.minutesLeft || data.minutesRight;
    Object.assign(data, { minutesLeft: 0, minutesRight: 0 });
    data[data.side === 'L' ? 'minutesLeft' : 'minutesRight'] = minutes;
  } else if (left && right) data.side = 'both';
  else if (retimed && (left || right) && !(changed('side') && data.side === 'both'))
    data.side = left ? 'L' : 'R';
  if (data.side !== 'both') data.lastSide = null;
  const { minutesLeft, minutesRight } = sideMinutes({ ...entry, data });
  const length = Math.round((minutesLeft + minutesRight) * MINUTE);
  const end = retimed ? length && toMs(entry.startAt) + length : entry.endAt && toMs(entry.endAt) + moved;
  return { ...entry, endAt: end ? toIso(end) : null, data: { ...data, sideSince: null } };
};

const SETTLE = {
  nursing: settleNursing,
  milkStorage: (entry, before, now) => ({ ...entry, data: withStorageDates(entry, before, now) }),
};

// The store adds these when it saves; the form's check needs only something in their place.
const UNSAVED = { id: 'new', childId: 'new', authorId: 'new', source: 'home', updatedAt: toIso(1e12) };

/** A message per field for an entry that is about to be saved; empty if it may be. */
const entryErrors = (entry, now, before) => ({
  ...timeErrors(entry, before, now),
  ...recordErrors('entry', { ...UNSAVED, ...entry }),
});

/**
 * Reads a form. `base` is what the form was opened with: a stored entry, or `{ type, startAt, data }`
 * for a new one. Gives `{ entry, errors }`, where `errors` has a message per field.
 */
export const readEntryForm = (base, values, { units, now }) => {
  const opened = formValues(base, units);
  const before = base.id ? base : undefined;
  const data = { ...base.data };
  const errors = {};
  for (const field of formFields(base.type)) {
    const { key } = field;
    if (data[key] != null && String(values[key]) === String(opened[key])) continue;
    try {
      data[key] = readField(field, values[key], units);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      errors[key] = error.message;
    }
  }
  let entry = { ...base, startAt: values.startAt, endAt: values.endAt || null, data };
  if (!Number.isNaN(toMs(entry.startAt))) entry = SETTLE[base.type]?.(entry, before, now) ?? entry;
  entry.data = Object.fromEntries(Object.entries(entry.data).filter(([, value]) => value != null));
  const found = entryErrors(entry, now, before);
  // A value that could not be read is not also missing.
  const { anyOf = [] } = TRACKER[base.type];
  if (anyOf.some((key) => errors[key])) delete found[anyOf[0]];
  return { entry, errors: { ...found, ...errors } };
};
