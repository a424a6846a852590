import { useState } from 'react';
import { RADIUS, SPACE } from '../constants/theme.js';
import { useFamily } from '../context/FamilyContext';
import { themed, usePalette } from '../context/LookContext';
import { HOUR, isPlainDate, localDate, shiftDate } from '../rules/days.js';
import { dayText } from '../rules/wording.js';
import { useNow } from '../context/clock.js';
import { Button, RoundButton } from './Button';
import { Row } from './Card';
import { DateField } from './DateField';
import { Icon } from './Icon';
import { Label } from './Label';
import { Sheet } from './Sheet';
import { Tap } from './Tap';

const DaySheet = ({ date, lastDate, onChoose, onClose }) => {
  const { today } = useFamily();
  const [typed, setTyped] = useState(date);
  const fits = isPlainDate(typed) && typed <= lastDate;
  return (
    <Sheet title="Go to a day" onClose={onClose}>
      <DateField
        label="Day"
        value={typed}
        onChange={setTyped}
        error={!fits && 'Choose today or an earlier day.'}
      />
      <Button label="Show this day" disabled={!fits} onPress={() => onChoose(typed)} />
      <Button quiet label="Back to today" onPress={() => onChoose(today)} />
    </Sheet>
  );
};

/** A date pill between "Previous day" and "Next day". */
export const DayStepper = ({ date, onChange }) => {
  const { today, prefs } = useFamily();
  const [styles, palette] = [useStyles(), usePalette()];
  const [asking, setAsking] = useState(false);
  // An entry may be up to an hour ahead, which late in the evening is tomorrow.
  const lastDate = localDate(useNow() + HOUR, prefs.timeZone);
  const text = dayText(date, today, prefs);
  const choose = (day) => {
    setAsking(false);
    onChange(day);
  };
  return (
    <Row>
      <RoundButton label="Previous day" icon="chevron-left" onPress={() => onChange(shiftDate(date, -1))} />
      <Tap aria-label={`Choose a day, showing ${text}`} style={styles.pill} onPress={() => setAsking(true)}>
        <Icon name="calendar-outline" color={palette.blue.solid} />
        <Label bold style={styles.text}>
          {text}
        </Label>
      </Tap>
      <RoundButton
        label="Next day"
        icon="chevron-right"
        disabled={date >= lastDate}
        onPress={() => onChange(shiftDate(date, 1))}
      />
      {asking && (
        <DaySheet date={date} lastDate={lastDate} onChoose={choose} onClose={() => setAsking(false)} />
      )}
    </Row>
  );
};

const useStyles = themed((palette) => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  text: { flexShrink: 1 },
}));
