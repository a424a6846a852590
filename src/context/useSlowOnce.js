import { useState } from 'react';
import { useOnce } from './useOnce.js';

/** `useOnce` for an action that waits on the network. Gives `[busy, once]`. */
export const useSlowOnce = () => {
  const [busy, setBusy] = useState(false);
  const once = useOnce();
  const slowOnce = (action) =>
    once(() => {
      setBusy(true);
      return action().finally(() => setBusy(false));
    });
  return [busy, slowOnce];
};
