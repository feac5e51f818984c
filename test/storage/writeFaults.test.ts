import { INDEX_KEY } from '@/services/storage/storageKeys';
import { launchStores } from '../support/launchStores';
import {
  DECK,
  DECK_KEY,
  editRise,
  launchWithTwoProjects,
  LOFT,
  waitForAutosave,
} from '../support/storageFixture';

let store;
let app;

beforeEach(async () => {
  ({ store, app } = await launchWithTwoProjects());
});

async function failOneAutosave() {
  store.isWriteFailing = () => true;
  await editRise(app, DECK, '100');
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
  await editRise(app, DECK, '100');
  await waitForAutosave();
  expect(store.writtenKeys).toEqual([]);
});

test('a failed write is saved by an edit to another project', async () => {
  await failOneAutosave();
  await editRise(app, LOFT, '90');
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
  await editRise(app, DECK, '100');
  await waitForAutosave();
  expect(JSON.parse(store.entries.get('settings')).defaultCode).toBe('NCC');
});

test('a deletion runs although another write keeps failing', async () => {
  store.isWriteFailing = (key) => key === DECK_KEY;
  await editRise(app, DECK, '100');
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
  await editRise(app, DECK, '100');
  app.getList().deleteProject(DECK.id);
  await waitForAutosave();
  expect((await launchStores(store)).listNames()).toEqual(['Loft']);
});

test('of two quick edits on a slow store, the later one is kept', async () => {
  const delaysMs = [3000];
  store.getWriteDelayMs = () => delaysMs.shift() ?? 10;
  await editRise(app, DECK, '100');
  await waitForAutosave();
  await editRise(app, DECK, '110');
  await jest.advanceTimersByTimeAsync(5000);
  expect(store.readRecord(DECK.id).totalRiseMm).toBe(2794);
});

describe('a stalled write', () => {
  function stallNextWrite(delayMs) {
    const delaysMs = [delayMs];
    store.getWriteDelayMs = () => delaysMs.shift() ?? 0;
  }

  test.each([
    [4999, false],
    [5000, true],
  ])('after %d ms is reported: %s', async (elapsedMs, isReported) => {
    stallNextWrite(Infinity);
    await editRise(app, DECK, '100');
    await jest.advanceTimersByTimeAsync(500 + elapsedMs);
    expect(app.hasSaveFailed()).toBe(isReported);
  });

  test('does not block later writes', async () => {
    stallNextWrite(Infinity);
    await editRise(app, DECK, '100');
    await waitForAutosave();
    await editRise(app, LOFT, '90');
    await jest.advanceTimersByTimeAsync(6000);
    expect([DECK, LOFT].map(({ id }) => store.readRecord(id).totalRiseMm)).toEqual([2540, 2286]);
  });

  test('that completes late does not replace a later edit', async () => {
    stallNextWrite(20_000);
    await editRise(app, DECK, '100');
    await waitForAutosave();
    await editRise(app, DECK, '110');
    await jest.advanceTimersByTimeAsync(30_000);
    expect(store.readRecord(DECK.id).totalRiseMm).toBe(2794);
  });

  test('that completes late clears the failure', async () => {
    stallNextWrite(8000);
    await editRise(app, DECK, '100');
    await jest.advanceTimersByTimeAsync(9000);
    expect(app.hasSaveFailed()).toBe(false);
  });
});
