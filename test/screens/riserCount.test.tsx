import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterLength,
  expectRiserCount,
  getCheckRow,
  getCutFigure,
  getField,
  launchApp,
  openTestProject,
  pressButton,
  pressKeys,
  selectSegment,
} from '../support/renderApp';

const selectCode = (name) => () => selectSegment('Building code', name);
const enterRise = (text) => () => enterLength('Total rise', text);
const chooseCount = (count) => () => pressButton(new RegExp(`^${count} risers, `));
const recalculateRisers = () => pressButton(/^Recalculate/);

/** Returns the riser count after each step, from a new IRC project. */
async function listCounts(steps) {
  await launchApp();
  await pressButton('New project');
  const counts = [];
  for (const runStep of steps) {
    await runStep();
    const count = getCutFigure('Risers').props.accessibilityLabel.split(', ')[1];
    counts.push(
      getCheckRow('Riser').props.accessibilityLabel.includes('Fail') ? `${count} failing` : count,
    );
  }
  return counts;
}

async function enterPartKStair() {
  await selectSegment('Units', 'mm');
  await selectSegment('Building code', 'Part K');
  await enterLength('Total rise', '2600');
}

test.each([
  [
    'a failing count stays after a code switch',
    [enterRise('105'), selectCode('IBC'), selectCode('Part K'), selectCode('IRC')],
    ['14', '14 failing', '13', '14'],
  ],
  [
    'a recalculated count holds under any code',
    [enterRise('105'), selectCode('IBC'), recalculateRisers, selectCode('Part K')],
    ['14', '14 failing', '15', '15'],
  ],
  [
    'a chosen count survives measuring again',
    [enterRise('105'), chooseCount(15), enterRise('105 1/8'), enterRise('110')],
    ['14', '15', '15', '15'],
  ],
  [
    'a chosen count ends with a different rise',
    [enterRise('22'), chooseCount(4), enterRise('22 1/4'), enterRise('105')],
    ['3', '4', '4', '14'],
  ],
  [
    'one project goes through three acceptance checks',
    [enterRise('105'), selectCode('IBC'), recalculateRisers, enterPartKStair],
    ['14', '14 failing', '15', '13'],
  ],
])('%s', async (_, steps, expectedCounts) => {
  expect(await listCounts(steps)).toEqual(expectedCounts);
});

test('a chosen count survives retyping the rise key by key', async () => {
  await openTestProject({ riserCount: 15 });
  fireEvent(getField('Total rise'), 'focus');
  await pressKeys('Clear', '1', '0', '5', 'Done');
  expectRiserCount(15);
});

test('the count is automatic again after a rise far from the chosen one', async () => {
  await openTestProject({ riserCount: 15 });
  await enterLength('Total rise', '110');
  expect(screen.getByText('Automatic')).toBeOnTheScreen();
});

test.each([
  [{ riserCount: 15 }, 'Your choice'],
  [{ targetRiserMm: 170 }, 'From your target'],
])('with %j the screen says "%s", one tap from automatic', async (overrides, source) => {
  await openTestProject(overrides);
  await pressButton(`${source} · Back to automatic`);
  expectRiserCount(14);
});

test('a code switch says what it changed', async () => {
  await openTestProject();
  await selectSegment('Building code', 'NBC');
  expect(screen.getByText('NBC defaults: nosing 3/4"')).toBeOnTheScreen();
});

test('a misfit offers the option that fits', async () => {
  await openTestProject({ totalRiseMm: 2501.9, goingMm: undefined, availableRunMm: 3098.8 });
  await pressButton('Use 13 risers at 7 9/16", going 10"');
  expect(screen.getByText('Passes IRC 2021')).toBeOnTheScreen();
});
