import {
  getDistanceToSegment,
  MIN_TOUCH_TARGET,
  rotatePoint,
  type Point,
  type Size,
} from '../geometry';
import type { Drawing, Label } from './drawing';

/** Maps a drawing point to the screen: `screen = point * zoom + (x, y)`. */
export interface Viewport extends Point {
  zoom: number;
}

export const INITIAL_VIEWPORT: Viewport = { zoom: 1, x: 0, y: 0 };
export const MAX_ZOOM = 8;

// The functions marked 'worklet' run on the UI thread during a gesture.

/** Pans by `offset`, but not so far that an edge of the drawing enters the frame. */
export function panViewport(viewport: Viewport, offset: Point, frame: Size): Viewport {
  'worklet';
  const { zoom } = viewport;
  return {
    zoom,
    x: Math.min(0, Math.max(viewport.x + offset.x, frame.width * (1 - zoom))),
    y: Math.min(0, Math.max(viewport.y + offset.y, frame.height * (1 - zoom))),
  };
}

/** Zooms by `factor`, and keeps the drawing point that was at `fromFocal` under `toFocal`. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  fromFocal: Point,
  toFocal: Point,
  frame: Size,
): Viewport {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(1, viewport.zoom * factor));
  const ratio = zoom / viewport.zoom;
  const zoomed = {
    zoom,
    x: (viewport.x - fromFocal.x) * ratio,
    y: (viewport.y - fromFocal.y) * ratio,
  };
  return panViewport(zoomed, toFocal, frame);
}

export function toScreenPoint({ x, y }: Point, viewport: Viewport): Point {
  return { x: x * viewport.zoom + viewport.x, y: y * viewport.zoom + viewport.y };
}

/**
 * Returns the label nearest to a tap, if the label or its line is within half a touch target of
 * it. Labels keep their screen size at any zoom.
 */
export function findLabelAt(drawing: Drawing, viewport: Viewport, tap: Point): Label | null {
  let nearestLabel: Label | null = null;
  let nearestDistance = Infinity;
  for (const label of drawing.labels) {
    const distance = Math.min(
      getLabelDistance(label, viewport, tap),
      getLineDistance(label, viewport, tap),
    );
    if (distance < nearestDistance) {
      nearestLabel = label;
      nearestDistance = distance;
    }
  }
  return nearestLabel;
}

/** Infinity outside the target of the label. */
function getLabelDistance(label: Label, viewport: Viewport, tap: Point): number {
  const center = toScreenPoint(label.center, viewport);
  const local = rotatePoint({ x: tap.x - center.x, y: tap.y - center.y }, -label.angleDeg);
  const isInTarget =
    Math.abs(local.x) <= Math.max(label.width, MIN_TOUCH_TARGET) / 2 &&
    Math.abs(local.y) <= MIN_TOUCH_TARGET / 2;
  if (!isInTarget) return Infinity;
  return Math.hypot(
    Math.max(0, Math.abs(local.x) - label.width / 2),
    Math.max(0, Math.abs(local.y) - label.height / 2),
  );
}

/** Infinity outside the target of the line. */
function getLineDistance({ line }: Label, viewport: Viewport, tap: Point): number {
  if (!line) return Infinity;
  const distance = getDistanceToSegment(tap, [
    toScreenPoint(line[0], viewport),
    toScreenPoint(line[1], viewport),
  ]);
  return distance <= MIN_TOUCH_TARGET / 2 ? distance : Infinity;
}
