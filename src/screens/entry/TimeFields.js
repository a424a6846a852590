import { Shortcuts } from '../../components/Choices';
import { DateField } from '../../components/DateField';
import { MINUTE, toIso } from '../../rules/days.js';
import { TRACKER } from '../../rules/trackers.js';

const minutesAgo = (minutes) => toIso(Date.now() - minutes * MINUTE);

const STARTS = [
  [5, '5 min ago', '5 minutes ago'],
  [15, '15 min ago', '15 minutes ago'],
  [30, '30 min ago', '30 minutes ago'],
];
const ENDS = [
  [0, 'Ended now'],
  [15, 'Ended 15 min ago'],
];

const TimeField = ({ shortcuts, ...field }) => (
  <DateField withTime {...field}>
    <Shortcuts
      items={shortcuts.map(([minutes, label, name]) => ({
        label,
        name,
        onPress: () => field.onChange(minutesAgo(minutes)),
      }))}
    />
  </DateField>
);

export const TimeFields = ({ type, form, endOnly }) => (
  <>
    {!endOnly && <TimeField label="Time" shortcuts={STARTS} {...form.field('startAt')} />}
    {TRACKER[type].ends && (
      <TimeField
        label="End time"
        optional
        hint="Leave empty while still asleep."
        shortcuts={ENDS}
        {...form.field('endAt')}
      />
    )}
  </>
);
