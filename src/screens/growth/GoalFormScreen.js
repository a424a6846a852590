import { TextField } from '../../components/Field';
import { PlanForm } from '../visits/PlanForm';

const NEW_GOAL = { title: '', status: 'active', evidenceIds: [], visitIds: [] };

/** Opens with `{ goalId }` to edit. */
export const GoalFormScreen = ({ route }) => {
  const goalId = route.params?.goalId;
  return (
    <PlanForm
      entity="goal"
      id={goalId}
      title={goalId ? 'Edit goal' : 'Add a goal'}
      blank={NEW_GOAL}
      deleteText="Its photos, notes and visits stay in the record."
      fields={(field) => (
        <TextField label="Title" hint="For example: drinks from an open cup." {...field('title')} />
      )}
    />
  );
};
