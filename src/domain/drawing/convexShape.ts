import type { Point } from '../geometry';
import { getBounds, type Bounds } from './projection';

/** A convex polygon, or a segment if it has two points. */
export interface ConvexShape {
  points: Point[];
  bounds: Bounds;
}

export function createConvexShape(points: Point[]): ConvexShape {
  return { points, bounds: getBounds(points) };
}

/** By the separating axis theorem. The bounds stand in for the horizontal and vertical edges. */
export function areShapesOverlapping(first: ConvexShape, second: ConvexShape): boolean {
  return (
    first.bounds.minX < second.bounds.maxX &&
    second.bounds.minX < first.bounds.maxX &&
    first.bounds.minY < second.bounds.maxY &&
    second.bounds.minY < first.bounds.maxY &&
    !hasSeparatingEdge(first.points, second.points) &&
    !hasSeparatingEdge(second.points, first.points)
  );
}

function hasSeparatingEdge(polygon: Point[], other: Point[]): boolean {
  return polygon.some((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    if (start.x === end.x || start.y === end.y) return false;
    const normal = { x: end.y - start.y, y: start.x - end.x };
    const own = projectOntoAxis(polygon, normal);
    const opposite = projectOntoAxis(other, normal);
    return own.max <= opposite.min || opposite.max <= own.min;
  });
}

function projectOntoAxis(polygon: Point[], axis: Point): { min: number; max: number } {
  let min = Infinity;
  let max = -Infinity;
  for (const { x, y } of polygon) {
    const distance = x * axis.x + y * axis.y;
    min = Math.min(min, distance);
    max = Math.max(max, distance);
  }
  return { min, max };
}
