import { render, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Path } from 'react-native-svg';
import { DrawingView } from '@/components/shared/DrawingView';
import { StairThumbnail } from '@/features/projects/StairThumbnail';
import { SawScreen } from '@/features/saw/SawScreen';
import { openSheet, openTestProject } from '../support/renderApp';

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
