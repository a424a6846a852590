// The shape of every record. The app's store, the restore of an export and the server all check with this.
import * as v from 'valibot';
import { isPlainDate, toIso, toMs } from './days.js';
import { Refusal } from './Refusal.js';
import { ENTRY_TYPES, LONG_TEXT_MAX, SHORT_TEXT_MAX, TRACKERS, isQuantity } from './trackers.js';
import { rangeText } from './units.js';
import { listed } from './wording.js';

const NAME_MAX = 60;
export const STORY_MAX = 10_000;
export const REPORT_MAX = 50_000;
const LIST_MAX = 500;
const RECORD_MAX = 250_000;

const needed = (label) => `${label} is needed.`;
const ISO = /^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

export const idShape = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w.:-]{0,159}$/, 'That id is not valid.'));
export const isId = (value) => v.is(idShape, value);
export const ids = v.pipe(v.array(idShape), v.maxLength(LIST_MAX, `A list holds ${LIST_MAX} items at most.`));

const instant = (label) =>
  v.pipe(
    v.string(needed(label)),
    v.check(
      (text) => ISO.test(text) && isPlainDate(text.slice(0, 10)) && !Number.isNaN(toMs(text)),
      `${label} needs a full date and time.`,
    ),
    v.transform(toIso),
  );

const date = (label) =>
  v.pipe(v.string(needed(label)), v.check(isPlainDate, `${label} needs a day, a month and a year.`));

const text = (label, max) =>
  v.pipe(v.string(needed(label)), v.maxLength(max, `${label} can be ${max} characters at most.`));

const filled = (label, max) =>
  v.pipe(
    text(label, max),
    v.check((value) => value.trim() !== '', needed(label)),
  );

export const nameShape = filled('Name', NAME_MAX);
export const familyNameShape = filled('Family name', SHORT_TEXT_MAX);
export const roleShape = v.picklist(['parent', 'relative', 'caregiver']);

// A missing key is reported by the object, which does not know the field's label.
const shape = (entries) => v.looseObject(entries, (issue) => needed(issue.expected.replaceAll('"', '')));
const record = (entries) => shape({ id: idShape, updatedAt: instant('updatedAt'), ...entries });

const fieldShape = (field) => {
  const { kind, label, min, max, required } = field;
  if (isQuantity(field)) {
    const range = `${label} must be between ${rangeText(kind, min, max, 'metric')}.`;
    return v.pipe(v.number(needed(label)), v.minValue(min, range), v.maxValue(max, range));
  }
  if (kind === 'text') return (required ? filled : text)(label, max);
  if (kind === 'instant') return instant(label);
  if (kind === 'choice') {
    const values = field.options.map(({ value }) => value);
    return v.picklist(values, `Choose the ${label.toLowerCase()}.`);
  }
  return kind === 'flag' ? v.boolean() : idShape;
};

const dataShape = ({ fields, anyOf }) => {
  // A required key that is missing becomes null, so that the field itself says what is needed.
  const own = fields.map((f) => [
    f.key,
    f.required ? v.optional(fieldShape(f), null) : v.nullish(fieldShape(f)),
  ]);
  const data = shape({ note: v.nullish(text('Note', LONG_TEXT_MAX)), ...Object.fromEntries(own) });
  if (!anyOf) return data;
  const labels = fields.filter(({ key }) => anyOf.includes(key)).map(({ label }) => label.toLowerCase());
  const hasOne = (values) => anyOf.some((key) => values[key]);
  return v.pipe(data, v.forward(v.check(hasOne, `Fill in at least one of ${listed(labels)}.`), [anyOf[0]]));
};

const entryShape = (tracker) =>
  v.pipe(
    record({
      childId: idShape,
      type: v.literal(tracker.type),
      startAt: instant('Time'),
      endAt: v.nullish(instant('End time'), null),
      data: v.nullish(dataShape(tracker), () => ({})),
      source: v.picklist(['home', 'daycare']),
      authorId: idShape,
      timeZone: v.nullish(text('Time zone', NAME_MAX)),
      deleted: v.nullish(v.boolean(), false),
    }),
    v.forward(
      v.check(({ startAt, endAt }) => !endAt || endAt > startAt, 'The end must come after the start.'),
      ['endAt'],
    ),
  );

const ENTRY_SHAPES = new Map(TRACKERS.map((tracker) => [tracker.type, entryShape(tracker)]));
const UNKNOWN_TYPE = v.never('That type of entry is not known.');
const notes = v.nullish(text('Note', LONG_TEXT_MAX));

const SHAPES = {
  family: record({ name: familyNameShape }),
  member: record({
    displayName: nameShape,
    role: roleShape,
    childIds: ids,
    status: v.picklist(['invited', 'active', 'removed']),
  }),
  child: record({
    name: nameShape,
    birthDate: date('Birth date'),
    dueDate: v.nullish(date('Due date')),
    sex: v.nullish(v.picklist(['female', 'male'])),
    visibleTrackers: v.array(v.picklist(ENTRY_TYPES)),
    archived: v.nullish(v.boolean(), false),
  }),
  entry: v.lazy((entry) => ENTRY_SHAPES.get(entry?.type) ?? UNKNOWN_TYPE),
  photo: record({
    childId: idShape,
    entryId: v.nullish(idShape),
    remoteKey: v.nullish(idShape),
    authorId: v.nullish(idShape),
    takenAt: instant('Time'),
  }),
  story: record({
    childId: idShape,
    kind: v.picklist(['today', 'evening']),
    date: date('Date'),
    text: filled('The story', STORY_MAX),
    status: v.literal('approved', 'Only an approved story is kept or shared.'),
    approvedBy: idShape,
    approvedAt: instant('approvedAt'),
  }),
  milestone: record({
    childId: idShape,
    templateKey: filled('templateKey', SHORT_TEXT_MAX),
    ageBandMonths: v.pipe(v.number(), v.integer()),
    achievedAt: v.nullish(date('Date')),
    note: notes,
  }),
  goal: record({
    childId: idShape,
    title: filled('Title', SHORT_TEXT_MAX),
    status: v.picklist(['active', 'achieved', 'paused']),
    evidenceIds: ids,
    visitIds: v.nullish(ids),
  }),
  visit: record({
    childId: idShape,
    kind: v.picklist(['pediatric', 'therapy', 'specialist'], 'Choose the kind of visit.'),
    at: instant('Time'),
    provider: v.nullish(text('Provider', SHORT_TEXT_MAX)),
    notes,
  }),
  visitPack: record({
    visitId: idShape,
    observationEntryIds: ids,
    questions: v.pipe(
      v.array(shape({ text: filled('Question', 1000), answered: v.boolean() })),
      v.maxLength(100, 'A pack holds 100 questions at most.'),
    ),
  }),
  scanImport: record({
    childId: idShape,
    sourceKind: v.picklist(['photo', 'screenshot', 'document']),
    rawText: text('The report', REPORT_MAX),
    candidates: v.array(v.unknown()),
    importedAt: instant('importedAt'),
  }),
};

export const ENTITIES = Object.keys(SHAPES);

/**
 * Gives the record with its instants in canonical form, or throws a Refusal whose `details.errors`
 * holds a message per field. Fields that this release does not know are kept.
 */
export const checkRecord = (entity, input) => {
  const { success, output, issues } = v.safeParse(SHAPES[entity], input, { abortPipeEarly: true });
  if (!success) {
    const errors = {};
    for (const { path, message } of issues) errors[path?.at(-1).key ?? 'record'] ??= message;
    throw new Refusal(issues[0].message, { errors });
  }
  if (JSON.stringify(output).length > RECORD_MAX) throw new Refusal('That record is too large.');
  return output;
};

/** The message per field that `checkRecord` would give; empty for a good record. */
export const recordErrors = (entity, input) => {
  try {
    checkRecord(entity, input);
    return {};
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return error.details.errors ?? { record: error.message };
  }
};

/** What is left of a deleted record: whose it was, and no contents. */
export const tombstoneOf = ({ id, childId, type, authorId }, updatedAt) => ({
  id,
  childId,
  type,
  authorId,
  updatedAt,
  deleted: true,
});

const optionalId = v.fallback(v.optional(idShape), undefined);
const TOMBSTONE = record({ childId: optionalId, type: optionalId, authorId: optionalId });

/** Gives the tombstone for a delete, which needs only `id` and `updatedAt`, or throws a Refusal. */
export const checkTombstone = (input) => {
  const { success, output, issues } = v.safeParse(TOMBSTONE, input);
  if (!success) throw new Refusal(issues[0].message);
  return tombstoneOf(output, output.updatedAt);
};
