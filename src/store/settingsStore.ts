import { createStore } from 'zustand';
import { decodeSettings } from '@/domain/formats/settingsFormats';
import { INITIAL_SETTINGS, type Settings } from '@/domain/project/settings';
import type { KeyValueStore } from '@/services/services';
import { readRecord, type ReadFailure } from '@/services/storage/readRecords';
import { SETTINGS_KEY } from '@/services/storage/storageKeys';
import type { WriteQueue } from '@/services/storage/writeQueue';

export interface SettingsSlice {
  settings: Settings;
  /** Why the stored settings are not in use. They are never overwritten, except by a reset. */
  readFailure: ReadFailure | null;
  /** Resolves to false if no settings are stored. */
  loadSettings(): Promise<boolean>;
  changeSettings(changes: Partial<Settings>): void;
  /** Replaces the stored settings with those in use. */
  overwriteSettings(): void;
}

export function createSettingsStore(store: KeyValueStore, writeQueue: WriteQueue) {
  let changesSinceLaunch: Partial<Settings> = {};

  return createStore<SettingsSlice>((set, get) => {
    const writeSettings = () => store.set(SETTINGS_KEY, JSON.stringify(get().settings));

    /** Reads again after a failure, so that the defaults cannot replace the user's other choices. */
    async function writeChanges() {
      if (get().readFailure !== null) await get().loadSettings();
      if (get().readFailure === 'readFailed') throw new Error(`Reading ${SETTINGS_KEY} failed.`);
      if (get().readFailure === null) await writeSettings();
    }

    return {
      settings: INITIAL_SETTINGS,
      readFailure: null,

      async loadSettings() {
        const stored = await readRecord(store, SETTINGS_KEY, decodeSettings);
        if (stored.ok) {
          set({ settings: { ...stored.value, ...changesSinceLaunch }, readFailure: null });
          return true;
        }
        set({ readFailure: stored.reason === 'missing' ? null : stored.reason });
        return stored.reason !== 'missing';
      },

      changeSettings(changes) {
        changesSinceLaunch = { ...changesSinceLaunch, ...changes };
        set({ settings: { ...get().settings, ...changes } });
        writeQueue.enqueueWrite(SETTINGS_KEY, writeChanges);
      },

      overwriteSettings() {
        set({ readFailure: null });
        writeQueue.enqueueWrite(SETTINGS_KEY, writeSettings);
      },
    };
  });
}
