import { useState } from 'react';
import { readChildForm } from '../rules/children.js';
import { USUAL_TYPES } from '../rules/trackers.js';
import { useFamily } from './FamilyContext';

const NEW_CHILD = { name: '', birthDate: '', visibleTrackers: USUAL_TYPES };

/** `read()` gives the child to save, or shows the errors and gives null. */
export const useChildForm = (stored = NEW_CHILD) => {
  const { today } = useFamily();
  const [edits, setEdits] = useState({});
  const [checked, setChecked] = useState(false);
  const values = { ...stored, dueDate: stored.dueDate ?? '', sex: stored.sex ?? '', ...edits };
  return {
    values,
    errors: checked ? readChildForm(values, today).errors : {},
    touched: Object.keys(edits).length > 0,
    onChange: (changes) => setEdits((old) => ({ ...old, ...changes })),
    read: () => {
      const { child, errors } = readChildForm(values, today);
      setChecked(true);
      return Object.keys(errors).length ? null : child;
    },
  };
};
