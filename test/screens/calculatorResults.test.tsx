import { screen } from '@testing-library/react-native';
import {
  expectText,
  getCheckRow,
  getCutFigure,
  getField,
  openPage,
  openTestProject,
  pressButton,
  pressElement,
  pressKeys,
  selectSegment,
} from '../support/renderApp';

describe('results', () => {
  test('an edited field resets to its default', async () => {
    await openTestProject();
    await pressButton('Reset to 10 and a quarter inches');
    expect(getField('Going')).toHaveDisplayValue('10 1/4"');
  });

  test('a units switch and back leaves the stored lengths as they were', async () => {
    const { readRecord } = await openTestProject({ totalRiseMm: 2451.1 });
    await selectSegment('Units', 'mm');
    await selectSegment('Units', 'in');
    await pressButton('Back');
    expect(readRecord()).toMatchObject({ totalRiseMm: 2451.1, treadThicknessMm: 25.4 });
  });

  test('the tread thickness under the first riser cut opens that field', async () => {
    await openTestProject();
    await pressButton('for 1" treads');
    await pressKeys('1', '1/2');
    await openPage('Stair');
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

  test('a tablet shows the cut sheet beside every page', async () => {
    await openTestProject({}, undefined, [820, 1180]);
    await openPage('Site');
    expectText(getCutFigure('Riser height'), '7 1/2"');
  });

  test('at 200% text size each cut number has a full-width row', async () => {
    await openTestProject({}, undefined, [390, 844, 2]);
    expect(getCutFigure('Riser height')).toHaveStyle({ width: 326 });
  });
});
