import { DateInput } from './DateInput';
import { Field } from './Field';

export const DateField = ({ hint, children, ...rest }) => (
  <Field label={rest.label} hint={hint} error={rest.error}>
    <DateInput {...rest} />
    {children}
  </Field>
);
