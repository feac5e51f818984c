import type { KeyValueStore } from '@/services/services';

export const localStorageStore: KeyValueStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
  multiGet: async (keys) => keys.map((key) => [key, localStorage.getItem(key)]),
  getAllKeys: async () => Object.keys(localStorage),
};
