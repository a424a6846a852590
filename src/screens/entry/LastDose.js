import { Shortcuts } from '../../components/Choices';
import { Label } from '../../components/Label';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { lastDoseText } from '../../rules/snapshot.js';
import { nameKey } from '../../rules/wording.js';
import { entriesTagged } from '../../services/store/queries.js';

/** When this child last had the named medicine, how much, and from whom. */
export const LastDose = ({ childId, name, editingId, onUse }) => {
  const family = useFamily();
  const key = nameKey(name);
  const doses = useStored((view) => entriesTagged(view, childId, `dose:${key}`, 2), [childId, key]);
  const last = doses?.find(({ id, data }) => id !== editingId && nameKey(data.name) === key);
  if (!last) return null;
  const { dose } = last.data;
  return (
    <>
      <Label size="small">{lastDoseText(last, family)}</Label>
      <Shortcuts items={dose ? [{ label: `Same as last: ${dose}`, onPress: () => onUse(dose) }] : []} />
    </>
  );
};
