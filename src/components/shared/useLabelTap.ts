import { useState } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { Drawing } from '@/domain/drawing/drawing';
import { findLabelAt, toScreenPoint, type Viewport } from '@/domain/drawing/viewport';
import type { Point } from '@/domain/geometry';
import { useShowHelp } from './HelpHost';

/**
 * Returns a gesture that opens the help of a tapped label or dimension line, a ref for the view it
 * is on, and a ref for the drawing. A new drawing leaves the gesture as it is.
 */
export function useLabelTap(viewport: Viewport) {
  const showHelp = useShowHelp();
  const [target] = useState(createTapTarget);

  function showLabelHelp(tap: Point) {
    const { view, drawing } = target.getCurrent();
    const label = drawing && findLabelAt(drawing, viewport, tap);
    if (!label) return;
    const { x, y } = toScreenPoint(label.center, viewport);
    const { width, height } = label;
    showHelp(label.helpKey, view, { x: x - width / 2, y: y - height / 2, width, height });
  }

  const tapGesture = Gesture.Tap().maxDistance(10).runOnJS(true).onStart(showLabelHelp);
  return { frameRef: target.setView, drawingRef: target.setDrawing, tapGesture };
}

function createTapTarget() {
  let view: View | null = null;
  let drawing: Drawing | null = null;
  return {
    getCurrent: () => ({ view, drawing }),
    setView: (newView: View | null) => void (view = newView),
    setDrawing: (newDrawing: Drawing | null) => void (drawing = newDrawing),
  };
}
