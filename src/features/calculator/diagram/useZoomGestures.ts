import { useState } from 'react';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { INITIAL_VIEWPORT, panViewport, zoomViewport } from '@/domain/drawing/viewport';
import type { Size } from '@/domain/geometry';

/**
 * During a gesture, the UI thread transforms a view and React does not render. When the gesture
 * ends, its result becomes `viewport`, for the drawing to be rendered sharp at that zoom.
 */
export function useZoomGestures(frame: Size) {
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const liveViewport = useSharedValue(INITIAL_VIEWPORT);
  const focal = useSharedValue({ x: 0, y: 0 });
  const previousFocal = useSharedValue({ x: 0, y: 0 });

  // The pinch event's own focal point jumps to the remaining finger when the other one lifts.
  const trackFocal = ({ allTouches: [first, second] }: GestureTouchEvent) => {
    'worklet';
    if (first && second) focal.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
  };

  const pinch = Gesture.Pinch()
    .onTouchesDown(trackFocal)
    .onTouchesMove(trackFocal)
    .onStart(() => {
      'worklet';
      previousFocal.set(focal.get());
    })
    .onChange(({ scaleChange }) => {
      'worklet';
      liveViewport.set(
        zoomViewport(liveViewport.get(), scaleChange, previousFocal.get(), focal.get(), frame),
      );
      previousFocal.set(focal.get());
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
