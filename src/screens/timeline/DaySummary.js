import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { Sums } from '../../components/Sums';
import { SPACE } from '../../constants/theme.js';
import { useFamily } from '../../context/FamilyContext';
import { feedSums } from '../../rules/snapshot.js';
import { dayTotals, ofType } from '../../rules/totals.js';
import { clockText, counted, durationText } from '../../rules/wording.js';

/** The day's totals, and the end of a sleep that counts toward the day before. */
export const DaySummary = ({ day, filter, now }) => {
  const { prefs } = useFamily();
  const [entries, wakings] = [day.entries, day.wakings].map((list) => (filter ? ofType(list, filter) : list));
  const totals = dayTotals(entries, now);
  const sums = [
    ...feedSums(totals, prefs),
    totals.sleepMinutes && `${durationText(totals.sleepMinutes)} of sleep`,
    totals.diapers && counted(totals.diapers, 'diaper'),
  ].filter(Boolean);
  if (!sums.length && !wakings.length) return null;
  return (
    <Card role="listitem" style={styles.card}>
      {sums.length > 0 && <Sums items={sums} />}
      {wakings.map(({ id, endAt }) => (
        <Label key={id} size="small" tone="muted">
          {`Woke at ${clockText(endAt, prefs)}. That sleep counts toward the day before.`}
        </Label>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: SPACE.xs, paddingVertical: SPACE.md } });
