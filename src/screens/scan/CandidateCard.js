import { StyleSheet, View } from 'react-native';
import { Card, Fill, Row } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { CheckRow } from '../../components/Rows';
import { Tap } from '../../components/Tap';
import { SPACE } from '../../constants/theme.js';
import { useFamily } from '../../context/FamilyContext';
import { usePalette } from '../../context/LookContext';
import { localDate } from '../../rules/days.js';
import { describeEntry } from '../../rules/describe.js';
import { isInstant } from '../../rules/review.js';
import { TRACKER } from '../../rules/trackers.js';
import { clockText, dateText, dotted } from '../../rules/wording.js';
import { CandidateFields } from './CandidateFields';

/** The clock time, with its day unless that is the report's. */
const timeText = (instant, reportDate, prefs) => {
  const date = localDate(instant, prefs.timeZone);
  const clock = clockText(instant, prefs);
  return date === reportDate ? clock : `${clock} on ${dateText(date, prefs, 'day')}`;
};

const duplicateText = ({ type, startAt, source }, reportDate, prefs) =>
  `Possible duplicate of the ${source} ${TRACKER[type].label.toLowerCase()} at ${timeText(startAt, reportDate, prefs)}.`;

/** One line until it is `open`. A candidate that cannot be saved opens when ticked, to be put right. */
export const CandidateCard = ({ candidate, date, open, onOpen, onChange }) => {
  const { prefs } = useFamily();
  const palette = usePalette();
  const { entry, errors, complete, duplicate, ticked } = candidate;
  const { label, ends } = TRACKER[entry.type];
  const time = isInstant(entry.startAt) && timeText(entry.startAt, date, prefs);
  const describable = !ends || (time && entry.endAt > entry.startAt && isInstant(entry.endAt));
  const value = describable && describeEntry(entry, prefs, entry.startAt);
  const name = [label, time, value].filter(Boolean).join(', ');
  const tick = (on) => (complete ? onChange({ skipped: !on, despite: duplicate?.id }) : onOpen(true));

  return (
    <Card role="listitem" style={styles.card}>
      <Row>
        <Fill>
          <CheckRow name={name} label={dotted(time, label)} detail={value} value={ticked} onChange={tick} />
        </Fill>
        <Tap
          aria-label={`Edit ${name}`}
          aria-expanded={open}
          style={styles.edit}
          onPress={() => onOpen(!open)}
        >
          <Icon name={open ? 'check' : 'pencil-outline'} color={palette.blue.solid} />
        </Tap>
      </Row>
      {duplicate && (
        <Label size="small" style={[styles.reason, { color: palette.amber.solid }]}>
          {duplicateText(duplicate, date, prefs)}
        </Label>
      )}
      {!complete && !open && (
        <Label size="small" tone="error" style={styles.reason}>
          {[...new Set(Object.values(errors))].join(' ')}
        </Label>
      )}
      {open && (
        <View style={styles.fields}>
          <CandidateFields candidate={candidate} onChange={onChange} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs, paddingHorizontal: SPACE.md },
  edit: { alignItems: 'center', justifyContent: 'center' },
  reason: { paddingBottom: SPACE.xs },
  fields: { gap: SPACE.md, paddingVertical: SPACE.sm },
});
