import { act, screen } from '@testing-library/react-native';

import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

/** Drags the first project row to the left, through the pan gesture of its swipeable. */
export async function swipeRowOpen() {
  const { gesture } = screen.UNSAFE_root.findAll(
    (node) => node.props.gesture?.handlerName === 'PanGestureHandler',
  )[0].props;
  const events = [-20, -60, -120, -120].map((translationX) => ({ translationX }));
  await act(async () => fireGestureHandler(gesture, events));
  await advanceTime();
}
