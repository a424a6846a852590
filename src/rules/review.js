// The review of a scanned report. A candidate is `{ id, found, type, edits, skipped, despite }`: what was
// `found` in the report, the form values that the parent edited, whether they unticked it, and the id of
// the entry that they know it repeats.
import { daysBetween, instantOf, localDate, shiftDate, toMs, wallTime } from './days.js';
import { formFields, formValues, readEntryForm } from './entryForm.js';
import { duplicateOf } from './scan/duplicates.js';
import { ENTRY_TYPES, TRACKER } from './trackers.js';

export const CANDIDATE_TYPES = ENTRY_TYPES.filter((type) => type !== 'photo');

export const isInstant = (value) => !Number.isNaN(toMs(value ?? NaN));

export const candidatesOf = (parsed) =>
  parsed.map((found, id) => ({ id, found, type: found.type, edits: {} }));

/** The same time on the clock, some days on. An empty or half-typed time stays as it is. */
export const daysLater = (instant, days, timeZone) => {
  if (!isInstant(instant)) return instant;
  const [date, clock] = wallTime(instant, timeZone).split('T');
  return instantOf(`${shiftDate(date, days)}T${clock}`, timeZone);
};

const TIME_KEYS = ['startAt', 'endAt', 'nextDueAt', 'expiresAt'];

export const moveCandidates = (candidates, fromDate, toDate, timeZone) => {
  const days = daysBetween(fromDate, toDate);
  const move = (values) =>
    Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        key,
        TIME_KEYS.includes(key) ? daysLater(value, days, timeZone) : value,
      ]),
    );
  return candidates.map((one) => ({ ...one, found: move(one.found), edits: move(one.edits) }));
};

/** The local dates whose entries a candidate could repeat. */
export const datesNear = (candidates, timeZone) => {
  const starts = candidates.flatMap(({ found, edits }) => [found.startAt, edits.startAt]).filter(isInstant);
  return [...new Set(starts.map((startAt) => localDate(startAt, timeZone)))].sort();
};

const readCandidate = ({ found, type, edits }, options) => {
  const fields = formFields(type);
  const kept = fields.filter(({ key }) => key in found.data && !(key in edits));
  const data = Object.fromEntries(kept.map(({ key }) => [key, found.data[key]]));
  const base = { type, startAt: found.startAt, endAt: found.endAt, data };
  // The entry form starts some choices filled in. Here that would be a guess.
  const blanks = fields.filter(({ key, initial }) => initial && !(key in data)).map(({ key }) => [key, '']);
  const values = { ...formValues(base, options.units), ...Object.fromEntries(blanks), ...edits };
  if (!TRACKER[type].ends) values.endAt = '';
  const { entry, errors } = readEntryForm(base, values, options);
  // Read as if typed, a value that is out of range gets its message in the chosen units.
  if (Object.keys(errors).length)
    Object.assign(errors, readEntryForm({ ...base, data: {} }, values, options).errors);
  if (TRACKER[type].ends && !values.endAt) errors.endAt = 'End time is needed.';
  return { values, entry, errors };
};

/** An entry that came from this very line of a report, even if its time or type was then corrected. */
const importedFrom = ({ type, startAt }, entries) =>
  entries.find(({ readAs }) => readAs?.type === type && readAs.startAt === startAt);

/**
 * Adds the form's `values` and `errors`, the `entry` to save, the `duplicate` that it repeats among the
 * child's `entries`, and whether it is `ticked`. `options` is `{ units, now }`.
 */
export const judgeCandidate = (candidate, entries, options) => {
  const { found, skipped, despite } = candidate;
  const { values, entry, errors } = readCandidate(candidate, options);
  const duplicate = duplicateOf(entry, entries) ?? importedFrom(found, entries);
  const complete = Object.keys(errors).length === 0;
  return {
    ...candidate,
    values,
    errors,
    complete,
    duplicate,
    entry: { ...entry, readAs: { type: found.type, startAt: found.startAt } },
    ticked: complete && !skipped && (!duplicate || duplicate.id === despite),
  };
};
