import { useEffect } from 'react';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { store } from '../../services/record.js';
import { openPack, visitsOf } from '../../services/store/plans.js';

/** The chosen child's `{ upcoming, past }` visits, or undefined until they are loaded. */
export const useVisits = () => {
  const { child, today, prefs } = useFamily();
  return useStored(
    (view) => visitsOf(view, child.id, today, prefs.timeZone),
    [child.id, today, prefs.timeZone],
  );
};

/** A pack takes four reads in a row, so the screen that leads to it fetches the next one ahead. */
export const useNextPackAhead = () => {
  const { child, today, prefs } = useFamily();
  useEffect(() => {
    const fetchNext = (view) => {
      const [next] = visitsOf(view, child.id, today, prefs.timeZone).upcoming;
      return next && openPack(view, next.id);
    };
    store.read(fetchNext).catch(() => {});
  }, [child.id, today, prefs.timeZone]);
};
