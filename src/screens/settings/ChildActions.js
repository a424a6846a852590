import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { useConfirm } from '../../components/Sheet';
import { tell } from '../../context/notices.js';
import { useIsShared } from '../../context/useSharing.js';
import { useOnce } from '../../context/useOnce.js';
import { deleteChildForGood, setArchived } from '../../services/children.js';

/** `leave` closes the screen. */
export const ChildActions = ({ child: { id, name, archived }, leave }) => {
  const shared = useIsShared();
  const [question, confirm] = useConfirm();
  const once = useOnce();

  const archive = async () => {
    await setArchived(id, !archived);
    tell(archived ? `${name} is back on Today` : `${name} is archived`);
  };

  const erase = async () => {
    const where = shared ? 'this phone, the family server and every member’s phone' : 'this phone';
    const text = `All of ${name}’s entries, photos, stories, milestones, goals and visits will be erased from ${where}. This cannot be undone. To keep them, archive ${name} or export first.`;
    if (!(await confirm({ title: `Delete ${name}?`, text, action: `Delete ${name}` }))) return false;
    // A long record takes a while to erase, but the child is gone from the first write on.
    leave();
    await deleteChildForGood(id);
    tell(`${name}’s record is deleted`);
    return true;
  };

  return (
    <Card group>
      <Field hint="An archived child is hidden from Today and the other tabs, and the whole record is kept.">
        <Button
          quiet
          icon="archive-outline"
          label={archived ? 'Unarchive' : 'Archive'}
          onPress={() => once(archive)}
        />
      </Field>
      <Button quiet danger icon="trash-can-outline" label="Delete child" onPress={() => once(erase)} />
      {question}
    </Card>
  );
};
