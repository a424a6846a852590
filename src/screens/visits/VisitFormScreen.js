import { Choices } from '../../components/Choices';
import { DateField } from '../../components/DateField';
import { TextField } from '../../components/Field';
import { VISIT_KINDS, optionsOf } from '../../rules/visits.js';
import { linkVisit } from '../../services/store/plans.js';
import { PlanForm } from './PlanForm';

const NEW_VISIT = { kind: 'pediatric', at: '', provider: '', notes: '' };

const fields = (field) => (
  <>
    <Choices label="Kind" options={optionsOf(VISIT_KINDS)} {...field('kind')} />
    <DateField withTime label="Time" {...field('at')} />
    <TextField label="Provider" hint="The doctor, therapist or clinic. Optional." {...field('provider')} />
    <TextField multiline label="Note" {...field('notes')} />
  </>
);

/** Opens with `{ visitId }` to edit, or with `{ goalId }` to add a visit that is linked to that goal. */
export const VisitFormScreen = ({ route }) => {
  const { visitId, goalId } = route.params ?? {};
  return (
    <PlanForm
      entity="visit"
      id={visitId}
      title={visitId ? 'Edit visit' : 'Add a visit'}
      blank={NEW_VISIT}
      fields={fields}
      alsoWrite={goalId && ((view, visit) => linkVisit(view, goalId, visit.id, true))}
      deleteText="Its notes and questions are deleted too. Pinned observations stay in the Timeline."
    />
  );
};
