import * as SecureStore from 'expo-secure-store';

// Sync may finish just after the phone locks. The keys never travel in a device backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  get: (name) => SecureStore.getItemAsync(name, OPTIONS),
  set: (name, text) => SecureStore.setItemAsync(name, text, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
