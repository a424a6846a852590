import { useEffect } from 'react';

/**
 * Makes the browser's Back close the screen on top instead of leaving the app. The address stays the
 * same, so that no name or id reaches the browser's history.
 */
export const useBrowserBack = (container) => {
  useEffect(() => {
    const isDeep = () => container.getRootState()?.routes.length > 1;
    const guard = () => isDeep() && !history.state?.guard && history.pushState({ guard: true }, '');
    const onBack = () => {
      if (isDeep()) container.goBack();
      guard();
    };
    const stop = container.addListener('state', guard);
    window.addEventListener('popstate', onBack);
    return () => {
      stop();
      window.removeEventListener('popstate', onBack);
    };
  }, [container]);
};
