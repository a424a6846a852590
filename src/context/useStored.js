import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useMemo, useState, useSyncExternalStore } from 'react';
import { store } from '../services/record.js';
import { watchQuery } from '../services/store/watchQuery.js';

/** The chosen tab is not one, even under a form: it shows again as soon as the form saves. */
const isBackgroundTab = (navigation, route) => {
  const state = navigation?.getState();
  return state?.type === 'tab' && state.routes[state.index].key !== route.key;
};

/**
 * The result of `query(view)`, kept current as the store changes. It is undefined until first loaded,
 * and while new `deps` load, the result for the old ones stays.
 */
export const useStored = (query, deps) => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const [shown] = useState(() => ({ pass: null }));
  const start = () => watchQuery(store, query, shown, () => isBackgroundTab(navigation, route));
  // The caller's deps stand for the query, and are linted there.
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo
  const watch = useMemo(start, deps);
  const pass = useSyncExternalStore(watch.subscribe, watch.current);
  if (pass?.error) throw pass.error;
  return pass?.value;
};
