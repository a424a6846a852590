/** A phone's back button and back swipe already work the stack. */
export const useBrowserBack = () => {};
