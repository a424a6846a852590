import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TrackerTicks } from '../../components/ChildFields';
import { Label } from '../../components/Label';
import { useOnce } from '../../context/useOnce.js';
import { store } from '../../services/record.js';
import { saveChild } from '../../services/store/changes.js';
import { Step } from './Step';

export const FirstTrackersScreen = ({ route }) => {
  const [child, setChild] = useState(route.params.child);
  const once = useOnce();
  const start = () => once(() => store.write((view) => Boolean(saveChild(view, child))));
  return (
    <Step number={3} title="Choose trackers" footer={<Button label="Start" onPress={start} />}>
      <Card group>
        <Label tone="muted">
          What would you like to log for {child.name}? You can change this in Settings.
        </Label>
        <TrackerTicks values={child} onChange={(changes) => setChild({ ...child, ...changes })} />
      </Card>
    </Step>
  );
};
