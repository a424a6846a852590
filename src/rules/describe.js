// An entry's value in a few words, for rows, cards and confirmations.
import { minutesBetween } from './days.js';
import { isExpired } from './milk.js';
import { isRunning, nursingMinutes, sideMinutes } from './timers.js';
import { TRACKER, isQuantity, optionLabel } from './trackers.js';
import { quantityText } from './units.js';
import { clockText, dotted, durationText } from './wording.js';

const fieldText = (entry, field, prefs) => {
  const value = entry.data[field.key];
  if (value == null || field.hidden || field.key === 'note') return '';
  if (isQuantity(field)) return [field.prefix, quantityText(field.kind, value, prefs.units)].join(' ').trim();
  if (field.kind === 'choice') return optionLabel(entry.type, field.key, value);
  return field.kind === 'text' ? value : '';
};

const fromFields = (entry, prefs) =>
  dotted(...TRACKER[entry.type].fields.map((field) => fieldText(entry, field, prefs)));

const OWN_WORDING = {
  diaper: (entry, prefs) => (entry.data.kind === 'both' ? 'Wet and dirty' : fromFields(entry, prefs)),
  sleep: ({ startAt, endAt }, prefs, now) =>
    endAt
      ? `${durationText(minutesBetween(startAt, endAt))}, until ${clockText(endAt, prefs)}`
      : `Asleep, ${durationText(minutesBetween(startAt, now))} so far`,
  nursing: (entry, prefs, now) => {
    const { minutesLeft, minutesRight } = sideMinutes(entry, now);
    const minutes = nursingMinutes(entry, now);
    const sides =
      minutesLeft && minutesRight
        ? [`Left ${durationText(minutesLeft)}`, `Right ${durationText(minutesRight)}`]
        : [optionLabel('nursing', 'side', entry.data.side), minutes && durationText(minutes)];
    return dotted(...sides, isRunning(entry) && 'still running');
  },
  milkStorage: (entry, prefs, now) =>
    dotted(fromFields(entry, prefs), entry.data.used ? 'Used' : isExpired(entry, now) && 'Expired'),
};

export const describeEntry = (entry, prefs, now) =>
  (OWN_WORDING[entry.type] ?? fromFields)(entry, prefs, now);
