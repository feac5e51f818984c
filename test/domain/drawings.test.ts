import * as fc from 'fast-check';
import { createBoardDrawing } from '@/domain/drawing/createBoardDrawing';
import {
  createElevationDrawing,
  MIN_DIMENSIONED_HEIGHT,
} from '@/domain/drawing/createElevationDrawing';
import { createEndCutDrawing } from '@/domain/drawing/createEndCutDrawing';
import { createSquareDrawing } from '@/domain/drawing/createSquareDrawing';
import {
  findLabelAt,
  INITIAL_VIEWPORT,
  MAX_ZOOM,
  panViewport,
  toScreenPoint,
  zoomViewport,
} from '@/domain/drawing/viewport';
import {
  formatArbitrary,
  fullSiteStairArbitrary,
  stairArbitrary,
  stringerStairArbitrary,
} from '../support/arbitraries';
import { createTestStair, IMPERIAL } from '../support/fixtures';
import { areConvexPolygonsDisjoint, getCorners } from '../support/polygons';

const PHONE_FRAME = { width: 356, height: 258 };
const STATUS_CHIP = { width: 154, height: 53 };
/** From the diagram of a 320 pt phone to that of a large tablet. */
const frameArbitrary = fc.oneof(
  fc.constant({ width: 286, height: MIN_DIMENSIONED_HEIGHT }),
  fc.record({
    width: fc.integer({ min: 286, max: 420 }),
    height: fc.integer({ min: MIN_DIMENSIONED_HEIGHT, max: 260 }),
  }),
  fc.record({
    width: fc.integer({ min: 286, max: 1000 }),
    height: fc.integer({ min: 260, max: 900 }),
  }),
);

function listLabelFaults(drawing, reservedCorner = { width: 0, height: 0 }) {
  const reserved = getCorners({
    ...reservedCorner,
    center: { x: reservedCorner.width / 2, y: reservedCorner.height / 2 },
  });
  return drawing.labels.flatMap((label, index) => {
    const corners = getCorners(label);
    const isInside = corners.every(
      ({ x, y }) => x >= 0 && y >= 0 && x <= drawing.width && y <= drawing.height,
    );
    const overlapped = drawing.labels
      .slice(0, index)
      .filter((other) => !areConvexPolygonsDisjoint(corners, getCorners(other)));
    return [
      ...(isInside ? [] : [`${label.text} leaves the frame`]),
      ...(areConvexPolygonsDisjoint(corners, reserved) ? [] : [`${label.text} is under the chip`]),
      ...overlapped.map((other) => `${label.text} overlaps ${other.text}`),
    ];
  });
}

function listLabelTexts(drawing) {
  return drawing.labels.map((label) => label.text);
}

describe('labels stay apart and inside the frame', () => {
  test.each([
    ['any stair', stairArbitrary],
    ['stairs with every site condition', fullSiteStairArbitrary],
  ])('on the elevation of %s', (_, arbitrary) => {
    fc.assert(
      fc.property(arbitrary, formatArbitrary, frameArbitrary, (stair, format, frame) => {
        expect(
          listLabelFaults(createElevationDrawing(stair, format, frame, STATUS_CHIP), STATUS_CHIP),
        ).toEqual([]);
      }),
    );
  });

  test('on the elevation of every count from 1 to 60 risers', () => {
    const faults = Array.from({ length: 60 }, (_, index) => {
      const riserMm = index === 0 ? 150 : 100;
      const stair = createTestStair({ totalRiseMm: (index + 1) * riserMm, targetRiserMm: riserMm });
      return listLabelFaults(
        createElevationDrawing(stair, IMPERIAL, { width: 286, height: 191 }, STATUS_CHIP),
        STATUS_CHIP,
      );
    });
    expect(faults.flat()).toEqual([]);
  });

  test('on the square, board and end-cut drawings', () => {
    fc.assert(
      fc.property(
        stringerStairArbitrary,
        formatArbitrary,
        fc.integer({ min: 286, max: 720 }),
        (stair, format, width) => {
          const drawings = [
            createSquareDrawing(stair, format, { width, height: width * 0.54 }),
            createBoardDrawing(stair, format, width),
            createEndCutDrawing(stair, 'bottom', format, { width, height: 104 }),
            createEndCutDrawing(stair, 'top', format, { width, height: 104 }),
          ];
          expect(drawings.flatMap((drawing) => listLabelFaults(drawing))).toEqual([]);
        },
      ),
    );
  });
});

describe('the elevation', () => {
  test('dimensions an ordinary stair', () => {
    const drawing = createElevationDrawing(createTestStair(), IMPERIAL, PHONE_FRAME, STATUS_CHIP);
    expect(listLabelTexts(drawing)).toEqual([
      '105"',
      '130"',
      'Going 10"',
      'Riser 7 1/2"',
      '36.9°',
      'Board 177 1/8"',
    ]);
  });

  test('marks only the failing dimensions', () => {
    const drawing = createElevationDrawing(
      createTestStair({ goingMm: 230, headroomMm: 1900 }),
      IMPERIAL,
      PHONE_FRAME,
    );
    expect(
      drawing.labels.filter((label) => label.tone === 'fail').map((label) => label.helpKey),
    ).toEqual(['going', 'headroom']);
  });

  test('dimensions the opening, its headroom and the available run', () => {
    const stair = createTestStair({
      upperFloorThicknessMm: 254,
      openingLengthMm: 3048,
      availableRunMm: 3556,
    });
    expect(listLabelTexts(createElevationDrawing(stair, IMPERIAL, PHONE_FRAME))).toEqual(
      expect.arrayContaining(['Opening 120"', 'Headroom 78 11/16"', 'Available 140"']),
    );
  });

  test('always keeps the rise, run, going and riser labels', () => {
    fc.assert(
      fc.property(
        fullSiteStairArbitrary.filter((stair) => stair.treadCount > 0),
        frameArbitrary,
        (stair, frame) => {
          const helpKeys = createElevationDrawing(stair, IMPERIAL, frame, STATUS_CHIP).labels.map(
            (label) => label.helpKey,
          );
          expect(helpKeys.slice(0, 4)).toEqual(['totalRise', 'totalRun', 'going', 'riser']);
        },
      ),
    );
  });

  test('has only finite coordinates', () => {
    fc.assert(
      fc.property(stairArbitrary, frameArbitrary, (stair, frame) => {
        const points = createElevationDrawing(stair, IMPERIAL, frame, STATUS_CHIP).shapes.flatMap(
          (shape) => shape.polylines.flat(),
        );
        expect(points.every(({ x, y }) => Number.isFinite(x + y))).toBe(true);
      }),
    );
  });
});

test('the end-cut drawings dimension all four cuts', () => {
  const texts = ['bottom', 'top'].flatMap((end) =>
    listLabelTexts(
      createEndCutDrawing(createTestStair(), end, IMPERIAL, { width: 356, height: 128 }),
    ),
  );
  expect(texts).toEqual(
    expect.arrayContaining([
      'First riser 6 1/2"',
      'Foot 10 1/16"',
      'Seat 10"',
      'Plumb cut 6 9/16"',
    ]),
  );
});

describe('the viewport', () => {
  const focal = { x: 100, y: 80 };

  test('zooms about the focal point', () => {
    expect(
      toScreenPoint(focal, zoomViewport(INITIAL_VIEWPORT, 3, focal, focal, PHONE_FRAME)),
    ).toEqual(focal);
  });

  test.each([
    [100, MAX_ZOOM],
    [0.2, 1],
  ])('limits a zoom factor of %d to %d', (factor, zoom) => {
    expect(zoomViewport(INITIAL_VIEWPORT, factor, focal, focal, PHONE_FRAME).zoom).toBe(zoom);
  });

  test('stops a pan at the edges of the drawing', () => {
    expect(panViewport({ zoom: 2, x: -50, y: -50 }, { x: 999, y: -999 }, PHONE_FRAME)).toEqual({
      zoom: 2,
      x: 0,
      y: -258,
    });
  });

  test('finds every label under a tap at any zoom', () => {
    fc.assert(
      fc.property(
        stairArbitrary,
        fc.double({ min: 1, max: MAX_ZOOM, noNaN: true }),
        (stair, zoom) => {
          const drawing = createElevationDrawing(stair, IMPERIAL, PHONE_FRAME);
          const viewport = zoomViewport(INITIAL_VIEWPORT, zoom, focal, focal, PHONE_FRAME);
          const found = drawing.labels.map((label) =>
            findLabelAt(drawing, viewport, toScreenPoint(label.center, viewport)),
          );
          expect(found).toEqual(drawing.labels);
        },
      ),
    );
  });

  test.each([
    [21, 'totalRise'],
    [23, undefined],
  ])('a tap %d pt below a label finds %s', (offsetY, helpKey) => {
    const drawing = createElevationDrawing(createTestStair(), IMPERIAL, PHONE_FRAME);
    const { x, y } = drawing.labels[0].center;
    expect(findLabelAt(drawing, INITIAL_VIEWPORT, { x, y: y + offsetY })?.helpKey).toBe(helpKey);
  });
});
