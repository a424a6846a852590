import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { splitVisits } from '../../rules/visits.js';
import { listRecords } from '../../services/store/queries.js';

/** The chosen child's `{ upcoming, past }` visits, or undefined until they are loaded. */
export const useVisits = () => {
  const { child, today, prefs } = useFamily();
  return useStored(
    (view) => splitVisits(listRecords(view, 'visit', child.id), today, prefs.timeZone),
    [child.id, today, prefs.timeZone],
  );
};
