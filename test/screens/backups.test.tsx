import { screen } from '@testing-library/react-native';
import { decodeBackup, encodeBackup } from '@/domain/backup/backupFile';
import { INITIAL_SETTINGS } from '@/domain/project/settings';
import {
  advanceTime,
  chooseFromMenu,
  getProjectRow,
  launchApp,
  openSettings,
  pressButton,
  pressElement,
  typeText,
} from '../support/renderApp';
import { DECK, LOFT } from '../support/storageFixture';

const BACKUP = encodeBackup({ projects: [DECK, LOFT] }, new Date());

async function chooseFile(text, projects = []) {
  const services = await launchApp(projects);
  await openSettings();
  services.sharing.pickFile.mockResolvedValueOnce(
    text && { sizeBytes: text.length, readText: async () => text },
  );
  await pressButton('Restore');
  await advanceTime(100);
  return services;
}

async function confirmRestore() {
  await pressButton('Restore now');
  await advanceTime(100);
}

test('Back up shares a dated file with every project and the settings', async () => {
  jest.setSystemTime(new Date(2027, 0, 10));
  const { sharing } = await launchApp([DECK, LOFT]);
  await openSettings();
  await pressButton('Back up');
  await advanceTime(100);
  const [fileName, text] = sharing.shareJsonFile.mock.calls[0];
  expect([fileName, JSON.parse(text)]).toEqual([
    'Stairmark backup 2027-01-10.json',
    expect.objectContaining({ projects: [DECK, LOFT], settings: INITIAL_SETTINGS }),
  ]);
});

test('Back up shows that it is busy', async () => {
  const { sharing } = await launchApp([DECK]);
  sharing.shareJsonFile.mockReturnValueOnce(new Promise(() => {}));
  await openSettings();
  await pressButton('Back up');
  expect(screen.getByText('Creating the file…')).toBeOnTheScreen();
});

test('a backup that cannot be shared says so', async () => {
  const { sharing } = await launchApp([DECK]);
  sharing.shareJsonFile.mockRejectedValueOnce(new Error('Disk full'));
  await openSettings();
  await pressButton('Back up');
  await advanceTime(100);
  expect(screen.getByText("Couldn't create the backup")).toBeOnTheScreen();
});

test('Send project shares that project without the settings', async () => {
  const { sharing } = await launchApp([DECK, LOFT]);
  await chooseFromMenu('Deck', 'Send project');
  const [fileName, text] = sharing.shareJsonFile.mock.calls[0];
  expect([fileName, decodeBackup(text).backup]).toEqual([
    'Deck.json',
    { projects: [DECK], settings: null, damagedNames: [] },
  ]);
});

test('Restore says what it will add', async () => {
  await chooseFile(BACKUP, [DECK]);
  expect(screen.getByText('Adds 1 project: Loft.')).toBeOnTheScreen();
});

test('a confirmed restore lists the projects', async () => {
  await chooseFile(BACKUP);
  await confirmRestore();
  await pressElement(screen.getByLabelText('Projects'));
  expect(getProjectRow('Loft')).toBeOnTheScreen();
});

test('a restore that cannot be written is not called done', async () => {
  const { keyValueStore } = await chooseFile(BACKUP);
  keyValueStore.isWriteFailing = () => true;
  await confirmRestore();
  expect([screen.queryByText(/^Restored/), screen.getByText('Not saved')]).toEqual([
    null,
    expect.anything(),
  ]);
});

test('a file that is no backup gets a message that says so', async () => {
  await chooseFile('Dear Sam');
  expect(screen.getByText('This file is not a Stairmark backup.')).toBeOnTheScreen();
});

test('cancelling the file picker shows no message', async () => {
  await chooseFile(null);
  expect(screen.queryByText(/Couldn't/)).toBeNull();
});

test('"Prepared by" reaches the PDF', async () => {
  const { pdf } = await launchApp([DECK]);
  await openSettings();
  await typeText('Prepared by', 'Alder Carpentry');
  await pressElement(screen.getByLabelText('Projects'));
  await pressElement(getProjectRow('Deck'));
  await pressButton('Export PDF');
  expect(pdf.createFile.mock.calls[0][0].html).toContain('Alder Carpentry');
});
