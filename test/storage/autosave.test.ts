import { INDEX_KEY } from '@/services/storage/storageKeys';
import { launchStores } from '../support/launchStores';
import {
  DECK,
  DECK_KEY,
  editRise,
  launchWithTwoProjects,
  waitForAutosave,
} from '../support/storageFixture';

let store;
let app;

beforeEach(async () => {
  ({ store, app } = await launchWithTwoProjects());
});

test('an edit is written 500 ms after the last change', async () => {
  await editRise(app, DECK, '100');
  await jest.advanceTimersByTimeAsync(499);
  expect(store.writtenKeys).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(store.readRecord(DECK.id).totalRiseMm).toBe(2540);
});

test('an autosave writes one record, then the index', async () => {
  await editRise(app, DECK, '100');
  await editRise(app, DECK, '101');
  await waitForAutosave();
  expect(store.writtenKeys).toEqual([DECK_KEY, INDEX_KEY]);
});

test('an edit sets updatedAt', async () => {
  jest.setSystemTime(1_900_000_000_000);
  await editRise(app, DECK, '100');
  await waitForAutosave();
  expect(store.readRecord(DECK.id).updatedAt).toBe(1_900_000_000_000);
});

test('a new project is not stored before its first change', async () => {
  app.openNewEditor();
  await app.flushWrites();
  expect(store.writtenKeys).toEqual([]);
});

test.each([{ name: 'Porch' }, { codeId: 'NCC' }, { units: 'metric' }])(
  'a new project is stored after the change %j',
  async (change) => {
    const editor = app.openNewEditor();
    editor.applyEdit('Edit', (project) => ({ ...project, ...change }));
    await waitForAutosave();
    expect(store.readRecord(editor.session.project.id)).toMatchObject(change);
  },
);

async function typeInvalidRise(editor) {
  for (const text of ['9', '9/', '9/0']) {
    editor.enterText('totalRiseMm', text);
    await waitForAutosave();
  }
}

test('invalid text alone leaves no new project', async () => {
  await typeInvalidRise(app.openNewEditor());
  expect((await launchStores(store)).listNames()).toEqual(['Deck', 'Loft']);
});

test('a value that is typed and typed back leaves updatedAt as it was', async () => {
  const editor = await app.openEditor(DECK.id);
  for (const text of ['100', '105']) {
    editor.enterText('totalRiseMm', text);
    editor.activateField(null);
    await waitForAutosave();
  }
  expect(store.readRecord(DECK.id).updatedAt).toBe(DECK.updatedAt);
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

test('9/0 leaves the record as it was, even after 9 was autosaved', async () => {
  await typeInvalidRise(await app.openEditor(DECK.id));
  expect(store.readRecord(DECK.id)).toEqual(DECK);
});
