import {
  addOffset,
  arePolygonsOverlapping,
  getRectangleCorners,
  rotatePoint,
  type Point,
  type Size,
} from '../geometry';
import { clampValue } from '../tolerance';
import { measureLabel, type Label } from './drawing';

export type LabelRequest = Pick<Label, 'helpKey' | 'text' | 'tone'> & {
  preferredCenter: Point;
  angleDeg?: number;
};

export type LabelLayout = ReturnType<typeof createLabelLayout>;

const FRAME_MARGIN = 2;
const LABEL_CLEARANCE = 1.5;
const SEARCH_STEP = 6;
const SEARCH_DIRECTIONS = Array.from({ length: 24 }, (_, index) =>
  rotatePoint({ x: 0, y: -1 }, index * 15),
);

/**
 * Positions labels inside `frame`, in the order added. Each takes the free position nearest to its
 * preferred one. No label covers another or one of `reservedAreas`; a label covers one of
 * `avoidedAreas` only if nothing else is free. All areas are convex polygons.
 */
export function createLabelLayout(frame: Size, reservedAreas: Point[][], avoidedAreas: Point[][]) {
  const labels: Label[] = [];
  const occupiedAreas = [...reservedAreas];

  function addLabel({ helpKey, text, tone, preferredCenter, angleDeg = 0 }: LabelRequest): Label {
    const { width, height } = measureLabel(text, tone);
    const halfWidth = width / 2 + LABEL_CLEARANCE;
    const halfHeight = height / 2 + LABEL_CLEARANCE;
    const outline = getRectangleCorners(-halfWidth, -halfHeight, halfWidth, halfHeight).map(
      (corner) => rotatePoint(corner, angleDeg),
    );
    const center =
      findFreeCenter(frame, outline, preferredCenter, [...occupiedAreas, ...avoidedAreas]) ??
      findFreeCenter(frame, outline, preferredCenter, occupiedAreas) ??
      preferredCenter;

    const label = { helpKey, text, tone, width, height, center, angleDeg };
    labels.push(label);
    occupiedAreas.push(translatePolygon(outline, center));
    return label;
  }

  return { labels, addLabel };
}

/** Searches rings of growing radius. `outline` is centred on the origin. */
function findFreeCenter(
  frame: Size,
  outline: Point[],
  preferredCenter: Point,
  obstacles: Point[][],
): Point | null {
  const marginX = FRAME_MARGIN + Math.max(...outline.map((corner) => corner.x));
  const marginY = FRAME_MARGIN + Math.max(...outline.map((corner) => corner.y));
  const clampToFrame = ({ x, y }: Point) => ({
    x: clampValue(x, marginX, frame.width - marginX),
    y: clampValue(y, marginY, frame.height - marginY),
  });
  const isFree = (center: Point) => {
    const area = translatePolygon(outline, center);
    return !obstacles.some((obstacle) => arePolygonsOverlapping(area, obstacle));
  };

  const start = clampToFrame(preferredCenter);
  if (isFree(start)) return start;
  const maxRadius = Math.max(frame.width, frame.height);
  for (let radius = SEARCH_STEP; radius <= maxRadius; radius += SEARCH_STEP) {
    for (const direction of SEARCH_DIRECTIONS) {
      const center = clampToFrame(addOffset(start, direction.x * radius, direction.y * radius));
      if (isFree(center)) return center;
    }
  }
  return null;
}

function translatePolygon(polygon: Point[], offset: Point): Point[] {
  return polygon.map((point) => addOffset(point, offset.x, offset.y));
}
