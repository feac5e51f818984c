import { decodeBackup } from '@/domain/backup/backupFile';
import format1 from '../data/format-1.json';
import format2 from '../data/format-2.json';
import { createMemoryStore } from '../fakes/memoryStore';
import { launchStores } from '../support/launchStores';

// Every later release must open this data. Add a file for a new format, and never edit these.
const FORMATS = [
  [1, format1],
  [2, format2],
];

function launchOnData(data) {
  jest.useFakeTimers();
  const entries = Object.entries(data).map(([key, value]) => [key, JSON.stringify(value)]);
  return launchStores(createMemoryStore(new Map(entries)));
}

test.each(FORMATS)('a project in format %i opens whole', async (_version, data) => {
  const app = await launchOnData(data);
  const [{ id }] = app.getList().summaries;
  const { schemaVersion: _, riserBaseline: __, ...fields } = data[`project:${id}`];
  expect(await app.getList().readProject(id)).toMatchObject(fields);
});

test.each(FORMATS)('settings in format %i load whole', async (_version, data) => {
  expect((await launchOnData(data)).settings.getState().settings).toMatchObject({
    ...data.settings,
    schemaVersion: 2,
  });
});

test('a backup in format 2 is read whole', () => {
  const { settings, projectIndex: _, ...records } = format2;
  const projects = Object.values(records);
  const file = { format: 'stairmark-backup', schemaVersion: 2, settings, projects };
  expect(decodeBackup(JSON.stringify(file)).backup).toEqual({
    projects,
    settings,
    damagedNames: [],
  });
});
