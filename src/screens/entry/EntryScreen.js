import { useState } from 'react';
import { BlankCard } from '../../components/Card';
import { Page } from '../../components/Page';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { toIso } from '../../rules/days.js';
import { startingData } from '../../rules/suggestions.js';
import { recentEntries } from '../../services/store/queries.js';
import { findRecord } from '../../services/store/shelves.js';
import { EntryForm } from './EntryForm';

/**
 * Opens with `{ entryId }` to edit, or with `{ type, preset }` to add, where `preset` is any part of the
 * new entry. `askEnd` asks when a forgotten timer ended, and `resume` brings back a form that was left.
 * `pinTo` names the goal or the Visit Pack that a new entry is for.
 */
export const EntryScreen = ({ route: { params } }) => {
  const { child } = useFamily();
  const { entryId, preset } = params;
  const [openedAt] = useState(() => toIso(Date.now()));
  const [childId] = useState(preset?.childId ?? child?.id);
  const found = useStored(
    (view) => {
      const entry = entryId && findRecord(view, 'entry', entryId);
      const type = entry?.type ?? params.type;
      return { entry, recent: type ? recentEntries(view, entry?.childId ?? childId, type) : [] };
    },
    [entryId, params.type, childId],
  );
  // The form stays as it was if its entry is deleted while it is open, here or on another phone.
  const [kept, setKept] = useState(null);
  if (found && (entryId ? found.entry && found !== kept : !kept)) setKept(found);

  if (!found) return null;
  if (entryId && !found.entry && !kept) {
    return (
      <Page title="Entry">
        <BlankCard
          icon="trash-can-outline"
          title="This entry was deleted"
          hint="Go back to see the others."
        />
      </Page>
    );
  }
  if (!kept) return null;
  const { entry, recent } = kept;
  const base = entry ?? {
    type: params.type,
    childId,
    startAt: openedAt,
    ...preset,
    data: { ...startingData(params.type, recent), ...preset?.data },
  };
  return <EntryForm base={base} recent={recent} params={params} />;
};
