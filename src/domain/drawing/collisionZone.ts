import type { Point } from '../geometry';

/** The points whose projection onto `axis` lies between `min` and `max`. */
interface Band {
  axis: Point;
  min: number;
  max: number;
}

/** The intersection of its bands. */
type CollisionZone = Band[];

const COORDINATE_AXES: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];

/**
 * Returns the offsets by which the convex polygon `outline` can be moved to overlap the convex
 * polygon `obstacle`. By the separating axis theorem, two convex polygons overlap exactly when
 * their projections onto every edge normal do. Projecting once makes each later test cheap.
 */
export function getCollisionZone(outline: Point[], obstacle: Point[]): CollisionZone {
  const axes = [...COORDINATE_AXES];
  addSlopedNormals(axes, outline);
  addSlopedNormals(axes, obstacle);
  return axes.map((axis) => {
    const moving = projectPolygon(outline, axis);
    const fixed = projectPolygon(obstacle, axis);
    return { axis, min: fixed.min - moving.max, max: fixed.max - moving.min };
  });
}

export function isInAnyZone(point: Point, zones: CollisionZone[]): boolean {
  return zones.some((zone) => isInZone(point, zone));
}

function isInZone({ x, y }: Point, zone: CollisionZone): boolean {
  for (const { axis, min, max } of zone) {
    const distance = x * axis.x + y * axis.y;
    if (distance < min || distance > max) return false;
  }
  return true;
}

function addSlopedNormals(axes: Point[], polygon: Point[]): void {
  let start = polygon.at(-1);
  for (const end of polygon) {
    if (start && start.x !== end.x && start.y !== end.y) {
      axes.push({ x: end.y - start.y, y: start.x - end.x });
    }
    start = end;
  }
}

function projectPolygon(polygon: Point[], axis: Point): { min: number; max: number } {
  let min = Infinity;
  let max = -Infinity;
  for (const { x, y } of polygon) {
    const distance = x * axis.x + y * axis.y;
    min = Math.min(min, distance);
    max = Math.max(max, distance);
  }
  return { min, max };
}
