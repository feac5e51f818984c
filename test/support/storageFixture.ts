import { createMemoryStore } from '../fakes/memoryStore';
import { createTestProject } from './fixtures';
import { launchStores } from './launchStores';

export const DECK = createTestProject({ name: 'Deck', ageDays: 1 });
export const LOFT = createTestProject({ name: 'Loft', ageDays: 2 });
export const DECK_KEY = `project:${DECK.id}`;

/** Launches the stores with `DECK` and `LOFT` stored and indexed, and no call recorded yet. */
export async function launchWithTwoProjects() {
  jest.useFakeTimers();
  const store = createMemoryStore();
  store.addRecords(DECK, LOFT);
  const app = await launchStores(store);
  await app.flushWrites();
  store.readKeys.length = 0;
  store.writtenKeys.length = 0;
  return { store, app };
}

export async function editRise(app, project, text) {
  (await app.openEditor(project.id)).enterText('totalRiseMm', text);
}

export function waitForAutosave() {
  return jest.advanceTimersByTimeAsync(500);
}
