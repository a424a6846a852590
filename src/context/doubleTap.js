const SAME_TAP = 600;
const lastTaps = new Map();

/**
 * Whether this tap came so soon after the last one with the same key that it is the same tap.
 * Buttons that take each other's place, as rows of a list do, share a key.
 */
export const isDoubleTap = (key) => {
  const now = performance.now();
  if (now - lastTaps.get(key) < SAME_TAP) return true;
  lastTaps.set(key, now);
  return false;
};

/** After an Undo or a failure, the very next tap is meant. */
export const forgetTaps = () => lastTaps.clear();
