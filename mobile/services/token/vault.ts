import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

export const vault = {
  read: (key: string) => getItemAsync(key),
  // Readable when iOS starts the app on a locked phone, and never restored to another phone.
  write: (key: string, value: string) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  erase: (key: string) => deleteItemAsync(key),
};
