import {
  addOffset,
  getMidpoint,
  getRectangleCorners,
  rotatePoint,
  type Point,
  type Segment,
  type Size,
} from '../geometry';
import { clampValue } from '../tolerance';
import { areShapesOverlapping, createConvexShape, type ConvexShape } from './convexShape';
import { measureLabel, type Label } from './drawing';
import { getBounds } from './projection';

export interface LabelRequest extends Pick<Label, 'helpKey' | 'text' | 'tone'> {
  preferredCenter: Point;
  angleDeg?: number;
  /** The segment that the label measures. A label beside it gets a leader to its middle. */
  line?: Segment;
  /** True if the label should sit on `line`, where that has room. */
  isInline?: boolean;
}

export type LabelLayout = ReturnType<typeof createLabelLayout>;

const FRAME_MARGIN = 2;
const LABEL_CLEARANCE = 1.5;
const SEARCH_STEP = 6;
const SEARCH_DIRECTIONS = Array.from({ length: 16 }, (_, index) =>
  rotatePoint({ x: 0, y: -1 }, index * 22.5),
);
/** A label without a leader would mislead if it stood far from its subject. */
const MAX_SEARCH_RADIUS = { withLeader: 72, withoutLeader: 42 };
/** The part of a line, with its tick, that stays visible at each side of an inline label. */
const MIN_VISIBLE_LINE = 4;

/**
 * Positions labels inside `frame`, in the order added. Each takes the free position nearest to its
 * preferred one, and crosses no obstacle, label or leader.
 */
export function createLabelLayout(frame: Size) {
  const labels: Label[] = [];
  const labelShapes: ConvexShape[] = [];
  const obstacles: ConvexShape[] = [];

  /** `points` is a convex polygon or a segment. */
  function addObstacle(points: Point[]): void {
    obstacles.push(createConvexShape(points));
  }

  /** Returns the leader, which may be empty. Returns null, and adds nothing, if no position is free. */
  function addLabel(request: LabelRequest): Point[] | null {
    const { helpKey, text, tone, angleDeg = 0, line } = request;
    const size = measureLabel(text, tone);
    const outline = getOutline(size, angleDeg);
    const { minX, maxX, minY, maxY } = getBounds(outline);
    const clampToFrame = ({ x, y }: Point) => ({
      x: clampValue(x, FRAME_MARGIN - minX, frame.width - FRAME_MARGIN - maxX),
      y: clampValue(y, FRAME_MARGIN - minY, frame.height - FRAME_MARGIN - maxY),
    });

    function insertIfFree(center: Point, leader: Point[], crossedLine?: Segment): boolean {
      const shape = createConvexShape(outline.map(({ x, y }) => addOffset(center, x, y)));
      const isBlocked = (other: ConvexShape) =>
        other.points !== crossedLine && areShapesOverlapping(shape, other);
      if (obstacles.some(isBlocked) || labelShapes.some(isBlocked)) return false;
      const leaderShapes = listSegments(leader).map(createConvexShape);
      if (
        leaderShapes.some((part) => labelShapes.some((other) => areShapesOverlapping(part, other)))
      )
        return false;
      labels.push({ helpKey, text, tone, center, angleDeg, line, ...size });
      labelShapes.push(shape);
      obstacles.push(...leaderShapes);
      return true;
    }

    for (const center of line && request.isInline ? listInlineCenters(line, size) : []) {
      const { x, y } = clampToFrame(center);
      if (x === center.x && y === center.y && insertIfFree(center, [], line)) return [];
    }
    const start = clampToFrame(request.preferredCenter);
    const maxRadius = line ? MAX_SEARCH_RADIUS.withLeader : MAX_SEARCH_RADIUS.withoutLeader;
    for (let radius = 0; radius <= maxRadius; radius += SEARCH_STEP) {
      for (const { x, y } of radius === 0 ? [{ x: 0, y: 0 }] : SEARCH_DIRECTIONS) {
        const center = clampToFrame(addOffset(start, x * radius, y * radius));
        const leader = line ? getLeader(getMidpoint(...line), center) : [];
        if (insertIfFree(center, leader)) return leader;
      }
    }
    return null;
  }

  return { labels, addLabel, addObstacle };
}

/** Returns the corners of the label and its clearance, centred on the origin. */
function getOutline({ width, height }: Size, angleDeg: number): Point[] {
  const halfWidth = width / 2 + LABEL_CLEARANCE;
  const halfHeight = height / 2 + LABEL_CLEARANCE;
  const corners = getRectangleCorners(-halfWidth, -halfHeight, halfWidth, halfHeight);
  return angleDeg === 0 ? corners : corners.map((corner) => rotatePoint(corner, angleDeg));
}

/**
 * Lists points on `line` at which the label hides neither end. A horizontal line that is too short
 * for that has its label just past its end, or else over its end with its start still visible.
 */
function listInlineCenters([start, end]: Segment, label: Size): Point[] {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const direction = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
  const getPoint = (distance: number) =>
    addOffset(start, direction.x * distance, direction.y * distance);
  const coveredLength = Math.min(
    label.width / Math.abs(direction.x),
    label.height / Math.abs(direction.y),
  );
  const clearance = coveredLength / 2 + MIN_VISIBLE_LINE;

  const centers: Point[] = [];
  for (let shift = 0; shift <= length / 2 - clearance; shift += SEARCH_STEP) {
    centers.push(getPoint(length / 2 + shift), getPoint(length / 2 - shift));
  }
  if (direction.y === 0) centers.push(getPoint(length + clearance + 2), getPoint(clearance + 8));
  return centers;
}

function getLeader(anchor: Point, center: Point): Point[] {
  return [anchor, { x: anchor.x, y: center.y }, center];
}

function listSegments(polyline: Point[]): Point[][] {
  return polyline.slice(1).map((_, index) => polyline.slice(index, index + 2));
}
