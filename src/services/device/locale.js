import { getCalendars, getLocales } from 'expo-localization';
import { wallTime } from '../../rules/days.js';

// Hermes is quickest on its own zone, and refuses some valid names. But it can keep the old zone
// after a journey, so the name is used whenever the two disagree.
const zoneForRules = (name) => {
  const now = Date.now();
  try {
    return wallTime(now, name) === wallTime(now) ? undefined : name;
  } catch {
    return undefined;
  }
};

export const readLocale = () => {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const [{ languageTag, measurementSystem }] = getLocales();
  return {
    zoneName: timeZone,
    timeZone: zoneForRules(timeZone),
    hour12: !uses24hourClock,
    locale: languageTag,
    units: measurementSystem === 'us' ? 'imperial' : 'metric',
  };
};
