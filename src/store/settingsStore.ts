import { createStore } from 'zustand';
import { decodeSettings } from '@/domain/formats/storedFormats';
import { INITIAL_SETTINGS, type Settings } from '@/domain/project/settings';
import type { KeyValueStore } from '@/services/services';
import { SETTINGS_KEY } from '@/services/storage/storageKeys';
import type { WriteQueue } from '@/services/storage/writeQueue';

export interface SettingsSlice {
  settings: Settings;
  loadSettings(): Promise<void>;
  changeSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore(store: KeyValueStore, writeQueue: WriteQueue) {
  let changesSinceLaunch: Partial<Settings> = {};

  // Every write merges into the stored settings. After a failed read at launch, writing the
  // in-memory settings instead would replace the user's other choices with defaults.
  async function readMergedSettings(): Promise<Settings> {
    const stored = decodeSettings(await store.get(SETTINGS_KEY));
    return { ...INITIAL_SETTINGS, ...stored, ...changesSinceLaunch };
  }

  return createStore<SettingsSlice>((set, get) => ({
    settings: INITIAL_SETTINGS,

    async loadSettings() {
      set({ settings: await readMergedSettings().catch(() => get().settings) });
    },

    changeSettings(changes) {
      changesSinceLaunch = { ...changesSinceLaunch, ...changes };
      set({ settings: { ...get().settings, ...changes } });
      writeQueue.enqueueRecord(SETTINGS_KEY, async () => {
        await store.set(SETTINGS_KEY, JSON.stringify(await readMergedSettings()));
      });
    },
  }));
}
