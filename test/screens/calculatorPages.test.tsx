import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterLength,
  expectText,
  getButton,
  getCheckRow,
  getCutFigure,
  getField,
  openPage,
  openTestProject,
  pressButton,
  selectSegment,
  typeText,
} from '../support/renderApp';

async function openProjectPage(page, overrides) {
  const services = await openTestProject(overrides);
  await openPage(page);
  return services;
}

describe('the Site page', () => {
  test('a flush top raises the top seat', async () => {
    await openProjectPage('Site');
    await selectSegment('Top mount', 'Flush');
    await openPage('Stair');
    expect(getCutFigure('Top seat')).toHaveAccessibleName('Top seat, 1 inch, below finished floor');
  });

  test('flooring to come adds to the first riser cut', async () => {
    await openProjectPage('Site');
    await enterLength('Flooring at the bottom', '3/4');
    expect(screen.getByText('First riser cut 7 1/4"')).toBeOnTheScreen();
  });

  test('a short opening fails the headroom check', async () => {
    await openProjectPage('Site');
    await enterLength('Upper floor thickness', '10');
    await enterLength('Opening length', '110');
    await openPage('Stair');
    expectText(getCheckRow('Headroom at the opening'), 'Fail');
  });

  test('one tap shortens the going to fit the available run', async () => {
    await openProjectPage('Site', { goingMm: 279.4 });
    await enterLength('Available run', '136');
    await pressButton('Use 14 risers at 7 1/2", going 10 5/16"');
    expect(screen.getByText('Fits, 3/16" to spare')).toBeOnTheScreen();
  });

  test('a misfit marks its tab', async () => {
    await openTestProject({ availableRunMm: 3175 });
    expect(screen.getByRole('tab', { name: "Site, the stair doesn't fit" })).toBeOnTheScreen();
  });

  test('the chip of a misfit leads to the available run', async () => {
    await openTestProject({ availableRunMm: 3175 });
    await pressButton(/^6 and 3 quarters inches too long/);
    expect(getField('Available run')).toBeOnTheScreen();
  });

  test('a plumb cut below the header offers a flush top', async () => {
    const { readRecord } = await openProjectPage('Site', { upperFloorThicknessMm: 254 });
    await pressButton('Use a flush top');
    await advanceTime(500);
    expect(readRecord().topMount).toBe('flush');
  });

  test('the address and the notes reach the PDF', async () => {
    const { pdf } = await openProjectPage('Site');
    await typeText('Site address', '14 Alder Lane');
    await typeText('Notes', 'Side gate');
    await pressButton('Export PDF');
    expect(pdf.createFile.mock.calls[0][0].html).toMatch(/14 Alder Lane.*Side gate/s);
  });
});

describe('the Materials page', () => {
  test('a tread preset gives the boards of each tread', async () => {
    await openProjectPage('Materials', { goingMm: undefined });
    await pressButton('5/4×6');
    expect(screen.getByText('2 boards each, no ripping')).toBeOnTheScreen();
  });

  test('open risers fail the gap, which filler strips fix', async () => {
    await openProjectPage('Materials');
    await selectSegment('Risers', 'Open');
    await pressButton('Add filler strips');
    expectText(getCheckRow('Riser gap'), 'Pass');
  });

  test('a closer spacing adds stringers', async () => {
    await openProjectPage('Materials');
    await selectSegment('Maximum stringer spacing', '9"');
    expect(screen.getByText('5 stringers')).toBeOnTheScreen();
  });
});

describe('the header', () => {
  async function renameProject() {
    await pressButton('Basement');
    await typeText('Project name', 'Cellar');
    await pressButton('Save');
  }

  test('renames the project from its title', async () => {
    await openTestProject();
    await renameProject();
    expect(getButton('Cellar')).toBeOnTheScreen();
  });

  test('has nothing to undo in a project that was just opened', async () => {
    await openTestProject();
    expect(getButton('Undo')).toBeDisabled();
  });

  test.each([
    ['Edit total rise', () => enterLength('Total rise', '96')],
    ['Switch to IBC', () => selectSegment('Building code', 'IBC')],
    ['Choose 15 risers', () => pressButton(/^15 risers, /)],
    ['Reset going', () => pressButton('Reset to 10 and a quarter inches')],
    ['Set stair width to 36"', () => pressButton('Set stair width to 36"')],
    ['Rename', renameProject],
  ])('undoes "%s" in one step, says so, and saves it', async (description, runEdit) => {
    const { readRecord } = await openTestProject({ widthMm: 800 });
    const before = readRecord();
    await runEdit();
    await advanceTime(500);
    await pressButton('Undo');
    await advanceTime(500);
    expect(readRecord()).toEqual(before);
    expect(screen.getByText(`Undid: ${description}`)).toBeOnTheScreen();
  });
});
