// One clock for every screen. It ticks on each tenth second and when the app comes back to the front.
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDate } from '../rules/days.js';

const TICK = 10_000;
const listeners = new Set();
let timer;
let foreground;

const wind = () => {
  clearTimeout(timer);
  timer = setTimeout(tick, TICK - (Date.now() % TICK));
};

function tick() {
  wind();
  [...listeners].forEach((listener) => listener());
}

const subscribe = (listener) => {
  if (!listeners.size) {
    wind();
    foreground = AppState.addEventListener('change', (state) => state === 'active' && tick());
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size) return;
    clearTimeout(timer);
    foreground.remove();
  };
};

const thisSecond = () => Math.ceil(Date.now() / 1000) * 1000;

export const useNow = () => useSyncExternalStore(subscribe, thisSecond);

/** The local date. It draws the screen again only when the day turns. */
export const useToday = (timeZone) => useSyncExternalStore(subscribe, () => localDate(Date.now(), timeZone));
