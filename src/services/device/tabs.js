/** A phone runs one copy of the app, so its store has nobody to take turns with. */
export const tabs = null;
