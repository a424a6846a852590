// What the phone and its owner do. A test sets the first group of fields, and reads the second.
export const device = {};

const stateListeners = new Set();

export const resetDevice = () =>
  Object.assign(device, {
    /** 'biometrics', 'passcode' or 'none'. */
    security: 'biometrics',
    /** What the owner passes the prompt with: 'face', 'passcode' or null. */
    ownerGives: 'face',
    cameraAllowed: true,
    picture: { width: 3000, height: 4000 },
    recognizedLines: [],
    /** `{ name, mimeType, bytes }`, or null to cancel the picker. */
    document: null,
    /** Runs while the camera, a picker or the share sheet is open. */
    meanwhile: () => {},

    prompts: 0,
    bitmaps: 0,
    hiddenInSwitcher: false,
    spoken: [],
    /** `{ uri, bytes, mimeType }` of each file, as the share sheet found it. */
    shared: [],
    dialogs: [],
  });

export const watchAppState = (listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};

export const setAppState = (state) => [...stateListeners].forEach((listener) => listener(state));
