import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  advanceTime,
  expectText,
  getProjectRow,
  openTestProject,
  pressButton,
  typeText,
} from '../support/renderApp';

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
