import { INDEX_KEY } from '@/services/storage/storageKeys';
import { launchStores } from '../support/launchStores';
import {
  DECK,
  DECK_KEY,
  launchWithTwoProjects,
  LOFT,
  waitForAutosave,
} from '../support/storageFixture';

let store;
let app;

beforeEach(async () => {
  ({ store, app } = await launchWithTwoProjects());
});

test('a new project after a corrupt index orphans no record', async () => {
  store.entries.set(INDEX_KEY, '[["truncat');
  (await launchStores(store)).addProject();
  await waitForAutosave();
  expect((await launchStores(store)).listNames()).toEqual(['Deck', 'Loft', 'Stair 1']);
});

test('a corrupt record is reported', async () => {
  store.entries.set(DECK_KEY, '{"schemaVersion":1');
  await app.openEditor(DECK.id);
  expect(app.listUnreadableIds()).toEqual([DECK.id]);
});

test('the other projects open beside a corrupt record', async () => {
  store.entries.set(DECK_KEY, '{"schemaVersion":1');
  await app.openEditor(DECK.id);
  expect(await app.getList().readProject(LOFT.id)).toEqual(LOFT);
});

test('a corrupt record is not overwritten', async () => {
  store.entries.set(DECK_KEY, '{"schemaVersion":1');
  await app.getList().renameProject(DECK.id, 'Porch');
  await waitForAutosave();
  expect(store.entries.get(DECK_KEY)).toBe('{"schemaVersion":1');
});

test('a record that is still corrupt is still reported after loading again', async () => {
  store.entries.set(DECK_KEY, '{"schemaVersion":1');
  await app.openEditor(DECK.id);
  await app.loadStoredData();
  expect(app.listUnreadableIds()).toEqual([DECK.id]);
});

test('a deletion is carried out after a failed read', async () => {
  store.isReadFailing = () => true;
  await app.openEditor(DECK.id);
  app.getList().deleteProject(DECK.id);
  await waitForAutosave();
  expect(store.readRecord(DECK.id)).toBeNull();
});

test('one rejected read hides no other unindexed project', async () => {
  store.entries.delete(INDEX_KEY);
  store.isReadFailing = (key) => key === DECK_KEY;
  expect((await launchStores(store)).listNames()).toEqual(['Loft']);
});

test.each(['{"schemaVersion":99}', '{"schemaVersion":1'])(
  'the settings %s are not overwritten by a change',
  async (json) => {
    store.entries.set('settings', json);
    (await launchStores(store)).settings.getState().changeSettings({ defaultCode: 'NCC' });
    await waitForAutosave();
    expect(store.entries.get('settings')).toBe(json);
  },
);

test('a record whose read rejects once opens at the next attempt', async () => {
  store.isReadFailing = () => true;
  await app.getList().readProject(DECK.id);
  store.isReadFailing = () => false;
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
  store.isReadFailing = (key) => key === 'settings';
  app = await launchStores(store);
  store.isReadFailing = () => false;
  app.settings.getState().changeSettings({ fractionDenominator: 8 });
  await waitForAutosave();
  expect(JSON.parse(store.entries.get('settings'))).toMatchObject({
    defaultCode: 'NCC',
    fractionDenominator: 8,
  });
});
