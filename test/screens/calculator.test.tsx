import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { FAILURE_DELAY_MS } from '../../src/store/editorStore';
import { pressAndroidBack } from '../support/pressAndroidBack';
import {
  advanceTime,
  enterLength,
  expectText,
  getButton,
  getCheckRow,
  getCutFigure,
  getField,
  getGroup,
  getProjectRow,
  launchApp,
  openTestProject,
  pressButton,
  pressElement,
  pressKeys,
  selectSegment,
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
    expect(getGroup('Keypad').getByText('14 risers at 7 1/2"')).toBeOnTheScreen();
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
    await advanceTime(FAILURE_DELAY_MS);
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  test('keeps the last result, and disables every way to cut from it', async () => {
    await openTestProject();
    await enterLength('Going', '9/0');
    expectText(getCutFigure('Going'), '10"');
    RESULT_ACTIONS.forEach((name) => expect(getButton(name)).toBeDisabled());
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
    await typeText('Project name', 'B');
    fireEvent.changeText(getField('Project name'), '');
    await advanceTime(500);
    expect(screen.getByRole('alert')).toHaveTextContent('Give the project a name.');
    expect(readRecord().name).toBe('Basement');
  });
});

describe('results', () => {
  test('an edited field resets to its default', async () => {
    await openTestProject();
    await pressButton('Reset to 10 1/4"');
    expect(getField('Going')).toHaveDisplayValue('10 1/4"');
  });

  test('one tap adds a riser', async () => {
    await openTestProject();
    await pressButton('One riser more');
    expect(getCutFigure('Risers')).toHaveAccessibleName('Risers, 15, 14 treads');
  });

  test('the tread thickness under the first riser cut opens that field', async () => {
    await openTestProject();
    await pressButton('for 1" treads');
    await pressKeys('1', '1/2');
    expectText(getCutFigure('First riser cut'), '6"');
  });

  test('a fix passes its row and gives haptic feedback', async () => {
    const { haptics } = await openTestProject({ codeId: 'IBC2021' });
    await pressButton('Set going to 11"');
    expectText(getCheckRow('Going'), 'Pass');
    expect(haptics.signalFix).toHaveBeenCalledTimes(1);
  });

  test('a tall stair still calculates, under a landing banner', async () => {
    await openTestProject({ totalRiseMm: 4400 });
    expect(screen.getByText('This stair needs a landing')).toBeOnTheScreen();
    expect(getCutFigure('Risers')).toHaveAccessibleName('Risers, 24, 23 treads');
  });

  test('a cut number opens its help', async () => {
    await openTestProject();
    await pressElement(getCutFigure('Stringer length'));
    expect(screen.getByText(/It includes waste/)).toBeOnTheScreen();
  });

  test('the diagram has a spoken summary', async () => {
    await openTestProject();
    expect(screen.getByRole('img')).toHaveAccessibleName(
      /14 risers at 7 and a half inches, total rise 105 inches/,
    );
  });

  test('a tablet shows one diagram and one cut sheet', async () => {
    await openTestProject({}, undefined, [820, 1180]);
    expect([
      screen.getAllByRole('img').length,
      screen.getAllByLabelText('Cut sheet').length,
    ]).toEqual([1, 1]);
  });

  test('at 200% text size each cut number has a full-width row', async () => {
    await openTestProject({}, undefined, [390, 844, 2]);
    expect(getCutFigure('Riser height')).toHaveStyle({ width: 326 });
  });
});

describe('site conditions', () => {
  test('are collapsed, with a summary of what is set', async () => {
    await openTestProject({ topMount: 'flush' });
    expectText(getButton('Site conditions'), 'Flush top');
    expect(screen.queryByLabelText('Available run')).toBeNull();
  });

  test('a flush top raises the top seat', async () => {
    await openTestProject();
    await pressButton('Site conditions');
    await pressElement(screen.getByRole('radio', { name: 'Flush' }));
    expect(getCutFigure('Top seat')).toHaveAccessibleName('Top seat, 1 inch, below finished floor');
  });

  test('flooring to come adds to the first riser cut', async () => {
    await openTestProject();
    await pressButton('Site conditions');
    await enterLength('Flooring at the bottom', '3/4');
    expectText(getCutFigure('First riser cut'), '7 1/4"');
  });

  test('a short opening fails the headroom check', async () => {
    await openTestProject();
    await pressButton('Site conditions');
    await enterLength('Upper floor thickness', '10');
    await enterLength('Opening length', '110');
    expectText(getCheckRow('Headroom at the opening'), 'Fail');
  });

  test('one tap shortens the going to fit the available run', async () => {
    await openTestProject({ goingMm: 279.4 });
    await pressButton('Site conditions');
    await enterLength('Available run', '136');
    await pressButton('Set going to 10 5/16"');
    expect(screen.getByText('The stair fits, with 3/16" to spare.')).toBeOnTheScreen();
  });

  test('a closer spacing adds stringers to the lumber sheet', async () => {
    await openTestProject();
    await pressButton('Site conditions');
    await selectSegment('Maximum stringer spacing', '9"');
    await pressButton('Lumber');
    expect(screen.getByLabelText(/^5 Stringers/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('leaving the calculator inside the debounce saves the edit', async () => {
    const { readRecord } = await openTestProject();
    await typeText('Total rise', '30');
    await pressButton('Back');
    expect(readRecord().totalRiseMm).toBe(762);
    expectText(getProjectRow('Basement'), '4 risers');
  });

  test('an exit to the background inside the debounce saves the edit', async () => {
    AppState.addEventListener.mockClear();
    const { readRecord } = await openTestProject();
    await typeText('Total rise', '30');
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    expect(readRecord().totalRiseMm).toBe(762);
  });

  test('a failed write shows "Not saved" until the next change is saved', async () => {
    const { keyValueStore } = await openTestProject();
    keyValueStore.isWriteFailing = () => true;
    await typeText('Total rise', '30');
    await advanceTime(500);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();

    keyValueStore.isWriteFailing = () => false;
    await typeText('Total rise', '31');
    await advanceTime(500);
    expect(screen.queryByText('Not saved')).toBeNull();
  });
});
