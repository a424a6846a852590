import { useRef } from 'react';
import { attempt } from './notices.js';

/**
 * For a Save button: `once(action)` runs the action and shows its failure, and does nothing while an
 * earlier one is under way. After an action that gives true, such as one that leaves the screen,
 * it does nothing ever again.
 */
export const useOnce = () => {
  const busy = useRef(false);
  return async (action) => {
    if (busy.current) return;
    busy.current = true;
    let finished = false;
    await attempt(async () => (finished = (await action()) === true));
    busy.current = finished;
  };
};
