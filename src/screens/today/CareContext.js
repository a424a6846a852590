import { createContext, useContext, useMemo } from 'react';
import { useNow } from '../../context/clock.js';
import { useFamily } from '../../context/FamilyContext';
import { useStored } from '../../context/useStored.js';
import { careToday } from '../../services/store/care.js';
import { milkStock } from '../../services/store/queries.js';

const CareContext = createContext(null);
const NOT_LOADED = { entries: [], wakings: [], running: [], latest: {}, doses: [] };

const careOfAll = (view, { children, everyChild, today, timeZone }) => ({
  byChild: new Map(children.map((child) => [child.id, careToday(view, child, today, timeZone)])),
  stock: children.some(({ visibleTrackers }) => visibleTrackers.includes('milkStorage'))
    ? milkStock(
        view,
        everyChild.map(({ id }) => id),
      )
    : [],
});

/** Holds every child's day, so that a save or a tick draws only the parts of Today that show it. */
export const CareProvider = ({ children: screen }) => {
  const { children, everyChild, prefs, today } = useFamily();
  const { timeZone } = prefs;
  const now = useNow();
  const stored = useStored(
    (view) => careOfAll(view, { children, everyChild, today, timeZone }),
    [children, everyChild, today, timeZone],
  );
  const care = useMemo(
    () => stored && { careOf: ({ id }) => stored.byChild.get(id) ?? NOT_LOADED, stock: stored.stock, now },
    [stored, now],
  );
  return care ? <CareContext value={care}>{screen}</CareContext> : null;
};

/** `{ careOf(child), stock, now }` */
export const useCare = () => useContext(CareContext);
