/** An invite holds the family's photo key, so it leaves the address bar as soon as it is read. */
export const watchLinks = (listener) => {
  const { href, pathname } = window.location;
  if (/\/join\/?$/.test(pathname)) {
    history.replaceState(null, '', './');
    listener(href);
  }
  return () => {};
};
