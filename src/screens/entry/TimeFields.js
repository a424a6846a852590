import { Shortcuts } from '../../components/Choices';
import { DateField } from '../../components/DateField';
import { useFamily } from '../../context/FamilyContext';
import { MINUTE, isPlainDate, localDate, middayOf, toIso, toMs } from '../../rules/days.js';
import { TRACKER } from '../../rules/trackers.js';

const minutesAgo = (minutes) => toIso(Date.now() - minutes * MINUTE);

const STARTS = [
  [5, '5 min ago'],
  [15, '15 min ago'],
  [30, '30 min ago'],
];
const ENDS = [
  [0, 'Ended now'],
  [15, 'Ended 15 min ago'],
];

const TimeField = ({ shortcuts, ...field }) => (
  <DateField withTime {...field}>
    <Shortcuts
      items={shortcuts.map(([minutes, label]) => ({
        label,
        onPress: () => field.onChange(minutesAgo(minutes)),
      }))}
    />
  </DateField>
);

/** For an entry that has a date and no time. A half-typed date passes through, to be refused on saving. */
export const DayField = ({ form }) => {
  const { timeZone } = useFamily().prefs;
  const { value, error, onChange } = form.field('startAt');
  return (
    <DateField
      label="Date"
      value={Number.isNaN(toMs(value)) ? value : localDate(value, timeZone)}
      error={error && 'Choose today or an earlier day.'}
      onChange={(date) => onChange(isPlainDate(date) ? middayOf(date, timeZone, Date.now()) : date)}
    />
  );
};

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
