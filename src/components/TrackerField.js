import { useFamily } from '../context/FamilyContext';
import { isQuantity } from '../rules/trackers.js';
import { unitSymbol } from '../rules/units.js';
import { Row } from './Card';
import { Choices } from './Choices';
import { DateField } from './DateField';
import { Field, Input, TextField } from './Field';
import { CheckRow } from './Rows';

/** The control for one field of the tracker table. Its `value` is what rules/entryForm shows and reads. */
export const TrackerField = ({ field, label = field.label, children, ...control }) => {
  const { units } = useFamily().prefs;
  const { value, error, onChange } = control;
  if (field.kind === 'flag') return <CheckRow label={label} value={Boolean(value)} onChange={onChange} />;
  if (field.kind === 'choice') {
    const choose = (next) => onChange(next === value && !field.required ? '' : next);
    return <Choices label={label} options={field.options} {...control} onChange={choose} />;
  }
  if (field.kind === 'instant') {
    return (
      <DateField withTime optional label={label} hint={field.hint} {...control}>
        {children}
      </DateField>
    );
  }
  if (Array.isArray(value)) {
    const [pounds, ounces] = value;
    return (
      <Field label={label} error={error}>
        <Row>
          <Input
            label={label}
            unit="lb"
            inputMode="decimal"
            value={pounds}
            error={error}
            onChange={(text) => onChange([text, ounces])}
          />
          <Input
            label="Ounces"
            unit="oz"
            inputMode="decimal"
            value={ounces}
            error={error}
            onChange={(text) => onChange([pounds, text])}
          />
        </Row>
      </Field>
    );
  }
  const kind = isQuantity(field)
    ? { inputMode: 'decimal', unit: unitSymbol(field.kind, units) }
    : { multiline: field.multiline };
  return (
    <TextField label={label} {...kind} {...control}>
      {children}
    </TextField>
  );
};
