import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Label } from '../../components/Label';
import { LinkRow } from '../../components/Rows';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { MEASURES, growthPoints } from '../../rules/growth.js';
import { mayAdd } from '../../rules/roles.js';
import { quantityText, unitSymbol } from '../../rules/units.js';
import { counted, dateText } from '../../rules/wording.js';
import { measurementsOf } from '../../services/store/measurements.js';
import { GrowthChart } from './GrowthChart';

const OPTIONS = MEASURES.map(({ key, label }) => ({ value: key, label }));

export const ChartCard = () => {
  const navigation = useNavigation();
  const { me, child, prefs } = useFamily();
  const [chosen, setChosen] = useState(OPTIONS[0].value);
  const measure = MEASURES.find(({ key }) => key === chosen);
  const all = useStored((view) => measurementsOf(view, child.id), [child.id]);
  const points = useMemo(() => all && growthPoints(all, measure, child, prefs), [all, measure, child, prefs]);
  const pointText = ({ metric, date }) =>
    `${quantityText(measure.kind, metric, prefs.units)} on ${dateText(date, prefs)}`;
  const summary = () => {
    const [first, last] = [points[0], points.at(-1)].map(pointText);
    const span = points.length > 1 ? `from ${first} to ${last}` : first;
    return `${measure.label} against age: ${counted(points.length, 'measurement')}, ${span}`;
  };

  return (
    <Card group title="Measurements">
      <Choices name="Measure" options={OPTIONS} value={chosen} onChange={setChosen} />
      {points?.length > 0 && (
        <>
          <Label bold>{`Latest: ${pointText(points.at(-1))}`}</Label>
          <GrowthChart points={points} unit={unitSymbol(measure.kind, prefs.units)} label={summary()} />
        </>
      )}
      {points?.length === 0 && (
        <Label size="small" tone="muted">
          {`The chart starts with the first ${measure.label.toLowerCase()} measurement.`}
        </Label>
      )}
      {all?.length > 0 && (
        <LinkRow label="All measurements" onPress={() => navigation.navigate('Measurements')} />
      )}
      {mayAdd(me, 'measurement') && (
        <Button
          icon="plus"
          label="Add measurement"
          onPress={() => navigation.navigate('Entry', { type: 'measurement' })}
        />
      )}
    </Card>
  );
};
