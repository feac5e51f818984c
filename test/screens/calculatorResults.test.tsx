import { screen } from '@testing-library/react-native';
import {
  enterLength,
  expectText,
  getButton,
  getCheckRow,
  getCutFigure,
  getField,
  openTestProject,
  pressButton,
  pressElement,
  pressKeys,
  selectSegment,
} from '../support/renderApp';

describe('results', () => {
  test('an edited field resets to its default', async () => {
    await openTestProject();
    await pressButton('Reset to 10 1/4"');
    expect(getField('Going')).toHaveDisplayValue('10 1/4"');
  });

  test('a units switch and back leaves the stored lengths as they were', async () => {
    const { readRecord } = await openTestProject({ totalRiseMm: 2451.1 });
    await selectSegment('Units', 'mm');
    await selectSegment('Units', 'in');
    await pressButton('Back');
    expect(readRecord()).toMatchObject({ totalRiseMm: 2451.1, treadThicknessMm: 25.4 });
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

  test('a fix passes its row', async () => {
    await openTestProject({ codeId: 'IBC2021' });
    await pressButton('Set going to 11"');
    expectText(getCheckRow('Going'), 'Pass');
  });

  test('a fix gives haptic feedback', async () => {
    const { haptics } = await openTestProject({ codeId: 'IBC2021' });
    await pressButton('Set going to 11"');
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
