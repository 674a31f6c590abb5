export const vault = {
  read: async (key: string) => localStorage.getItem(key),
  write: async (key: string, value: string) => localStorage.setItem(key, value),
  erase: async (key: string) => localStorage.removeItem(key),
};
