const HIDDEN_WAIT = 300;

/**
 * Keeps a query's result current, in the shape that React's useSyncExternalStore takes. `current()`
 * gives `{ value }` or `{ error }`; until the first result, it gives whatever the watch before this one
 * left in `shown.pass`. While `isHidden()`, a refresh waits a moment, so that a screen out of sight
 * never delays the one in front.
 */
export const watchQuery = (store, query, shown, isHidden) => {
  let pass = store.peek(query);
  let seenVersion = store.version();

  const subscribe = (onChange) => {
    let [latest, waiting, loading] = [0, null, false];
    const refresh = () => {
      const turn = (latest += 1);
      const publish = (next) => {
        if (turn !== latest) return;
        [pass, seenVersion, loading] = [next, store.version(), false];
        onChange();
      };
      const ready = store.peek(query);
      loading = !ready;
      if (ready) publish(ready);
      else store.trace(query).then(publish, (error) => publish({ error, keys: new Set() }));
    };
    const unsubscribe = store.subscribe((keys) => {
      if (!loading && keys && ![...keys].some((key) => pass.keys.has(key))) return;
      clearTimeout(waiting);
      if (isHidden()) waiting = setTimeout(refresh, HIDDEN_WAIT);
      else refresh();
    });
    if (!pass || seenVersion !== store.version()) refresh();
    return () => {
      latest += 1;
      clearTimeout(waiting);
      unsubscribe();
    };
  };

  return { subscribe, current: () => (shown.pass = pass ?? shown.pass) };
};
