import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './types';

/** Items are stored as `namespace.name`. */
export function createKeychain(namespace: string): SecretStore {
  // Readable by a background refresh, and never carried to another phone by a system backup.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    get: (name) => SecureStore.getItemAsync(`${namespace}.${name}`, options),
    set: (name, value) => SecureStore.setItemAsync(`${namespace}.${name}`, value, options),
    remove: (name) => SecureStore.deleteItemAsync(`${namespace}.${name}`, options),
  };
}
