import type { Point, Rectangle } from '../geometry';

export interface Bounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export interface Projection {
  /** Frame points per millimetre. */
  scale: number;
  /** Converts millimetres (y up) to frame coordinates (y down). */
  projectPoint: (point: Point) => Point;
}

/** Fits `bounds` into the middle of `area` at one scale for both axes. */
export function fitProjection({ minX, maxX, minY, maxY }: Bounds, area: Rectangle): Projection {
  const scale = Math.min(area.width / (maxX - minX), area.height / (maxY - minY));
  const originX = area.x + area.width / 2 - ((minX + maxX) / 2) * scale;
  const originY = area.y + area.height / 2 + ((minY + maxY) / 2) * scale;
  return {
    scale,
    projectPoint: ({ x, y }) => ({ x: originX + x * scale, y: originY - y * scale }),
  };
}

export function getBounds(points: Point[]): Bounds {
  const bounds = { minX: Infinity, maxX: -Infinity, minY: Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}
