import { screen } from '@testing-library/react-native';
import { createTestProject, TIGHT_BASEMENT } from '../support/fixtures';
import {
  enterLength,
  expectText,
  getButton,
  getCheckRow,
  getProjectRow,
  launchApp,
  openSettings,
  openTestProject,
  pressButton,
  pressElement,
  typeText,
} from '../support/renderApp';

async function applyPreset() {
  await pressButton('Local limits');
  await pressButton(/^8 and a quarter inches by 9 inches/);
  await pressButton('Close');
}

test('a tight basement goes from its misfit to a passing PDF in one tap on the option', async () => {
  const { pdf } = await openTestProject(TIGHT_BASEMENT);
  await applyPreset();
  await pressElement(screen.getAllByRole('button', { name: /^Use 13 risers/ })[0]);
  await pressButton('Export PDF');
  expect(pdf.createFile.mock.calls[0][0].html).toContain('Passes IRC 2021 with local limits');
});

test('a typed limit and its source reach the check', async () => {
  await openTestProject();
  await pressButton('Local limits');
  await typeText('Maximum riser', '8');
  await typeText('Source', 'Oregon');
  await pressButton('Close');
  expectText(getCheckRow('Riser'), 'max 8" · Oregon');
});

test('invalid text in the sheet ends with the sheet', async () => {
  await openTestProject();
  await pressButton('Local limits');
  await typeText('Maximum riser', '9/0');
  await pressButton('Close');
  expect(getButton('Show at Saw')).toBeEnabled();
});

test('the reset returns to the code', async () => {
  await openTestProject({ riserMaxMm: 209.55 });
  await pressButton('Local limits');
  await pressButton('Reset to IRC 2021');
  await pressButton('Close');
  expect(screen.getByText('Passes IRC 2021')).toBeOnTheScreen();
});

describe('limits set in Settings', () => {
  beforeEach(async () => {
    await launchApp([createTestProject()]);
    await openSettings();
    await applyPreset();
    await pressElement(screen.getByLabelText('Projects'));
  });

  test('apply to a new project', async () => {
    await pressButton('New project');
    await enterLength('Total rise', '105');
    expectText(getCheckRow('Riser'), 'max 8 1/4"');
  });

  test('leave an existing project as it is', async () => {
    await pressElement(getProjectRow('Basement'));
    expectText(getCheckRow('Riser'), 'max 7 3/4"');
  });
});
