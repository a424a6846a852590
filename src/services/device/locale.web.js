export const readLocale = () => {
  const { timeZone, hour12, locale } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return { zoneName: timeZone, timeZone: undefined, hour12, locale, units: 'metric' };
};
