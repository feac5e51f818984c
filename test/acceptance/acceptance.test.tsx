import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { FAKE_PDF_URI } from '../fakes/fakePdfService';
import { createTestProject } from '../support/fixtures';
import {
  advanceTime,
  enterLength,
  expectText,
  getCheckRow,
  getCutFigure,
  getField,
  getProjectRow,
  launchApp,
  openTestProject,
  pressButton,
  relaunchApp,
  selectSegment,
  typeText,
} from '../support/renderApp';
import { swipeRowOpen } from '../support/swipeRowOpen';

async function createStair(totalRise, going) {
  await pressButton('New project');
  await enterLength('Total rise', totalRise);
  if (going) await enterLength('Going', going);
}

test('1: a fresh install shows the empty list', async () => {
  await launchApp();
  expect(screen.getByText('No stairs yet')).toBeOnTheScreen();
});

test('2: 105 in at a 10 in going gives 14 passing risers at 7 1/2 in', async () => {
  await launchApp();
  await createStair('105', '10');
  expectText(getCutFigure('Riser height'), '7 1/2"');
  expect(getCutFigure('Risers')).toHaveAccessibleName('Risers, 14, 13 treads');
  expectText(getCutFigure('Total run'), '130"');
  expect(screen.getByText('Passes IRC 2021')).toBeOnTheScreen();
  expect(screen.queryByText('Fail')).toBeNull();
});

test('3: under IBC the riser fails, and recalculating gives 15 risers at 7 in', async () => {
  await launchApp();
  await createStair('105', '10');
  await selectSegment('Building code', 'IBC');
  expectText(getCheckRow('Riser'), '4" to 7"');
  expectText(getCheckRow('Riser'), 'Fail');

  await pressButton('Recalculate: 15 risers at 7"');
  expect(getCutFigure('Risers')).toHaveAccessibleName('Risers, 15, 14 treads');
  expect(getCutFigure('Riser height')).toHaveAccessibleName('Riser height, 7 inches');
  expectText(getCheckRow('Riser'), 'Pass');
});

test('4: 96 1/2 is stored as 2451 mm and displayed as typed', async () => {
  const { keyValueStore } = await launchApp();
  await createStair('96 1/2');
  await advanceTime(500);
  const [[projectId]] = JSON.parse(keyValueStore.entries.get('projectIndex'));
  expect(keyValueStore.readRecord(projectId).totalRiseMm).toBe(2451.1);
  expect(getField('Total rise')).toHaveDisplayValue('96 1/2"');
  await selectSegment('Units', 'mm');
  expect(getField('Total rise')).toHaveDisplayValue('2451 mm');
});

test('5: 9/0 shows an inline error', async () => {
  await launchApp();
  await pressButton('New project');
  await typeText('Total rise', '9/0');
  expect(screen.getByRole('alert')).toHaveTextContent("A fraction can't have 0 after the slash.");
});

test('6: 2600 mm at a 250 mm going passes Part K with 13 risers at 200 mm', async () => {
  await launchApp();
  await pressButton('New project');
  await selectSegment('Units', 'mm');
  await selectSegment('Building code', 'Part K');
  await enterLength('Total rise', '2600');
  await enterLength('Going', '250');
  expect(getCutFigure('Risers')).toHaveAccessibleName('Risers, 13, 12 treads');
  expectText(getCutFigure('Riser height'), '200 mm');
  expectText(getCheckRow('2R+T'), '650 mm');
  expect(screen.getByText('Passes Part K')).toBeOnTheScreen();
});

test('7: Show at Saw gives the riser and the going in monospace at 72 pt or more', async () => {
  await openTestProject();
  await pressButton('Show at Saw');
  for (const figure of ['7 1/2"', '10"']) {
    const style = StyleSheet.flatten(screen.getAllByText(figure)[0].props.style);
    expect(style.fontFamily).toBe('DMMono_500Medium');
    expect(style.fontSize).toBeGreaterThanOrEqual(72);
  }
});

test('8: Export PDF previews two pages, with the square on page 2, and offers Share and Print', async () => {
  const { pdf } = await openTestProject();
  await pressButton('Export PDF');
  const pages = pdf.createFile.mock.calls[0][0].html.split('<section').slice(1);
  expect(pages).toEqual([
    expect.stringContaining('Cut list'),
    expect.stringContaining('Framing-square layout'),
  ]);
  expect(screen.getByLabelText(`Viewer of ${FAKE_PDF_URI}`)).toBeOnTheScreen();

  await pressButton('Share');
  await pressButton('Print');
  expect(pdf.shareFile).toHaveBeenCalledWith(FAKE_PDF_URI);
  expect(pdf.printFile).toHaveBeenCalledWith(FAKE_PDF_URI);
});

test('9: two projects keep their last edits after a force-quit', async () => {
  const services = await launchApp();
  await createStair('105');
  await pressButton('Back');
  await createStair('30');
  await advanceTime(500);
  await relaunchApp(services);
  expectText(getProjectRow('Stair 1'), '14 risers');
  expectText(getProjectRow('Stair 2'), '4 risers');
});

test('10: a project that is swiped and confirmed is gone after a relaunch', async () => {
  const project = createTestProject();
  const services = await launchApp([project]);
  await swipeRowOpen();
  await pressButton('Delete');
  expect(services.dialogs.confirmDeletion).toHaveBeenCalledWith(
    'Delete “Basement”?',
    expect.any(String),
  );
  await relaunchApp(services);
  expect(screen.getByText('No stairs yet')).toBeOnTheScreen();
});

test('11: the info button on Total rise explains measuring in three sentences', async () => {
  await openTestProject();
  await pressButton('About total rise');
  expect(
    screen.getByText(
      /^Measure [^.]+ finished upper floor\. [^.]+ still to come[^.]+\. [^.]+ will land[^.]+\.$/,
    ),
  ).toBeOnTheScreen();
});

test('12: a stringer of 11.2 ft needs a 12 ft 2×12', async () => {
  await launchApp();
  await createStair('73 1/2', '11');
  await pressButton('Lumber');
  expect(screen.getByText(/^134\s5\/16" ×/)).toBeOnTheScreen();
  expect(screen.getByText('12 ft 2×12')).toBeOnTheScreen();
});
