// The tracker table. Forms, validation, Today, the Timeline and the server are all driven by it.
//
// A row:   type, label, plural, icon, hue, fields, and optionally
//          short (one word of the label, for the quick-add bar), usual (ticked for a new child), ends (has an end time),
//          single (never logged for several children at once), anyOf (one of these keys is needed).
// A field: key, kind, label, and optionally required, min and max (metric), options, initial,
//          suggest (offer recent values), sticky (start from the last value), perChild, hidden.

export const SHORT_TEXT_MAX = 200;
export const LONG_TEXT_MAX = 5000;

const quantity = (kind, key, label, min, max, more) => ({ kind, key, label, min, max, ...more });
const line = (key, label, more) => ({ kind: 'text', key, label, max: SHORT_TEXT_MAX, ...more });
const prose = (key, label, more) => line(key, label, { max: LONG_TEXT_MAX, multiline: true, ...more });
const choice = (key, label, options, more) => ({
  kind: 'choice',
  key,
  label,
  options: options.map(([value, text]) => ({ value, label: text })),
  ...more,
});
const instant = (key, label, more) => ({ kind: 'instant', key, label, ...more });

const NEEDED = { required: true, suggest: true };
const AMOUNT = quantity('volume', 'amountMl', 'Amount', 0, 500, NEEDED);
const NOTE = prose('note', 'Note');

// prettier-ignore
export const TRACKERS = [
  {
    type: 'bottle', label: 'Bottle', plural: 'bottles', icon: 'baby-bottle-outline', hue: 'blue', usual: true,
    fields: [
      AMOUNT,
      choice('contents', 'Contents', [['breastmilk', 'Breast milk'], ['formula', 'Formula'], ['mixed', 'Mixed']], { sticky: true }),
      NOTE,
    ],
  },
  {
    type: 'nursing', label: 'Nursing', plural: 'nursing', icon: 'mother-nurse', hue: 'coral', usual: true,
    fields: [
      choice('side', 'Side', [['L', 'Left'], ['R', 'Right'], ['both', 'Both']], { required: true, perChild: true }),
      quantity('minutes', 'minutesLeft', 'Left side', 0, 1440, { perChild: true }),
      quantity('minutes', 'minutesRight', 'Right side', 0, 1440, { perChild: true }),
      choice('lastSide', 'Last side', [['L', 'Left'], ['R', 'Right']], { hidden: true }),
      instant('sideSince', 'Timer', { hidden: true }),
      NOTE,
    ],
  },
  {
    type: 'pumping', label: 'Pumping', plural: 'pumping', icon: 'water-pump', hue: 'coral', single: true,
    fields: [AMOUNT, NOTE],
  },
  {
    type: 'milkStorage', label: 'Stored milk', short: 'Milk', plural: 'stored milk', icon: 'fridge-outline', hue: 'blue', single: true,
    fields: [
      AMOUNT,
      choice('location', 'Kept in', [['fridge', 'Fridge'], ['freezer', 'Freezer']], { required: true, initial: 'fridge' }),
      instant('expiresAt', 'Use by', { hint: 'Leave empty for 4 days in the fridge, or 6 months in the freezer.' }),
      { kind: 'flag', key: 'used', label: 'Used' },
      instant('storedAt', 'Stored', { hidden: true }),
      instant('thawedAt', 'Thawed', { hidden: true }),
      NOTE,
    ],
  },
  {
    type: 'food', label: 'Food', plural: 'foods', icon: 'food-apple-outline', hue: 'green', usual: true,
    fields: [line('name', 'Food', NEEDED), line('amount', 'Amount'), NOTE],
  },
  {
    type: 'sleep', label: 'Sleep', plural: 'sleep', icon: 'weather-night', hue: 'violet', usual: true, ends: true,
    fields: [NOTE],
  },
  {
    type: 'diaper', label: 'Diaper', plural: 'diapers', icon: 'human-baby-changing-table', hue: 'amber', usual: true,
    fields: [choice('kind', 'Kind', [['wet', 'Wet'], ['dirty', 'Dirty'], ['both', 'Both']], { required: true, initial: 'wet' }), NOTE],
  },
  {
    type: 'potty', label: 'Potty', plural: 'potty', icon: 'toilet', hue: 'amber',
    fields: [choice('outcome', 'Outcome', [['success', 'Success'], ['attempt', 'Attempt'], ['accident', 'Accident']], { required: true }), NOTE],
  },
  {
    type: 'activity', label: 'Activity', plural: 'activities', icon: 'teddy-bear', hue: 'green',
    fields: [line('name', 'Activity', NEEDED), NOTE],
  },
  {
    type: 'routine', label: 'Routine', plural: 'routines', icon: 'bathtub-outline', hue: 'blue',
    fields: [line('name', 'Routine', NEEDED), NOTE],
  },
  {
    type: 'mood', label: 'Mood', plural: 'mood', icon: 'emoticon-happy-outline', hue: 'amber', usual: true,
    fields: [choice('value', 'Mood', [[1, 'Upset'], [2, 'Fussy'], [3, 'Okay'], [4, 'Content'], [5, 'Happy']], { required: true }), NOTE],
  },
  {
    type: 'healthObs', label: 'Health observation', short: 'Health', plural: 'health observations', icon: 'thermometer', hue: 'blue',
    anyOf: ['text', 'temperatureC'],
    fields: [prose('text', 'Observation'), quantity('temperature', 'temperatureC', 'Temperature', 30, 45), NOTE],
  },
  {
    type: 'medication', label: 'Medication', plural: 'medications', icon: 'pill', hue: 'coral', usual: true,
    fields: [
      line('name', 'Medicine', NEEDED),
      line('dose', 'Dose', { perChild: true }),
      instant('nextDueAt', 'Next dose due', { hint: 'With a time here, Today lists it from that day on.' }),
      NOTE,
    ],
  },
  {
    type: 'measurement', label: 'Measurement', plural: 'measurements', icon: 'ruler', hue: 'green', single: true,
    anyOf: ['weightKg', 'lengthCm', 'headCm'],
    fields: [
      quantity('weight', 'weightKg', 'Weight', 0.3, 80),
      quantity('length', 'lengthCm', 'Length', 15, 220),
      quantity('length', 'headCm', 'Head', 15, 70, { prefix: 'head' }),
      NOTE,
    ],
  },
  {
    type: 'milestone', label: 'Milestone', plural: 'milestones', icon: 'star-outline', hue: 'amber',
    fields: [line('name', 'Milestone', { required: true }), NOTE],
  },
  {
    type: 'photo', label: 'Photo', plural: 'photos', icon: 'camera-outline', hue: 'violet',
    fields: [{ kind: 'photo', key: 'photoId', label: 'Photo' }, prose('caption', 'Caption')],
  },
  {
    type: 'note', label: 'Note', plural: 'notes', icon: 'note-text-outline', hue: 'green', usual: true,
    fields: [prose('text', 'Note', { required: true })],
  },
];

export const TRACKER = Object.fromEntries(TRACKERS.map((tracker) => [tracker.type, tracker]));
export const ENTRY_TYPES = TRACKERS.map(({ type }) => type);
export const USUAL_TYPES = TRACKERS.filter(({ usual }) => usual).map(({ type }) => type);

export const isQuantity = (field) => field.min !== undefined;

/** The word for one of a choice field's values, such as "Formula" or "Fussy". */
export const optionLabel = (type, key, value) =>
  TRACKER[type].fields.find((field) => field.key === key).options.find((option) => option.value === value)
    ?.label;
