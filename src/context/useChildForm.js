import { useState } from 'react';
import { readChildForm } from '../rules/children.js';
import { USUAL_TYPES } from '../rules/trackers.js';
import { useFamily } from './FamilyContext';

const NEW_CHILD = { name: '', birthDate: '', visibleTrackers: USUAL_TYPES };

/** `read()` gives the child to save, or shows the errors and gives null. */
export const useChildForm = (stored = NEW_CHILD) => {
  const { today } = useFamily();
  const [edits, setEdits] = useState({});
  const [tries, setTries] = useState(0);
  const values = { ...stored, dueDate: stored.dueDate ?? '', sex: stored.sex ?? '', ...edits };
  return {
    values,
    tries,
    errors: tries ? readChildForm(values, today).errors : {},
    touched: Object.keys(edits).length > 0,
    onChange: (changes) => setEdits((old) => ({ ...old, ...changes })),
    read: () => {
      const { child, errors } = readChildForm(values, today);
      setTries(tries + 1);
      return Object.keys(errors).length ? null : child;
    },
  };
};
