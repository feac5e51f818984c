import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TYPING_PAUSE_MS } from '@/store/editorStore';
import { pressAndroidBack } from '../support/pressAndroidBack';
import {
  advanceTime,
  enterLength,
  expectText,
  getButton,
  getCutFigure,
  getField,
  getGroup,
  launchApp,
  listAnnouncements,
  openPage,
  openTestProject,
  pressButton,
  pressKeys,
  typeText,
} from '../support/renderApp';

const RESULT_ACTIONS = ['Show at Saw', 'Lumber', 'Square', 'Export PDF'];
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

describe('the keypad', () => {
  test('reaches the cut numbers in five taps', async () => {
    await launchApp();
    await pressButton('New project');
    await pressKeys('1', '0', '5', 'Done');
    expectText(getCutFigure('Riser height'), '7 1/2"');
  });

  test('echoes how it read feet and inches', async () => {
    await launchApp();
    await pressButton('New project');
    await pressKeys('8', 'ft', '9');
    expect(screen.getByText('= 105"')).toBeOnTheScreen();
  });

  test.each([
    ['Stair', 'Total rise', '105', '14 risers at 7 1/2"'],
    ['Materials', 'Tread thickness', '1.5', 'First riser cut 6"'],
    ['Site', 'Available run', '135', 'Fits, 3 1/4" to spare'],
    ['Site', 'Opening length', '100', 'Headroom at most 73 11/16", too low'],
  ])('on the %s page, shows the outcome of %s', async (page, label, text, outcome) => {
    await openTestProject();
    await openPage(page);
    await typeText(label, text);
    expect(getGroup('Keypad').getByText(outcome)).toBeOnTheScreen();
  });

  test('announces the outcome', async () => {
    await openTestProject();
    await typeText('Total rise', '30');
    expect(listAnnouncements()).toContain('4 risers at 7 and a half inches');
  });

  test('refuses a stray digit after a fraction', async () => {
    await launchApp();
    await pressButton('New project');
    await pressKeys('1', '0', '5', '1/2', '6');
    expectText(screen.getByRole('alert'), 'stray digit');
  });

  test('restores the value on Cancel', async () => {
    await openTestProject();
    fireEvent(getField('Total rise'), 'focus');
    await pressKeys('9', '6', 'Cancel');
    expect(getField('Total rise')).toHaveDisplayValue('105"');
  });

  test('replaces the value of a field that has just been focused', async () => {
    await openTestProject();
    fireEvent(getField('Total rise'), 'focus');
    await pressKeys('9', '6', '1/2');
    expect(getField('Total rise')).toHaveDisplayValue('96 1/2');
  });

  test('inserts at the caret that the input reports', async () => {
    await openTestProject();
    await typeText('Total rise', '15');
    fireEvent(getField('Total rise'), 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });
    await pressKeys('0');
    expect(getField('Total rise')).toHaveDisplayValue('105');
  });

  test('steps the next field by the chosen precision', async () => {
    await openTestProject();
    fireEvent(getField('Total rise'), 'focus');
    await pressKeys('Next', '+1/16');
    expect(getField('Going')).toHaveDisplayValue('10 1/16"');
  });

  test('has no fraction or unit keys in metric', async () => {
    await openTestProject({ units: 'metric' });
    fireEvent(getField('Going'), 'focus');
    expect(getGroup('Keypad').queryAllByLabelText(/^(ft|in|space|\.|.*\/.*)$/)).toEqual([]);
  });

  testOnAndroid("closes on Android's back button before the screen does", async () => {
    await openTestProject();
    fireEvent(getField('Going'), 'focus');
    await pressAndroidBack();
    expect(getButton('Show at Saw')).toBeOnTheScreen();
  });
});

describe('invalid input', () => {
  test('gets its message after a pause if more typing could complete it', async () => {
    await openTestProject();
    await typeText('Total rise', '96 1/');
    expect(screen.queryByRole('alert')).toBeNull();
    await advanceTime(TYPING_PAUSE_MS);
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  test('keeps the last result', async () => {
    await openTestProject();
    await enterLength('Going', '9/0');
    expectText(getCutFigure('Going'), '10"');
  });

  test.each(RESULT_ACTIONS)('disables %s', async (name) => {
    await openTestProject();
    await enterLength('Going', '9/0');
    expect(getButton(name)).toBeDisabled();
  });

  test('dims the outcome of the available run', async () => {
    await openTestProject({ availableRunMm: 4000 });
    await openPage('Site');
    await enterLength('Available run', '9/0');
    expect(screen.getByText(/^Fits, /)).toHaveStyle({ opacity: 0.4 });
  });

  test('marks the tab of its page', async () => {
    await openTestProject();
    await openPage('Materials');
    await enterLength('Nosing', '9/0');
    expect(screen.getByRole('tab', { name: 'Materials, has an invalid field' })).toBeOnTheScreen();
  });

  test('is reached through the chip, from another page', async () => {
    await openTestProject();
    await openPage('Materials');
    await enterLength('Nosing', '9/0');
    await openPage('Stair');
    await pressButton('Check nosing');
    expect(getField('Nosing')).toHaveDisplayValue('9/0');
  });

  test('clears the result if the total rise is out of range', async () => {
    await openTestProject({ units: 'metric' });
    await enterLength('Total rise', '7000');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Total rise must be from 150 mm to 6000 mm.',
    );
    expect(getCutFigure('Riser height')).toHaveAccessibleName('Riser height, –');
  });

  test('in the name leaves the earlier name stored', async () => {
    const { readRecord } = await openTestProject();
    await openPage('Site');
    await typeText('Project name', 'B');
    fireEvent.changeText(getField('Project name'), '');
    await advanceTime(500);
    expect(readRecord().name).toBe('Basement');
  });
});
