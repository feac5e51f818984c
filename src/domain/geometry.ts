import { clampValue } from './tolerance';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export type Segment = [start: Point, end: Point];

/** The smallest width and height of anything that can be tapped, in points. */
export const MIN_TOUCH_TARGET = 44;

export function getRectangleCorners(x1: number, y1: number, x2: number, y2: number): Point[] {
  return [
    { x: x1, y: y1 },
    { x: x2, y: y1 },
    { x: x2, y: y2 },
    { x: x1, y: y2 },
  ];
}

export function getMidpoint(start: Point, end: Point): Point {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

export function addOffset(point: Point, x: number, y: number): Point {
  return { x: point.x + x, y: point.y + y };
}

/** Rotates about the origin, from the x axis toward the y axis. */
export function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Keeps the part of `polygon` where the linear function `getSignedDistance` is not negative. */
export function clipPolygon(
  polygon: Point[],
  getSignedDistance: (point: Point) => number,
): Point[] {
  const clipped: Point[] = [];
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const startDistance = getSignedDistance(start);
    const endDistance = getSignedDistance(end);
    if (startDistance >= 0) clipped.push(start);
    if (startDistance * endDistance < 0) {
      const ratio = startDistance / (startDistance - endDistance);
      clipped.push(addOffset(start, (end.x - start.x) * ratio, (end.y - start.y) * ratio));
    }
  });
  return clipped;
}

export function getDistanceToSegment(point: Point, [start, end]: Segment): number {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const projected = ((point.x - start.x) * x + (point.y - start.y) * y) / (x * x + y * y || 1);
  const nearest = addOffset(
    start,
    x * clampValue(projected, 0, 1),
    y * clampValue(projected, 0, 1),
  );
  return Math.hypot(point.x - nearest.x, point.y - nearest.y);
}
