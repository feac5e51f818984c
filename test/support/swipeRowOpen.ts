import { act, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { measure } from 'react-native-reanimated';
import { advanceTime } from './renderApp';

const ACTION_WIDTH = 90;

/** Drags a project row to the left, through the pan gesture of its swipeable. */
export async function swipeRowOpen(rowIndex = 0) {
  // The swipeable measures its left action, its left edge and its right action, in that order.
  let measureCount = 0;
  measure.mockImplementation(() => ({ pageX: ++measureCount % 3 === 0 ? -ACTION_WIDTH : 0 }));

  const { gesture } = screen
    .UNSAFE_getAllByType(GestureDetector)
    .filter((detector) => detector.props.gesture.handlerName === 'PanGestureHandler')[
    rowIndex
  ].props;
  const events = [-20, -60, -120].map((translationX) => ({ state: State.ACTIVE, translationX }));
  await act(async () => fireGestureHandler(gesture, events));
  await advanceTime(1000);
}
