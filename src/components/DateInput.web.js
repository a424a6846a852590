import { useState } from 'react';
import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { SPACE } from '../constants/theme.js';
import { useFamily } from '../context/FamilyContext';
import { instantOf, isPlainDate, wallTime } from '../rules/days.js';
import { Row } from './Card';
import { useFieldStyles } from './Field';
import { useIsCramped } from './useIsCramped.js';

// Not empty, so that a half-typed date is refused and not quietly dropped.
const UNFINISHED = 'unfinished';

const BrowserInput = (props) => createElement('input', props);

/** A plain date, or with `withTime` an instant. Empty is ''. */
export const DateInput = ({ label, value, onChange, withTime, error }) => {
  const { timeZone } = useFamily().prefs;
  const [fieldStyles, cramped] = [useFieldStyles(), useIsCramped()];
  const [typed, setTyped] = useState('');
  const shown = value === UNFINISHED ? typed : withTime && value ? wallTime(value, timeZone) : value;

  const read = ({ target }) => {
    const text = target.value.slice(0, 16);
    if (text && text === shown) return;
    setTyped(target.value);
    const next = isPlainDate(text.split('T')[0])
      ? withTime
        ? instantOf(text, timeZone)
        : text
      : text || target.validity.badInput
        ? UNFINISHED
        : '';
    if (next !== value) onChange(next);
  };

  return (
    <Row>
      <BrowserInput
        type={withTime ? 'datetime-local' : 'date'}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={shown}
        onChange={read}
        onBlur={read}
        style={[
          fieldStyles.box,
          fieldStyles.input,
          styles.border,
          cramped && styles.tight,
          error && fieldStyles.wrong,
        ]}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  border: { borderStyle: 'solid', boxSizing: 'border-box' },
  // Leaves room for AM or PM.
  tight: { paddingHorizontal: SPACE.xs + 2, letterSpacing: -0.5 },
});
