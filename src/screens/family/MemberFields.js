import { useState } from 'react';
import { Choices, Ticks } from '../../components/Choices';
import { useFamily } from '../../context/FamilyContext';
import { recordErrors } from '../../rules/records.js';
import { ROLES, manages, seesEveryChild } from '../../rules/roles.js';
import { ROLE_HINTS } from './words.js';

const ROLE_OPTIONS = Object.entries(ROLES).map(([value, { label }]) => ({ value, label }));
const REACH = [
  { value: 'all', label: 'All children' },
  { value: 'some', label: 'Only some' },
];

/** `field` is spread on a TextField, and shows its error once the form is `checked`. */
export const useMemberName = (checked) => {
  const { me } = useFamily();
  const [value, onChange] = useState('');
  const error = recordErrors('member', { ...me, displayName: value.trim() }).displayName;
  return { isValid: !error, field: { value, onChange, autoCapitalize: 'words', error: checked && error } };
};

/** The state of AccessFields. `access` is `{ role, childIds }` as sync takes it, or null if no child is ticked. */
export const useAccess = (member) => {
  const { everyChild } = useFamily();
  const [edits, setEdits] = useState({});
  const values = {
    role: member.role,
    reach: seesEveryChild(member) ? 'all' : 'some',
    childIds: member.childIds,
    ...edits,
  };
  const ticked = everyChild.map(({ id }) => id).filter((id) => values.childIds.includes(id));
  const childIds = manages(values) || values.reach === 'all' ? 'all' : ticked;
  return {
    values,
    access: childIds === 'all' || childIds.length ? { role: values.role, childIds } : null,
    onChange: (changes) => setEdits((old) => ({ ...old, ...changes })),
  };
};

export const AccessFields = ({ values, access, onChange, checked }) => {
  const { everyChild } = useFamily();
  return (
    <>
      <Choices
        label="Role"
        options={ROLE_OPTIONS}
        value={values.role}
        hint={ROLE_HINTS[values.role]}
        onChange={(role) => onChange({ role })}
      />
      {!manages(values) && (
        <Choices
          label="Can see"
          options={REACH}
          value={values.reach}
          hint={values.reach === 'all' && 'This includes any child you add later.'}
          onChange={(reach) => onChange({ reach })}
        />
      )}
      {!manages(values) && values.reach === 'some' && (
        <Ticks
          label="Children"
          options={everyChild.map(({ id, name }) => ({ value: id, label: name }))}
          values={values.childIds}
          error={checked && !access && 'Choose at least one child.'}
          onChange={(childIds) => onChange({ childIds })}
        />
      )}
    </>
  );
};
