import { useFamily } from '../context/FamilyContext';
import { mayAdd } from '../rules/roles.js';
import { ENTRY_TYPES, TRACKERS } from '../rules/trackers.js';
import { Button } from './Button';
import { LinkRow } from './Rows';
import { Sheet } from './Sheet';

/** Asks which type of entry to add. The child's visible trackers come first. */
export const TrackerSheet = ({ title = 'Add an entry', types = ENTRY_TYPES, onChoose, onClose }) => {
  const { me, child } = useFamily();
  const isShown = ({ type }) => child.visibleTrackers.includes(type);
  const trackers = TRACKERS.filter(({ type }) => types.includes(type) && mayAdd(me, type)).sort(
    (a, b) => isShown(b) - isShown(a),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {trackers.map(({ type, label, icon, hue }) => (
        <LinkRow
          key={type}
          label={label}
          icon={icon}
          hue={hue}
          onPress={() => {
            onClose();
            onChoose(type);
          }}
        />
      ))}
      <Button quiet label="Cancel" onPress={onClose} />
    </Sheet>
  );
};
