import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { createTestProject } from '../support/fixtures';
import {
  advanceTime,
  chooseFromMenu,
  expectText,
  getButton,
  getCutFigure,
  getField,
  getProjectRow,
  launchApp,
  openSettings,
  pressButton,
  pressElement,
  relaunchApp,
  selectSegment,
  typeText,
} from '../support/renderApp';
import { swipeRowOpen } from '../support/swipeRowOpen';

const createProjects = (count) =>
  Array.from({ length: count }, (_, index) =>
    createTestProject({ name: `Lot ${index + 1}`, ageDays: index }),
  );
const listRowNames = () =>
  screen.getAllByLabelText(/IRC 2021 · /).map((row) => row.props.accessibilityLabel.split(',')[0]);

describe('the project list', () => {
  test('shows the newest first, with its code, units, risers and date', async () => {
    await launchApp(createProjects(2).reverse());
    expect(screen.getAllByLabelText(/^Lot/).map((row) => row.props.accessibilityLabel)).toEqual([
      'Lot 1, IRC 2021 · Imperial, 14 risers, Today',
      'Lot 2, IRC 2021 · Imperial, 14 risers, Yesterday',
    ]);
  });

  test('is unchanged after New project and Back', async () => {
    await launchApp();
    await pressButton('New project');
    await pressButton('Back');
    expect(screen.getByText('No stairs yet')).toBeOnTheScreen();
  });

  test('changes Today to Yesterday at midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59));
    await launchApp(createProjects(1));
    await advanceTime(60_000);
    expectText(getProjectRow('Lot 1'), 'Yesterday');
  });

  test('duplicates a project with its site conditions', async () => {
    await launchApp([createTestProject({ lowerFlooringMm: 19.05 })]);
    await chooseFromMenu('Basement', 'Duplicate');
    await pressElement(getProjectRow('Basement copy'));
    expectText(getCutFigure('First riser cut'), '7 1/4"');
  });

  test('renames a project in any script', async () => {
    const services = await launchApp([createTestProject()]);
    await chooseFromMenu('Basement', 'Rename');
    await typeText('Project name', ' 楼梯 ');
    await pressButton('Save');
    await relaunchApp(services);
    expect(listRowNames()).toEqual(['楼梯']);
  });

  test('refuses a name of 61 characters, and keeps the text', async () => {
    await launchApp([createTestProject()]);
    await chooseFromMenu('Basement', 'Rename');
    await typeText('Project name', 'a'.repeat(61));
    expect(screen.getByRole('alert')).toHaveTextContent('Use 60 characters or fewer. This has 61.');
    expect(getButton('Save')).toBeDisabled();
    expect(getField('Project name')).toHaveDisplayValue('a'.repeat(61));
  });

  test('keeps a project if its deletion is cancelled', async () => {
    const { dialogs } = await launchApp([createTestProject()]);
    dialogs.confirmDeletion.mockResolvedValueOnce(false);
    await chooseFromMenu('Basement', 'Delete');
    expect(listRowNames()).toEqual(['Basement']);
  });

  test('offers the menu actions to a screen reader', async () => {
    await launchApp([createTestProject()]);
    const row = getProjectRow('Basement');
    expect(row.props.accessibilityActions.map((action) => action.label)).toEqual([
      'Duplicate',
      'Rename',
      'Send project',
      'Delete',
    ]);
  });

  test('deletes through a screen reader action', async () => {
    await launchApp([createTestProject()]);
    const row = getProjectRow('Basement');
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    expect(await screen.findByText('No stairs yet')).toBeOnTheScreen();
  });

  test('has no search below 10 projects', async () => {
    await launchApp(createProjects(9));
    expect(screen.queryByLabelText('Search projects')).toBeNull();
  });

  test('searches by name from 10 projects', async () => {
    await launchApp(createProjects(10));
    await typeText('Search projects', 'LOT 1');
    expect(listRowNames()).toEqual(['Lot 1', 'Lot 10']);
  });

  test('clears a search that would hide a renamed project', async () => {
    await launchApp(createProjects(10));
    await typeText('Search projects', 'Lot 2');
    await chooseFromMenu('Lot 2', 'Rename');
    await typeText('Project name', 'Porch');
    await pressButton('Save');
    expect(getProjectRow('Porch')).toBeOnTheScreen();
  });

  test('clears a search that would hide a new project', async () => {
    await launchApp(createProjects(10));
    await typeText('Search projects', 'Lot 2');
    await pressButton('New project');
    await typeText('Total rise', '30');
    await pressButton('Back');
    expect(getProjectRow('Stair 1')).toBeOnTheScreen();
  });

  test('keeps only one row swiped open', async () => {
    await launchApp(createProjects(2));
    await swipeRowOpen(0);
    await swipeRowOpen(1);
    expect(screen.getAllByRole('button', { name: 'Delete' })).toHaveLength(1);
  });

  test('opens a swiped project after its row was recycled and returned', async () => {
    await launchApp(createProjects(10));
    await swipeRowOpen();
    await typeText('Search projects', 'Lot 2');
    await typeText('Search projects', 'Lot 1');
    await pressElement(getProjectRow('Lot 1'));
    expect(getField('Total rise')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('the default code and units apply to a new project after a relaunch', async () => {
    const services = await launchApp();
    await openSettings();
    await selectSegment('Default code', 'NCC');
    await selectSegment('Default units', 'Metric');
    await advanceTime(500);
    await relaunchApp(services);
    await pressButton('New project');
    expect(getField('Going')).toHaveDisplayValue('250 mm');
  });

  test('the precision applies to an existing project', async () => {
    await launchApp([createTestProject({ totalRiseMm: 2451.1 })]);
    await openSettings();
    await selectSegment('Fraction precision', '1/8');
    await pressElement(screen.getByLabelText('Projects'));
    await pressElement(getProjectRow('Basement'));
    expectText(getCutFigure('Riser height'), '7 3/8"');
  });

  test.each([
    ['About', /^Version \d+\.\d+\.\d+$/],
    ['Disclaimer', /^A planning aid, not an approval/],
  ])('%s opens its page', async (name, text) => {
    await launchApp();
    await openSettings();
    await pressButton(name);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

test('the splash screen stays until the stored data has loaded', async () => {
  const services = createFakeServices();
  let wasHiddenDuringLoad;
  services.keyValueStore.getAllKeys = async () => {
    await new Promise((resolve) => setTimeout(resolve, 200));
    wasHiddenDuringLoad = services.display.hideSplashScreen.mock.calls.length > 0;
    return [];
  };
  await launchApp([], services);
  expect([wasHiddenDuringLoad, services.display.hideSplashScreen.mock.calls.length]).toEqual([
    false,
    1,
  ]);
});
