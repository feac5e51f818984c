import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Path } from 'react-native-svg';
import { DrawingView } from '@/components/shared/DrawingView';
import { StairThumbnail } from '@/features/projects/StairThumbnail';
import { SawScreen } from '@/features/saw/SawScreen';
import { getSelectedText } from '../fakes/fakeTextInput';
import { createTestProject } from '../support/fixtures';
import {
  chooseFromMenu,
  getField,
  launchApp,
  openSheet,
  openTestProject,
  pressButton,
  pressKeys,
  typeText,
} from '../support/renderApp';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;

testOnIos('the segmented control gets fonts that UIFont finds by PostScript name', async () => {
  await openTestProject();
  const { fontStyle, activeFontStyle } = screen
    .getByLabelText('Building code')
    .find((node) => node.type === 'RNCSegmentedControl').props;
  expect([fontStyle.fontFamily, activeFontStyle.fontFamily]).toEqual([
    'DMSans-Medium',
    'DMSans-Bold',
  ]);
});

test('the saw view has its own safe-area provider', async () => {
  await openSheet('Show at Saw');
  const provider = screen.UNSAFE_getByType(SawScreen).findByType(SafeAreaProvider);
  expect(within(provider).getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

// On iOS, a path that stays mounted keeps its dash pattern after the prop is removed.
describe('a dashed path is not reused for a solid one', () => {
  function expectNewPath(dashedElement, solidElement) {
    render(dashedElement);
    const dashedInstance = screen.UNSAFE_getByType(Path).instance;
    screen.rerender(solidElement);
    expect(screen.UNSAFE_getByType(Path).instance === dashedInstance).toBe(false);
  }

  test('in a drawing', () => {
    const createView = (style) => {
      const shapes = [{ style, polylines: [[{ x: 0, y: 0 }]] }];
      return <DrawingView drawing={{ width: 10, height: 10, shapes, labels: [] }} />;
    };
    expectNewPath(createView('pencilLine'), createView('stringer'));
  });

  test('in a project thumbnail', () => {
    expectNewPath(<StairThumbnail riserCount={null} />, <StairThumbnail riserCount={14} />);
  });
});

describe('the selection of a length field', () => {
  const reportCaret = (index) =>
    fireEvent(getField('Total rise'), 'selectionChange', {
      nativeEvent: { selection: { start: index, end: index } },
    });

  test('ignores a late report of a caret that the app set', async () => {
    await launchApp();
    await pressButton('New project');
    await pressKeys('1', '0');
    reportCaret(1);
    await pressKeys('5');
    expect(getField('Total rise')).toHaveDisplayValue('105');
  });

  test('follows a touch on the active input', async () => {
    await launchApp();
    await pressButton('New project');
    await pressKeys('1', '5');
    act(() => void getField('Total rise').props.onStartShouldSetResponderCapture({ persist() {} }));
    reportCaret(1);
    await pressKeys('0');
    expect(getField('Total rise')).toHaveDisplayValue('105');
  });

  test('covers the whole value after Next', async () => {
    await openTestProject();
    fireEvent(getField('Total rise'), 'focus');
    await pressKeys('Next');
    expect(getSelectedText()).toBe('10"');
  });

  test('dismisses the system keyboard first only on Android', async () => {
    await openTestProject();
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await typeText('Going', '11');
    expect(dismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

test('the rename dialog selects the name when its field takes the focus', async () => {
  await launchApp([createTestProject()]);
  await chooseFromMenu('Basement', 'Rename');
  fireEvent(getField('Project name'), 'focus');
  expect(getSelectedText()).toBe('Basement');
});
