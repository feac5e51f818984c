import { INDEX_KEY } from '@/services/storage/storageKeys';
import { createMemoryStore } from '../fakes/memoryStore';
import { createTestProject } from '../support/fixtures';
import { launchStores } from '../support/launchStores';

const DECK = createTestProject({ name: 'Deck' });
const LOFT = createTestProject({ name: 'Loft' });
const DECK_KEY = `project:${DECK.id}`;

let store;
let app;

async function editRise(project, text) {
  (await app.openEditor(project.id)).enterText('totalRiseMm', text);
}

const waitForAutosave = () => jest.advanceTimersByTimeAsync(500);

beforeEach(async () => {
  jest.useFakeTimers();
  store = createMemoryStore();
  store.addRecords(DECK, LOFT);
  app = await launchStores(store);
  await app.flushWrites();
  store.readKeys.length = 0;
  store.writtenKeys.length = 0;
});

describe('without faults', () => {
  test('an edit is written 500 ms after the last change', async () => {
    await editRise(DECK, '100');
    await jest.advanceTimersByTimeAsync(499);
    expect(store.writtenKeys).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(store.readRecord(DECK.id).totalRiseMm).toBe(2540);
  });

  test('an autosave writes one record, then the index', async () => {
    await editRise(DECK, '100');
    await editRise(DECK, '101');
    await waitForAutosave();
    expect(store.writtenKeys).toEqual([DECK_KEY, INDEX_KEY]);
  });

  test('an edit sets updatedAt', async () => {
    jest.setSystemTime(1_900_000_000_000);
    await editRise(DECK, '100');
    await waitForAutosave();
    expect(store.readRecord(DECK.id).updatedAt).toBe(1_900_000_000_000);
  });

  test('a new project is written at once', async () => {
    const project = app.addProject();
    await jest.advanceTimersByTimeAsync(0);
    expect(store.readRecord(project.id)).toEqual(project);
  });

  test('a normal launch reads no project record', async () => {
    await launchStores(store);
    expect(store.readKeys.sort()).toEqual([INDEX_KEY, 'settings']);
  });

  test('opening a project writes nothing', async () => {
    await app.openEditor(DECK.id);
    await waitForAutosave();
    expect(store.writtenKeys).toEqual([]);
  });

  test('9/0 typed over a saved rise leaves that rise, even after 9 was autosaved', async () => {
    const editor = await app.openEditor(DECK.id);
    for (const text of ['9', '9/', '9/0']) {
      editor.enterText('totalRiseMm', text);
      await waitForAutosave();
    }
    expect(store.readRecord(DECK.id).totalRiseMm).toBe(2667);
  });
});

describe('write faults', () => {
  async function failOneAutosave() {
    store.isWriteFailing = () => true;
    await editRise(DECK, '100');
    await waitForAutosave();
    store.isWriteFailing = () => false;
  }

  test('a failed write is reported', async () => {
    await failOneAutosave();
    expect(app.hasSaveFailed()).toBe(true);
  });

  test('a failed write is saved by the next flush', async () => {
    await failOneAutosave();
    await app.flushWrites();
    expect(store.readRecord(DECK.id).totalRiseMm).toBe(2540);
  });

  test('the index is not written after a failed record write', async () => {
    store.isWriteFailing = (key) => key === DECK_KEY;
    await editRise(DECK, '100');
    await waitForAutosave();
    expect(store.writtenKeys).toEqual([]);
  });

  test('a failed write is saved by an edit to another project', async () => {
    await failOneAutosave();
    await editRise(LOFT, '90');
    await waitForAutosave();
    expect([DECK, LOFT].map(({ id }) => store.readRecord(id).totalRiseMm)).toEqual([2540, 2286]);
  });

  test('a project reopens with its unsaved edit', async () => {
    await failOneAutosave();
    expect((await app.getList().readProject(DECK.id)).totalRiseMm).toBe(2540);
  });

  test('a failed settings write is saved by a project edit', async () => {
    store.isWriteFailing = () => true;
    app.settings.getState().changeSettings({ defaultCode: 'NCC' });
    await waitForAutosave();
    store.isWriteFailing = () => false;
    await editRise(DECK, '100');
    await waitForAutosave();
    expect(JSON.parse(store.entries.get('settings')).defaultCode).toBe('NCC');
  });

  test('a deletion runs although another write keeps failing', async () => {
    store.isWriteFailing = (key) => key === DECK_KEY;
    await editRise(DECK, '100');
    app.getList().deleteProject(LOFT.id);
    await waitForAutosave();
    expect(store.readRecord(LOFT.id)).toBeNull();
  });

  test('a stop between the record and the index keeps a new project', async () => {
    store.isWriteFailing = (key) => key === INDEX_KEY;
    app.addProject();
    await waitForAutosave();
    expect((await launchStores(store)).listNames()).toEqual(['Deck', 'Loft', 'Stair 1']);
  });

  test('a stop between the record and the index leaves an entry that opening refreshes', async () => {
    store.isWriteFailing = (key) => key === INDEX_KEY;
    await app.getList().renameProject(DECK.id, 'Porch');
    await waitForAutosave();
    app = await launchStores(store);
    await app.openEditor(DECK.id);
    expect(app.listNames()).toEqual(['Loft', 'Porch']);
  });

  test('a deletion cancels the pending write of that project', async () => {
    await editRise(DECK, '100');
    app.getList().deleteProject(DECK.id);
    await waitForAutosave();
    expect((await launchStores(store)).listNames()).toEqual(['Loft']);
  });

  test('of two quick edits on a slow store, the later one is kept', async () => {
    const delaysMs = [3000];
    store.getWriteDelayMs = () => delaysMs.shift() ?? 10;
    await editRise(DECK, '100');
    await waitForAutosave();
    await editRise(DECK, '110');
    await jest.advanceTimersByTimeAsync(5000);
    expect(store.readRecord(DECK.id).totalRiseMm).toBe(2794);
  });
});

describe('read faults', () => {
  test('a new project after a corrupt index orphans no record', async () => {
    store.entries.set(INDEX_KEY, '[["truncat');
    (await launchStores(store)).addProject();
    await waitForAutosave();
    expect((await launchStores(store)).listNames()).toEqual(['Deck', 'Loft', 'Stair 1']);
  });

  test('a corrupt record is reported', async () => {
    store.entries.set(DECK_KEY, '{"schemaVersion":1');
    await app.openEditor(DECK.id);
    expect(app.getList().unreadableIds).toEqual([DECK.id]);
  });

  test('the other projects open beside a corrupt record', async () => {
    store.entries.set(DECK_KEY, '{"schemaVersion":1');
    await app.openEditor(DECK.id);
    expect(await app.getList().readProject(LOFT.id)).toEqual(LOFT);
  });

  test('a corrupt record is neither overwritten nor deleted', async () => {
    store.entries.set(DECK_KEY, '{"schemaVersion":1');
    await app.getList().renameProject(DECK.id, 'Porch');
    app.getList().deleteProject(DECK.id);
    await waitForAutosave();
    expect(store.entries.get(DECK_KEY)).toBe('{"schemaVersion":1');
  });

  test('a record whose read rejects once opens at the next attempt', async () => {
    store.isReadFailing = jest.fn().mockReturnValueOnce(true);
    expect(await app.getList().readProject(DECK.id)).toBeNull();
    expect(await app.getList().readProject(DECK.id)).toEqual(DECK);
  });

  test('a launch whose every read rejects loses no project to the next save', async () => {
    store.isReadFailing = () => true;
    app = await launchStores(store);
    expect(app.getList()).toMatchObject({ summaries: [], hasLoadFailed: true });
    store.isReadFailing = () => false;
    app.addProject();
    await waitForAutosave();
    expect((await launchStores(store)).listNames()).toEqual(['Deck', 'Loft', 'Stair 1']);
  });

  test('a change after a failed settings read keeps the other settings', async () => {
    app.settings.getState().changeSettings({ defaultCode: 'NCC' });
    await waitForAutosave();
    store.isReadFailing = jest.fn().mockReturnValueOnce(true);
    (await launchStores(store)).settings.getState().changeSettings({ fractionDenominator: 8 });
    await waitForAutosave();
    expect(JSON.parse(store.entries.get('settings'))).toMatchObject({
      defaultCode: 'NCC',
      fractionDenominator: 8,
    });
  });
});
