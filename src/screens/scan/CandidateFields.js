import { useState } from 'react';
import { DateField } from '../../components/DateField';
import { LinkRow } from '../../components/Rows';
import { TrackerField } from '../../components/TrackerField';
import { TrackerSheet } from '../../components/TrackerSheet';
import { formFields } from '../../rules/entryForm.js';
import { CANDIDATE_TYPES } from '../../rules/review.js';
import { TRACKER } from '../../rules/trackers.js';

export const CandidateFields = ({ candidate: { type, values, errors }, onChange }) => {
  const [choosing, setChoosing] = useState(false);
  const { label, icon, hue, ends } = TRACKER[type];
  const control = (key) => ({
    value: values[key],
    error: errors[key],
    onChange: (value) => onChange({ edits: { [key]: value } }),
  });
  return (
    <>
      <LinkRow label="Type" detail={label} icon={icon} hue={hue} onPress={() => setChoosing(true)} />
      <DateField withTime label="Time" {...control('startAt')} />
      {ends && <DateField withTime label="End time" {...control('endAt')} />}
      {formFields(type).map((field) => (
        <TrackerField key={field.key} field={field} {...control(field.key)} />
      ))}
      {choosing && (
        <TrackerSheet
          title="Change the type"
          types={CANDIDATE_TYPES}
          onChoose={(next) => onChange({ type: next })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};
