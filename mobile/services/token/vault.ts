import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const vault = {
  read: (key: string) => getItemAsync(key),
  write: (key: string, value: string) => setItemAsync(key, value),
  erase: (key: string) => deleteItemAsync(key),
};
