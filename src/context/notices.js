// The one line at the foot of the screen that confirms an action, offers Undo or reports a failure.
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Refusal } from '../rules/Refusal.js';
import { forgetTaps } from './doubleTap.js';

const SHOWN_FOR = 10_000;
const listeners = new Set();
let current = null;
let timer;

const show = (notice) => {
  clearTimeout(timer);
  current = notice;
  // A failure stays until it is dismissed.
  if (notice && !notice.failed) timer = setTimeout(show, SHOWN_FOR, null);
  // Android and browsers read the bar's live region by themselves.
  if (notice && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.text);
  listeners.forEach((listener) => listener());
};

const subscribe = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const useNotice = () => useSyncExternalStore(subscribe, () => current);

export const dismissNotice = () => current && show(null);

/** `actions` are `{ label, run }`. */
export const tell = (text, actions = []) => show({ text, actions });

export const undoAction = (undo) => ({
  label: 'Undo',
  run: () =>
    undo()
      .then(forgetTaps)
      .then(() => tell('Undone')),
});

export const failureText = (error) =>
  error instanceof Refusal
    ? error.message
    : 'That could not be saved, and nothing was changed. Check that the device has free space, then try again.';

/** Runs an action and shows its failure, if any. Gives whether it worked. */
export const attempt = async (action) => {
  try {
    await action();
    return true;
  } catch (error) {
    forgetTaps();
    show({ text: failureText(error), actions: [], failed: true });
    return false;
  }
};
