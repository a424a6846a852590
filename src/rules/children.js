import { daysBetween } from './days.js';
import { recordErrors } from './records.js';

// A birth more than 20 weeks early or 5 weeks late is a slip of the month or the year.
const MOST_DAYS_EARLY = 140;
const MOST_DAYS_LATE = 35;

/** Reads the child form. Gives `{ child, errors }`, where `errors` has a message per field. */
export const readChildForm = (values, today) => {
  const child = {
    ...values,
    name: values.name.trim(),
    dueDate: values.dueDate || null,
    sex: values.sex || null,
  };
  const errors = recordErrors('child', { id: 'new', updatedAt: `${today}T00:00Z`, ...child });
  if (!errors.birthDate && child.birthDate > today) errors.birthDate = 'The birth date is in the future.';
  if (child.dueDate && !errors.birthDate && !errors.dueDate) {
    const early = daysBetween(child.birthDate, child.dueDate);
    if (early > MOST_DAYS_EARLY || early < -MOST_DAYS_LATE) {
      errors.dueDate = 'The due date is too far from the birth date. Check the month and year.';
    }
  }
  return { child, errors };
};
