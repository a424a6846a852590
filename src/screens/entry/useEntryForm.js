import { useState } from 'react';
import { useFamily } from '../../context/FamilyContext';
import { formFields, formValues, readEntryForm } from '../../rules/entryForm.js';
import { isRunning } from '../../rules/timers.js';

const ASKED_END = {
  sleep: { endAt: 'This sleep began over 16 hours ago. When did it end?' },
  nursing: { minutesLeft: 'This timer has run for over 16 hours. How many minutes was the feed?' },
};

/**
 * The state of the entry form. `edits` holds only what was touched: shared fields under `all`, and
 * a sibling's own dose or side under that child's id.
 */
export const useEntryForm = (base, { askEnd, resume }) => {
  const { children, everyChild, prefs } = useFamily();
  const { units } = prefs;
  const [edits, setEdits] = useState(resume?.edits ?? {});
  const [pickedIds, setChildIds] = useState(resume?.childIds ?? [base.childId]);
  const [jpeg, setJpeg] = useState(null);
  const [checkedAt, setCheckedAt] = useState(() => (askEnd ? Date.now() : null));

  // A child may be deleted or unshared while the form is open. It carries on for those who are left.
  const isHere = (childId) => everyChild.some(({ id }) => id === childId);
  const childIds = pickedIds.filter(isHere);
  const nobodyLeft = !childIds.length && (pickedIds.length > 0 || children.length < 2);

  const ownKeys = formFields(base.type)
    .filter(({ perChild }) => perChild)
    .map(({ key }) => key);
  const isSibling = (childId) => !base.id && childId !== base.childId;
  const slotOf = (childId, key) => (isSibling(childId) && ownKeys.includes(key) ? childId : 'all');

  // A dose or a side is never copied to a sibling.
  const baseOf = (childId) =>
    isSibling(childId)
      ? { ...base, childId, data: { ...base.data, ...Object.fromEntries(ownKeys.map((key) => [key, null])) } }
      : base;

  const valuesOf = (childId) => {
    const shared = Object.entries(edits.all ?? {}).filter(([key]) => slotOf(childId, key) === 'all');
    return { ...formValues(baseOf(childId), units), ...Object.fromEntries(shared), ...edits[childId] };
  };

  const readAll = (now) => {
    const results = childIds.map((childId) => {
      const { entry, errors } = readEntryForm(baseOf(childId), valuesOf(childId), { units, now });
      if (askEnd && isRunning(entry)) Object.assign(errors, ASKED_END[base.type]);
      if (base.type === 'photo' && !jpeg && !base.id) errors.photoId = 'Take or choose a photo.';
      return [childId, { entry: { timeZone: prefs.zoneName, ...entry, childId }, errors }];
    });
    return new Map(results);
  };
  const checked = checkedAt && readAll(checkedAt);

  return {
    edits,
    childIds,
    setChildIds,
    childGone: nobodyLeft || (Boolean(base.id) && !isHere(base.childId)),
    jpeg,
    setJpeg,
    checkedAt,
    hasErrors: Boolean(checked) && [...checked.values()].some(({ errors }) => Object.keys(errors).length),
    /** The value, error and onChange of one field. */
    field: (key, childId = childIds[0] ?? base.childId) => ({
      value: valuesOf(childId)[key],
      error: checked?.get(childId)?.errors[key],
      onChange: (value) => {
        const slot = slotOf(childId, key);
        setEdits((old) => ({ ...old, [slot]: { ...old[slot], [key]: value } }));
      },
    }),
    /** One entry per chosen child, or null after showing what is wrong. */
    read: () => {
      const now = Date.now();
      const results = [...readAll(now).values()];
      if (results.length && results.every(({ errors }) => !Object.keys(errors).length)) {
        return results.map(({ entry }) => entry);
      }
      setCheckedAt(now);
      return null;
    },
  };
};
