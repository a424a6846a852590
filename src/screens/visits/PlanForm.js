import { useState } from 'react';
import { Button, RoundButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { useConfirm } from '../../components/Sheet';
import { useLeaveGuard } from '../../components/useLeaveGuard.js';
import { useFamily } from '../../context/FamilyContext';
import { tell } from '../../context/notices.js';
import { useOnce } from '../../context/useOnce.js';
import { useStored } from '../../context/useStored.js';
import { recordErrors } from '../../rules/records.js';
import { store } from '../../services/record.js';
import { saveRecord } from '../../services/store/changes.js';
import { amendPlan, deletePlan } from '../../services/store/plans.js';
import { findRecord } from '../../services/store/shelves.js';

/**
 * Adds a goal or a visit starting from `blank`, or with `id` edits and deletes one. `fields(field)` draws
 * the controls, and `alsoWrite(view, record)` joins the write that saves.
 */
export const PlanForm = ({ entity, id, title, blank, fields, alsoWrite, deleteText }) => {
  const { child, today } = useFamily();
  const stored = useStored((view) => (id ? findRecord(view, entity, id) : null), [entity, id]);
  const [edits, setEdits] = useState({});
  const [tries, setTries] = useState(0);
  const [question, leave] = useLeaveGuard(Object.keys(edits).length > 0);
  const [confirmation, confirm] = useConfirm();
  const once = useOnce();
  if (stored === undefined) return <Page title={title} />;

  const values = { ...blank, childId: child.id, ...stored, ...edits };
  const typed = Object.fromEntries(Object.entries(edits).map(([key, text]) => [key, text.trim()]));
  const errors = recordErrors(entity, { id: 'new', updatedAt: `${today}T00:00Z`, ...values, ...typed });
  const field = (key) => ({
    value: values[key] ?? '',
    error: tries ? errors[key] : undefined,
    onChange: (value) => setEdits((old) => ({ ...old, [key]: value })),
  });

  const save = async () => {
    setTries(tries + 1);
    if (Object.keys(errors).length) return false;
    await store.write((view) => {
      const saved = id
        ? amendPlan(view, entity, id, () => typed)
        : saveRecord(view, entity, { ...values, ...typed });
      alsoWrite?.(view, saved);
    });
    leave();
    tell(`${child.name}: ${entity} saved`);
    return true;
  };

  const remove = async () => {
    const sure = await confirm({
      title: `Delete this ${entity}?`,
      text: deleteText,
      action: `Delete ${entity}`,
    });
    if (!sure) return false;
    await store.write((view) => deletePlan(view, entity, id));
    leave();
    tell(`${child.name}: ${entity} deleted`);
    return true;
  };

  return (
    <Page
      title={title}
      lastTry={tries}
      actions={id && <RoundButton label="Delete" icon="trash-can-outline" onPress={() => once(remove)} />}
      footer={<Button label="Save" onPress={() => once(save)} />}
    >
      <Card group>{fields(field)}</Card>
      {question}
      {confirmation}
    </Page>
  );
};
