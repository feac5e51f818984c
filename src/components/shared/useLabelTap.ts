import { useState } from 'react';
import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { Drawing } from '@/domain/drawing/drawing';
import { findLabelAt, toScreenPoint, type Viewport } from '@/domain/drawing/viewport';
import type { Point } from '@/domain/geometry';
import { useShowHelp } from './HelpHost';

/** Returns a gesture that opens the help of a tapped label, and a ref for the view it is on. */
export function useLabelTap(drawing: Drawing, viewport: Viewport) {
  const showHelp = useShowHelp();
  const [frameView, setFrameView] = useState<View | null>(null);

  function showLabelHelp(tap: Point) {
    const label = findLabelAt(drawing, viewport, tap);
    if (!label) return;
    const { x, y } = toScreenPoint(label.center, viewport);
    const { width, height } = label;
    showHelp(label.helpKey, frameView, { x: x - width / 2, y: y - height / 2, width, height });
  }

  const tapGesture = Gesture.Tap().maxDistance(10).runOnJS(true).onStart(showLabelHelp);
  return { frameRef: setFrameView, tapGesture };
}
