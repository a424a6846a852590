// A browser cannot ask for the device's face, finger or passcode, so the lock is never on in one.
export const LOCK_UNAVAILABLE = 'The lock needs the phone app, with face or fingerprint unlock set up.';

export const canLock = async () => false;
export const proveOwner = async () => false;
export const hideInSwitcher = async () => {};
