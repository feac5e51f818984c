import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { pressAndroidBack } from '../support/pressAndroidBack';
import {
  enterLength,
  getButton,
  listAnnouncements,
  openSheet,
  pressButton,
  pressElement,
} from '../support/renderApp';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

describe.each(['Lumber', 'Square', 'Show at Saw'])('%s', (name) => {
  test('marks a failing stair', async () => {
    await openSheet(name, { codeId: 'IBC2021' });
    expect(screen.getByText(/^Fails IBC 2021/)).toBeOnTheScreen();
  });

  test('marks a stair that does not fit', async () => {
    await openSheet(name, { availableRunMm: 3175 });
    expect(screen.getByText(`Doesn't fit: 6 3/4" too long`)).toBeOnTheScreen();
  });

  test('says that local limits apply', async () => {
    await openSheet(name, { riserMaxMm: 209.55 });
    expect(screen.getByText('Passes IRC 2021 with local limits')).toBeOnTheScreen();
  });

  test('says that a single riser has no stringer', async () => {
    await openSheet(name, { totalRiseMm: 170 });
    expect(screen.getByText('No stringer needed')).toBeOnTheScreen();
    expect(screen.queryByText(/Exceeds standard stock/)).toBeNull();
  });

  test('states the site conditions', async () => {
    await openSheet(name, { lowerFlooringMm: 19.05 });
    expect(screen.getByText('Bottom flooring 3/4"')).toBeOnTheScreen();
  });
});

describe('the lumber sheet', () => {
  test('says when no standard board is long enough', async () => {
    await openSheet('Lumber', { totalRiseMm: 4400 });
    expect(screen.getByText('Exceeds standard stock')).toBeOnTheScreen();
  });

  test('gives the metric stock length in metric', async () => {
    await openSheet('Lumber', { units: 'metric' });
    expect(screen.getByText('4.8 m, 38 × 286 mm')).toBeOnTheScreen();
  });

  test('opens the help of a piece', async () => {
    await openSheet('Lumber');
    await pressElement(screen.getByLabelText(/^1 Landing nosing/));
    expect(screen.getByText(/same overhang as the treads/)).toBeOnTheScreen();
  });
});

describe('the framing-square sheet', () => {
  test('gives the tongue and blade settings', async () => {
    await openSheet('Square');
    expect(screen.getByText('Set tongue at 7 1/2", blade at 10"')).toBeOnTheScreen();
  });

  test('lists every tape mark with its step height', async () => {
    await openSheet('Square');
    const rows = screen.getAllByLabelText(/^Mark \d+,/);
    expect(rows).toHaveLength(14);
    expect(rows[13]).toHaveAccessibleName(
      'Mark 14, 175 inches along the edge, top of tread 105 inches',
    );
  });
});

describe('Show at Saw', () => {
  test('keeps the screen awake and free to rotate only while open', async () => {
    const { display } = await openSheet('Show at Saw');
    await pressButton('Close');
    expect(display.setKeepAwake.mock.calls).toEqual([[true], [false]]);
    expect(display.setRotationAllowed.mock.calls).toEqual([[false], [true], [false]]);
  });

  testOnAndroid("closes on Android's back button", async () => {
    await openSheet('Show at Saw');
    await pressAndroidBack();
    expect(screen.queryByText('Tongue · Riser')).toBeNull();
  });

  test('opens on the stair, with its treads and risers', async () => {
    await openSheet('Show at Saw');
    expect(screen.getByText('13 treads · 14 risers')).toBeOnTheScreen();
  });

  async function advanceToSecondMark() {
    for (let index = 0; index < 3; index += 1) await pressButton('Next');
  }

  test('announces each step', async () => {
    await openSheet('Show at Saw');
    await advanceToSecondMark();
    expect(listAnnouncements().at(-1)).toMatch(/^Step 3 of 20, Mark 2 of 14\. 25 inches/);
  });

  test('reopens at the same step', async () => {
    await openSheet('Show at Saw');
    await advanceToSecondMark();
    await pressButton('Close');
    await pressButton('Show at Saw');
    expect(screen.getByText('Step 3 of 20 · Mark 2 of 14')).toBeOnTheScreen();
  });

  test('starts again when the stair has changed', async () => {
    await openSheet('Show at Saw');
    await advanceToSecondMark();
    await pressButton('Close');
    await enterLength('Going', '11');
    await pressButton('Show at Saw');
    expect(getButton('Previous')).toBeDisabled();
  });

  test('warns when stepping off would drift', async () => {
    await openSheet('Show at Saw', { totalRiseMm: 2660 });
    expect(screen.getByText('Stepping off would drift')).toBeOnTheScreen();
  });

  test.each([
    [320, 568],
    [568, 320],
  ])('keeps the widest figure at 72 pt on a %d × %d screen', async (width, height) => {
    await openSheet('Show at Saw', { goingMm: 277.8125 }, undefined, [width, height]);
    expect(StyleSheet.flatten(screen.getByText('10 15/16"').props.style).fontSize).toBe(72);
  });
});

test.each(['Square', 'Show at Saw'])(
  '%s says that the marks are for a cut stringer',
  async (name) => {
    await openSheet(name);
    expect(screen.getByText(/for a cut \(notched\) stringer/)).toBeOnTheScreen();
  },
);

test.each(['Lumber', 'Export PDF'])('%s shares the stair as text', async (name) => {
  const { sharing } = await openSheet(name);
  await pressButton('Share as text');
  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Basement\nPasses IRC 2021/),
  );
});
