import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { createMemoryStore } from '../fakes/memoryStore';
import { createTestProject } from '../support/fixtures';
import {
  advanceTime,
  chooseFromMenu,
  expectText,
  getProjectRow,
  launchApp,
  listAnnouncements,
  openTestProject,
  pressButton,
  typeText,
} from '../support/renderApp';

function launchWithEntries(entries, projects = []) {
  const store = createMemoryStore(new Map(Object.entries(entries)));
  return launchApp(projects, createFakeServices(store));
}

test('a row whose index entry is behind its record shows the record', async () => {
  const project = createTestProject({ name: 'Porch', totalRiseMm: 762 });
  const staleIndex = [[project.id, 'Deck', 'IRC2021', 'imperial', 14, 0]];
  await launchWithEntries({ projectIndex: JSON.stringify(staleIndex) }, [project]);
  expectText(getProjectRow('Porch'), '4 risers');
});

test('an unreadable record is reported', async () => {
  await launchWithEntries({ 'project:broken': '{' }, [createTestProject()]);
  expect(screen.getByText("1 project couldn't be read")).toBeOnTheScreen();
});

test('a list with only an unreadable record is not called empty', async () => {
  await launchWithEntries({ 'project:broken': '{' });
  expect(screen.queryByText('No stairs yet')).toBeNull();
});

test('a record of a newer format is named as one', async () => {
  await launchWithEntries({ 'project:next': '{"schemaVersion":99}' });
  expect(screen.getByText('Needs a newer version of Stairmark')).toBeOnTheScreen();
});

test.each([
  [true, false],
  [false, true],
])(
  'when deleting a damaged record is confirmed: %s, it remains: %s',
  async (isConfirmed, isKept) => {
    const { dialogs, keyValueStore } = await launchWithEntries({ 'project:broken': '{' });
    dialogs.confirmDeletion.mockResolvedValueOnce(isConfirmed);
    await pressButton('Delete Unnamed project');
    expect(keyValueStore.entries.has('project:broken')).toBe(isKept);
  },
);

test('a rename after a failed read says so, in the dialog that holds the name', async () => {
  const { keyValueStore } = await launchApp([createTestProject()]);
  await chooseFromMenu('Basement', 'Rename');
  await typeText('Project name', 'Porch');
  keyValueStore.isReadFailing = () => true;
  await pressButton('Save');
  expect(screen.getByText(/couldn't be read, so it keeps its name/)).toBeOnTheScreen();
});

test('unreadable settings are reported', async () => {
  await launchWithEntries({ settings: '{"schemaVersion":99}' });
  expect(screen.getByText("Your settings couldn't be read")).toBeOnTheScreen();
});

test('a confirmed reset replaces unreadable settings', async () => {
  const { keyValueStore } = await launchWithEntries({ settings: '{' });
  await pressButton('Reset');
  await advanceTime(500);
  expect(JSON.parse(keyValueStore.entries.get('settings')).defaultCode).toBe('IRC2021');
});

test('"Not saved" is announced', async () => {
  const { keyValueStore } = await openTestProject();
  keyValueStore.isWriteFailing = () => true;
  await typeText('Total rise', '30');
  await advanceTime(500);
  expect(listAnnouncements()).toContain('Not saved');
});
