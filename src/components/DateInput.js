import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useFamily } from '../context/FamilyContext';
import { instantOf, localDate, toIso } from '../rules/days.js';
import { dateText, momentText } from '../rules/wording.js';
import { Button, RoundButton } from './Button';
import { Row } from './Card';
import { useFieldStyles } from './Field';
import { Label } from './Label';
import { Sheet } from './Sheet';
import { Tap } from './Tap';

/** A plain date, or with `withTime` an instant. Empty is ''. */
export const DateInput = ({ label, value, onChange, withTime, optional, error }) => {
  const { prefs, today } = useFamily();
  const fieldStyles = useFieldStyles();
  const [spun, setSpun] = useState(null);
  const choose = (date) => onChange(withTime ? toIso(date) : localDate(date, prefs.timeZone));

  const open = () => {
    const start = value
      ? new Date(withTime ? value : instantOf(`${value}T12:00`, prefs.timeZone))
      : new Date();
    if (Platform.OS === 'ios') return setSpun(start);
    // Android has one dialog for the date and another for the time.
    const ask = (mode, from, then) =>
      DateTimePickerAndroid.open({
        mode,
        value: from,
        is24Hour: !prefs.hour12,
        onValueChange: (_, date) => then(date),
      });
    return ask('date', start, withTime ? (day) => ask('time', day, choose) : choose);
  };

  const text = value ? (withTime ? momentText(value, today, prefs) : dateText(value, prefs)) : 'Not set';
  return (
    <Row>
      <Tap
        aria-label={label}
        aria-valuetext={text}
        style={[fieldStyles.box, styles.value, error && fieldStyles.wrong]}
        onPress={open}
      >
        <Label tone={value ? 'ink' : 'muted'}>{text}</Label>
      </Tap>
      {optional && Boolean(value) && (
        <RoundButton label={`Clear ${label.toLowerCase()}`} icon="close" onPress={() => onChange('')} />
      )}
      {spun && (
        <Sheet title={label} onClose={() => setSpun(null)}>
          <DateTimePicker
            value={spun}
            mode={withTime ? 'datetime' : 'date'}
            display="spinner"
            onValueChange={(_, date) => setSpun(date)}
          />
          <Button
            label="Done"
            onPress={() => {
              choose(spun);
              setSpun(null);
            }}
          />
        </Sheet>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({ value: { flex: 1, justifyContent: 'center' } });
