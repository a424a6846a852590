import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { Label } from '../../components/Label';
import { SwitchRow } from '../../components/Rows';
import { useFamily } from '../../context/FamilyContext';
import { attempt } from '../../context/notices.js';
import { TRACKERS } from '../../rules/trackers.js';
import { store } from '../../services/record.js';
import { saveChild } from '../../services/store/changes.js';
import { findRecord } from '../../services/store/shelves.js';

const showTracker = (view, childId, type, shown) => {
  const child = findRecord(view, 'child', childId);
  const others = child.visibleTrackers.filter((other) => other !== type);
  saveChild(view, { ...child, visibleTrackers: shown ? [...others, type] : others });
};

export const TrackerSwitches = () => {
  const { child } = useFamily();
  return (
    <Card group title={`Trackers for ${child.name}`}>
      <ChildSwitcher />
      <Label size="small" tone="muted">
        A hidden tracker leaves Today. Its past entries stay in the Timeline.
      </Label>
      <View>
        {TRACKERS.map(({ type, plural }) => (
          <SwitchRow
            key={type}
            label={`Show ${plural}`}
            value={child.visibleTrackers.includes(type)}
            onChange={(shown) =>
              attempt(() => store.write((view) => showTracker(view, child.id, type, shown)))
            }
          />
        ))}
      </View>
    </Card>
  );
};
