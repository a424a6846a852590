import { TRACKERS } from '../rules/trackers.js';
import { Choices, Ticks } from './Choices';
import { DateField } from './DateField';
import { TextField } from './Field';

const SEXES = [
  { value: 'female', label: 'Girl' },
  { value: 'male', label: 'Boy' },
  { value: '', label: 'Not set' },
];

const TRACKER_OPTIONS = TRACKERS.map(({ type, label }) => ({ value: type, label }));

export const ChildFields = ({ values, errors, onChange }) => {
  const field = (key) => ({
    value: values[key],
    error: errors[key],
    onChange: (value) => onChange({ [key]: value }),
  });
  return (
    <>
      <TextField label="Name" autoCapitalize="words" {...field('name')} />
      <DateField label="Birth date" {...field('birthDate')} />
      <DateField
        label="Due date"
        optional
        hint="Optional. For a baby born 3 weeks early or more, it gives a corrected age."
        {...field('dueDate')}
      />
      <Choices
        label="Sex"
        options={SEXES}
        hint="Optional. Stories then say “she” or “he”."
        {...field('sex')}
      />
    </>
  );
};

export const TrackerTicks = ({ values, onChange }) => (
  <Ticks
    options={TRACKER_OPTIONS}
    values={values.visibleTrackers}
    onChange={(visibleTrackers) => onChange({ visibleTrackers })}
  />
);
