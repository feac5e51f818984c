import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { INITIAL_VIEWPORT, panViewport, zoomViewport } from '../../../domain/drawing/viewport';
import type { Size } from '../../../domain/geometry';

/**
 * During a gesture, the UI thread transforms a view and React does not render. When the gesture
 * ends, its result becomes `viewport`, for the drawing to be rendered sharp at that zoom.
 */
export function useZoomGestures(frame: Size) {
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const liveViewport = useSharedValue(INITIAL_VIEWPORT);
  const previousFocal = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      'worklet';
      previousFocal.set({ x: focalX, y: focalY });
    })
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      'worklet';
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      const focal = { x: focalX, y: focalY };
      liveViewport.set(
        zoomViewport(liveViewport.get(), scaleChange, previousFocal.get(), focal, frame),
      );
      previousFocal.set(focal);
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setViewport, liveViewport.get());
    });

  const pan = Gesture.Pan()
    .enabled(viewport.zoom > 1)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      liveViewport.set(panViewport(liveViewport.get(), { x: changeX, y: changeY }, frame));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setViewport, liveViewport.get());
    });

  const liveStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveViewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  function resetZoom() {
    liveViewport.set(INITIAL_VIEWPORT);
    setViewport(INITIAL_VIEWPORT);
  }

  return { viewport, zoomGesture: Gesture.Simultaneous(pinch, pan), liveStyle, resetZoom };
}
