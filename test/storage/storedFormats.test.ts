import format1 from '../data/format-1.json';
import { createMemoryStore } from '../fakes/memoryStore';
import { launchStores } from '../support/launchStores';

// Every later release must open this data. Add a file for a new format, and never edit this one.
function launchOnFormat1() {
  jest.useFakeTimers();
  const entries = Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]);
  return launchStores(createMemoryStore(new Map(entries)));
}

test('a project in format 1 opens whole', async () => {
  const app = await launchOnFormat1();
  const [{ id }] = app.getList().summaries;
  const { schemaVersion: _, riserBaseline: __, ...fields } = format1[`project:${id}`];
  expect(await app.getList().readProject(id)).toMatchObject(fields);
});

test('settings in format 1 load whole', async () => {
  expect((await launchOnFormat1()).settings.getState().settings).toMatchObject({
    ...format1.settings,
    schemaVersion: 2,
  });
});
