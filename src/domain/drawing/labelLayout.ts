import { addOffset, getRectangleCorners, rotatePoint, type Point, type Size } from '../geometry';
import { clampValue } from '../tolerance';
import { getCollisionZone, isInAnyZone } from './collisionZone';
import { measureLabel, type Label } from './drawing';
import { getBounds, type Bounds } from './projection';

export type LabelRequest = Pick<Label, 'helpKey' | 'text' | 'tone'> & {
  preferredCenter: Point;
  angleDeg?: number;
};

export type LabelLayout = ReturnType<typeof createLabelLayout>;

const FRAME_MARGIN = 2;
const LABEL_CLEARANCE = 1.5;
const SEARCH_STEP = 6;
const SEARCH_DIRECTIONS = Array.from({ length: 16 }, (_, index) =>
  rotatePoint({ x: 0, y: -1 }, index * 22.5),
);

/** How far a label moves to stay off the avoided areas before it covers them or is omitted. */
const MAX_SEARCH_RADIUS = 54;

/**
 * Positions labels inside `frame`, in the order added. Each takes the free position nearest to its
 * preferred one. No label covers another or one of `reservedAreas`; a label covers an
 * avoided area only if nothing nearby is free. All areas are convex polygons.
 */
export function createLabelLayout(frame: Size, reservedAreas: Point[][] = []) {
  const labels: Label[] = [];
  const occupiedAreas = [...reservedAreas];
  const avoidedAreas: Point[][] = [];

  function findClearCenter(request: LabelRequest): Point | null {
    return findFreeCenter(frame, request, [...avoidedAreas, ...occupiedAreas], MAX_SEARCH_RADIUS);
  }

  function insertLabel(request: LabelRequest, center: Point): Label {
    const { helpKey, text, tone, angleDeg = 0 } = request;
    const label = { helpKey, text, tone, center, angleDeg, ...measureLabel(text, tone) };
    labels.push(label);
    occupiedAreas.push(translatePolygon(getOutline(request), center));
    return label;
  }

  /** Returns null, and adds nothing, if the frame is full. */
  function addLabel(request: LabelRequest): Label | null {
    const center =
      findClearCenter(request) ??
      findFreeCenter(frame, request, occupiedAreas, Math.max(frame.width, frame.height));
    return center && insertLabel(request, center);
  }

  /** For a label without a leader line, which would mislead if it stood far from its subject. */
  function addLabelIfClear(request: LabelRequest): void {
    const center = findClearCenter(request);
    if (center) insertLabel(request, center);
  }

  function avoidArea(area: Point[]): void {
    avoidedAreas.push(area);
  }

  return { labels, addLabel, addLabelIfClear, avoidArea };
}

/** Returns the corners of the label and its clearance, centred on the origin. */
function getOutline({ text, tone, angleDeg = 0 }: LabelRequest): Point[] {
  const { width, height } = measureLabel(text, tone);
  const halfWidth = width / 2 + LABEL_CLEARANCE;
  const halfHeight = height / 2 + LABEL_CLEARANCE;
  const corners = getRectangleCorners(-halfWidth, -halfHeight, halfWidth, halfHeight);
  return angleDeg === 0 ? corners : corners.map((corner) => rotatePoint(corner, angleDeg));
}

/** Searches rings of growing radius around the preferred centre. */
function findFreeCenter(
  frame: Size,
  request: LabelRequest,
  obstacles: Point[][],
  maxRadius: number,
): Point | null {
  const outline = getOutline(request);

  const bounds = getBounds(outline);
  const centerArea = {
    minX: FRAME_MARGIN - bounds.minX,
    maxX: frame.width - FRAME_MARGIN - bounds.maxX,
    minY: FRAME_MARGIN - bounds.minY,
    maxY: frame.height - FRAME_MARGIN - bounds.maxY,
  };

  const start = clampPoint(request.preferredCenter, centerArea);
  const zones = obstacles
    .filter((obstacle) =>
      isWithinRange(getBounds(obstacle), start, bounds.maxX + maxRadius, bounds.maxY + maxRadius),
    )
    .map((obstacle) => getCollisionZone(outline, obstacle));
  if (!isInAnyZone(start, zones)) return start;

  for (let radius = SEARCH_STEP; radius <= maxRadius; radius += SEARCH_STEP) {
    for (const direction of SEARCH_DIRECTIONS) {
      const center = clampPoint(
        { x: start.x + direction.x * radius, y: start.y + direction.y * radius },
        centerArea,
      );
      if (!isInAnyZone(center, zones)) return center;
    }
  }
  return null;
}

function isWithinRange(
  { minX, maxX, minY, maxY }: Bounds,
  { x, y }: Point,
  rangeX: number,
  rangeY: number,
): boolean {
  return minX <= x + rangeX && maxX >= x - rangeX && minY <= y + rangeY && maxY >= y - rangeY;
}

function clampPoint({ x, y }: Point, { minX, maxX, minY, maxY }: Bounds): Point {
  return { x: clampValue(x, minX, maxX), y: clampValue(y, minY, maxY) };
}

function translatePolygon(polygon: Point[], offset: Point): Point[] {
  return polygon.map((point) => addOffset(point, offset.x, offset.y));
}
