import { addEventListener, getInitialURL } from 'expo-linking';

let launchLinkRead = false;

/** Gives each link that opens the app to `listener`, once. Gives a function that stops watching. */
export const watchLinks = (listener) => {
  if (!launchLinkRead)
    getInitialURL().then(
      (url) => url && listener(url),
      () => {},
    );
  launchLinkRead = true;
  const subscription = addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
};
