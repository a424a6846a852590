import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { readLocale } from '../services/device/locale';
import { launch, watchForDamage } from '../services/launch.js';
import { store } from '../services/record.js';
import { KEYS } from '../services/store/layout.js';
import { currentMember, listRecords, settingsOf, visibleChildren } from '../services/store/queries.js';
import { watchWipes } from '../services/wipe.js';
import { useToday } from './clock.js';
import { dismissNotice } from './notices.js';
import { useStored } from './useStored.js';

const FamilyContext = createContext(null);

const useLocale = () => {
  const [locale, setLocale] = useState(readLocale);
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      const fresh = readLocale();
      setLocale((old) => (JSON.stringify(old) === JSON.stringify(fresh) ? old : fresh));
    });
    return () => listener.remove();
  }, []);
  return locale;
};

const peopleOf = (view) => {
  const everyChild = visibleChildren(view);
  return {
    me: currentMember(view),
    members: listRecords(view, 'member'),
    everyChild,
    children: everyChild.filter(({ archived }) => !archived),
  };
};

const OpenFamily = ({ lastChildId, children: content }) => {
  const people = useStored(peopleOf, []);
  const settings = useStored(settingsOf, []);
  const locale = useLocale();
  const today = useToday(locale.timeZone);
  const [chosenId, setChosenId] = useState(lastChildId);
  const units = settings?.units ?? locale.units;
  const prefs = useMemo(() => ({ ...locale, units }), [locale, units]);

  const family = useMemo(() => {
    if (!people?.me || !settings) return null;
    const selectChild = (childId) => {
      setChosenId(childId);
      // Remembering the choice is a courtesy: switching must work on a full disk too.
      store.write((view) => view.set(KEYS.chosen, { childId })).catch(() => {});
    };
    const child = people.children.find(({ id }) => id === chosenId) ?? people.children[0];
    return { ...people, child, selectChild, settings, prefs, today };
  }, [people, settings, chosenId, prefs, today]);

  return family && <FamilyContext value={family}>{content}</FamilyContext>;
};

export const FamilyProvider = ({ children }) => {
  const [state, setState] = useState({});
  useEffect(() => {
    const open = () =>
      launch().then(
        (lastChildId) => setState({ open: true, lastChildId }),
        (error) => setState({ error }),
      );
    // No screen, and no Undo, outlives the record that it was about.
    const close = () => {
      dismissNotice();
      setState({});
    };
    open();
    const stops = [watchForDamage(), watchWipes((begins) => (begins ? close() : open()))];
    return () => stops.forEach((stop) => stop());
  }, []);
  if (state.error) throw state.error;
  return state.open ? <OpenFamily lastChildId={state.lastChildId}>{children}</OpenFamily> : null;
};

/**
 * `{ me, members, children, everyChild, child, selectChild, settings, prefs, today }`. `children` leaves
 * out archived ones, and `child` is the chosen one of them.
 */
export const useFamily = () => {
  const family = useContext(FamilyContext);
  if (!family) throw new Error('useFamily needs a FamilyProvider above it');
  return family;
};
