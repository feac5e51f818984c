import * as fc from 'fast-check';
import { encodeBackup } from '@/domain/backup/backupFile';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import { INITIAL_SETTINGS } from '@/domain/project/settings';
import { INDEX_KEY } from '@/services/storage/storageKeys';
import format1 from '../data/format-1.json';
import { createMemoryStore } from '../fakes/memoryStore';
import { projectArbitrary } from '../support/arbitraries';
import { launchStores } from '../support/launchStores';
import { DECK, DECK_KEY, editRise, launchWithTwoProjects, LOFT } from '../support/storageFixture';

const toFile = (text) => ({ sizeBytes: text.length, readText: async () => text });
const encodeProjects = (...projects) =>
  encodeBackup({ projects, settings: { ...INITIAL_SETTINGS, defaultCode: 'NCC' } }, new Date());
const BACKUP = encodeProjects(DECK, LOFT);

async function restoreText(app, text) {
  const { plan } = await app.backups.prepareRestore(toFile(text));
  app.backups.applyRestore(plan);
  await app.flushWrites();
  app.getList().refreshList();
  return plan;
}

async function launchEmpty() {
  jest.useFakeTimers();
  const store = createMemoryStore();
  return { store, app: await launchStores(store) };
}

test('a backup restored into an empty app gives identical projects and results', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(projectArbitrary, { maxLength: 5 }), async (generated) => {
      const projects = generated.map((project, index) => ({ ...project, id: `id-${index}` }));
      const source = await launchEmpty();
      source.store.addRecords(...projects);
      const { text } = await source.app.backups.createBackup();

      const { store, app } = await launchEmpty();
      await restoreText(app, text);
      const relaunched = await launchStores(store);
      const restored = await Promise.all(
        projects.map(({ id }) => relaunched.getList().readProject(id)),
      );
      expect([restored, restored.map(calculateProjectStair)]).toEqual([
        projects,
        projects.map(calculateProjectStair),
      ]);
    }),
    { numRuns: 100 },
  );
});

describe('a backup', () => {
  test('includes an edit that could not be saved', async () => {
    const { store, app } = await launchWithTwoProjects();
    store.isWriteFailing = () => true;
    await editRise(app, DECK, '100');
    expect(JSON.parse((await app.backups.createBackup()).text).projects[0].totalRiseMm).toBe(2540);
  });

  test('counts the projects that it has to leave out', async () => {
    const { store, app } = await launchWithTwoProjects();
    store.entries.set(DECK_KEY, '{');
    expect((await app.backups.createBackup()).omittedCount).toBe(1);
  });
});

describe('into an empty app, a restore', () => {
  test.each([
    ['a byte-order mark', `\ufeff${BACKUP}`],
    ['Windows line ends', BACKUP.replaceAll('\n', '\r\n')],
    ['tabs', JSON.stringify(JSON.parse(BACKUP), null, '\t')],
  ])('reads a file with %s', async (_, text) => {
    const { app } = await launchEmpty();
    expect((await restoreText(app, text)).newProjects).toEqual([DECK, LOFT]);
  });

  test('takes the settings', async () => {
    const { store, app } = await launchEmpty();
    await restoreText(app, BACKUP);
    expect(JSON.parse(store.entries.get('settings')).defaultCode).toBe('NCC');
  });

  test('writes the index once', async () => {
    const { store, app } = await launchEmpty();
    await restoreText(app, BACKUP);
    expect(store.writtenKeys.filter((key) => key === INDEX_KEY)).toHaveLength(1);
  });

  test('writes nothing until it is applied', async () => {
    const { store, app } = await launchEmpty();
    await app.backups.prepareRestore(toFile(BACKUP));
    await app.flushWrites();
    expect(store.writtenKeys).toEqual([]);
  });

  test('names a damaged project, and restores the rest', async () => {
    const { app } = await launchEmpty();
    const plan = await restoreText(app, encodeProjects({ ...DECK, goingMm: 'ten' }, LOFT));
    expect([plan.damagedNames, app.listNames()]).toEqual([['Deck'], ['Loft']]);
  });

  test('migrates a format 1 record', async () => {
    const { app } = await launchEmpty();
    await restoreText(app, encodeProjects(Object.values(format1)[0]));
    expect(app.getList().summaries).toMatchObject([{ name: 'Cellar stair', riserCount: 15 }]);
  });

  test('can be retried after a failed write', async () => {
    const { store, app } = await launchEmpty();
    store.isWriteFailing = (key) => key === DECK_KEY;
    await restoreText(app, BACKUP);
    store.isWriteFailing = () => false;
    await app.flushWrites();
    expect((await launchStores(store)).listNames()).toEqual(['Deck', 'Loft']);
  });
});

describe('beside existing projects, a restore', () => {
  const CHANGED_BACKUP = encodeProjects({ ...DECK, totalRiseMm: 900 }, LOFT);

  test('skips identical projects, and leaves the settings', async () => {
    const { store, app } = await launchWithTwoProjects();
    await restoreText(app, BACKUP);
    expect(store.writtenKeys).toEqual([]);
  });

  test('leaves a project that differs as it is', async () => {
    const { store, app } = await launchWithTwoProjects();
    await restoreText(app, CHANGED_BACKUP);
    expect(store.readRecord(DECK.id)).toEqual(DECK);
  });

  test('adds a project that differs as a copy, once, in any key order', async () => {
    const { app } = await launchWithTwoProjects();
    const reordered = encodeProjects(
      Object.fromEntries(Object.entries({ ...DECK, totalRiseMm: 900 }).reverse()),
    );
    for (const text of [CHANGED_BACKUP, CHANGED_BACKUP, reordered]) await restoreText(app, text);
    expect(app.listNames()).toEqual(['Deck', 'Deck copy', 'Loft']);
  });

  test('writes nothing when its copy was added before', async () => {
    const { store, app } = await launchWithTwoProjects();
    await restoreText(app, CHANGED_BACKUP);
    const writtenKeys = [...store.writtenKeys];
    await restoreText(app, CHANGED_BACKUP);
    expect(store.writtenKeys).toEqual(writtenKeys);
  });

  test('does not overwrite an unreadable record', async () => {
    const { store, app } = await launchWithTwoProjects();
    store.entries.set(DECK_KEY, '{');
    await restoreText(app, BACKUP);
    expect(store.entries.get(DECK_KEY)).toBe('{');
  });
});

describe('a file that cannot be restored', () => {
  test.each([
    ['truncated', BACKUP.slice(0, 400)],
    ['truncated', BACKUP.slice(0, 12)],
    ['truncated', ''],
    ['foreign', '{"name":"another app","projects":[]}'],
    ['foreign', '%PDF-1.7'],
    ['newerFormat', BACKUP.replace('"schemaVersion": 2', '"schemaVersion": 3')],
  ])('is refused as %s', async (reason, text) => {
    const { app } = await launchEmpty();
    expect(await app.backups.prepareRestore(toFile(text))).toEqual({ ok: false, reason });
  });

  test('is not read if it is over 50 MB', async () => {
    const { app } = await launchEmpty();
    const readText = jest.fn();
    const { reason } = await app.backups.prepareRestore({ sizeBytes: 50_000_001, readText });
    expect([reason, readText.mock.calls]).toEqual(['tooLarge', []]);
  });
});
