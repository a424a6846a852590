import { createContext, useContext, useMemo } from 'react';
import { useNow } from '../../context/clock.js';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { familyToday } from '../../services/store/care.js';

const CareContext = createContext(null);
const NOT_LOADED = { entries: [], wakings: [], running: [], latest: {}, doses: [] };

/** Holds every child's day, so that a save or a tick draws only the parts of Today that show it. */
export const CareProvider = ({ children: screen }) => {
  const { prefs, today } = useFamily();
  const { timeZone } = prefs;
  const now = useNow();
  const stored = useStored((view) => familyToday(view, today, timeZone), [today, timeZone]);
  const care = useMemo(
    () => stored && { careOf: ({ id }) => stored.byChild.get(id) ?? NOT_LOADED, stock: stored.stock, now },
    [stored, now],
  );
  return care ? <CareContext value={care}>{screen}</CareContext> : null;
};

/** `{ careOf(child), stock, now }` */
export const useCare = () => useContext(CareContext);
