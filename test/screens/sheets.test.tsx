import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { pressAndroidBack } from '../support/pressAndroidBack';
import { getButton, openSheet, pressButton, pressElement } from '../support/renderApp';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

describe.each(['Lumber', 'Square', 'Show at Saw'])('%s', (name) => {
  test('marks a failing stair', async () => {
    await openSheet(name, { codeId: 'IBC2021' });
    expect(screen.getByText(/^Fails IBC 2021/)).toBeOnTheScreen();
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
    expect(screen.getByText('4.8 m')).toBeOnTheScreen();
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

  test('steps through the tape marks', async () => {
    await openSheet('Show at Saw');
    expect(getButton('Previous')).toBeDisabled();
    await pressButton('Next');
    expect(screen.getByLabelText('Mark 2 of 14, 25 inches')).toBeOnTheScreen();
  });

  test.each([
    [320, 568],
    [568, 320],
  ])('keeps the widest figure at 72 pt on a %d × %d screen', async (width, height) => {
    await openSheet('Show at Saw', { goingMm: 277.8125 }, undefined, [width, height]);
    expect(StyleSheet.flatten(screen.getByText('10 15/16"').props.style).fontSize).toBe(72);
  });
});
