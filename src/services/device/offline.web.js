/** Asks the browser to keep the record, and to keep the app itself for visits with no network. */
export const keepOffline = () => {
  navigator.storage.persist?.();
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
};
