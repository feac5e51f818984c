import * as fc from 'fast-check';
import {
  createElevationDrawing,
  MIN_DIMENSIONED_HEIGHT,
} from '@/domain/drawing/createElevationDrawing';
import { listMarkingSteps } from '@/domain/marking/markingSteps';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import {
  formatArbitrary,
  realisticProjectArbitrary,
  stairArbitrary,
  stringerStairArbitrary,
} from '../support/arbitraries';
import { createTestStair, DECK_STAIR, IMPERIAL, TIGHT_BASEMENT } from '../support/fixtures';
import { areConvexPolygonsDisjoint, getCorners, isPolylineCrossing } from '../support/polygons';

const PHONE_FRAME = { width: 356, height: 248 };
const STATUS_CHIP = { width: 156, height: 53 };
const PAGE_VIEWS = ['stair', 'materials', 'site'];
const LINE_STYLES = [
  'dimension',
  'failedDimension',
  'highlight',
  'failedHighlight',
  'floorLine',
  'guide',
  'handrail',
];

/** From the diagram of a 320 pt phone to that of a large tablet. */
const frameArbitrary = fc.oneof(
  fc.record({
    width: fc.integer({ min: 286, max: 420 }),
    height: fc.integer({ min: MIN_DIMENSIONED_HEIGHT, max: 260 }),
  }),
  fc.record({
    width: fc.integer({ min: 286, max: 1000 }),
    height: fc.integer({ min: 260, max: 900 }),
  }),
);
const realisticStairArbitrary = realisticProjectArbitrary.map(calculateProjectStair);

function listOverlaps(drawing, reservedCorner = { width: 0, height: 0 }) {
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

/** A label may lie on its own line, and its own leader ends at its centre. Ticks are ignored. */
function listCrossings({ shapes, labels }) {
  const isTick = ([start, end]) => Math.hypot(end.x - start.x, end.y - start.y) < 9;
  return labels.flatMap((label) =>
    shapes
      .filter(({ style }) => [...LINE_STYLES, 'stringer', 'tread', 'outlinedBoard'].includes(style))
      .filter(({ style, polylines }) =>
        polylines.some((points) => {
          const isOwn = points === label.line || points.at(-1) === label.center;
          const isLine = LINE_STYLES.includes(style);
          if (isOwn || (isLine && points.length === 2 && isTick(points))) return false;
          return isPolylineCrossing(isLine ? points : [...points, points[0]], getCorners(label));
        }),
      )
      .map(({ style }) => `${label.text} crosses ${style}`),
  );
}

function listLabelTexts(overrides, view, frame = PHONE_FRAME) {
  const drawing = createElevationDrawing(createTestStair(overrides), IMPERIAL, frame, view, {
    width: 156,
    height: 35,
  });
  return drawing.labels.map((label) => label.text);
}

describe.each([...PAGE_VIEWS, 'print'])('on the %s view', (view) => {
  const assertNoFaults = (arbitrary, listFaults) =>
    fc.assert(
      fc.property(arbitrary, formatArbitrary, frameArbitrary, (stair, format, frame) => {
        const chip = view === 'print' ? undefined : STATUS_CHIP;
        const printFrame = { width: 840, height: Math.max(272, frame.height) };
        expect(
          listFaults(
            createElevationDrawing(stair, format, chip ? frame : printFrame, view, chip),
            chip,
          ),
        ).toEqual([]);
      }),
      { numRuns: 300 },
    );

  test('labels stay apart and inside the frame', () => {
    assertNoFaults(stairArbitrary, listOverlaps);
  });

  test('no label crosses a line or the stair', () => {
    assertNoFaults(realisticStairArbitrary, listCrossings);
  });

  test('every coordinate is finite', () => {
    assertNoFaults(stairArbitrary, ({ shapes }) =>
      shapes
        .flatMap((shape) => shape.polylines.flat())
        .filter(({ x, y }) => !Number.isFinite(x + y)),
    );
  });
});

test('labels stay apart on the drawing of every marking step', () => {
  fc.assert(
    fc.property(
      stringerStairArbitrary,
      formatArbitrary,
      fc.integer({ min: 286, max: 720 }),
      (stair, format, width) => {
        const drawings = listMarkingSteps(stair, format).map((step) =>
          step.createDrawing({ width, height: 140 }),
        );
        expect(drawings.flatMap((drawing) => listOverlaps(drawing))).toEqual([]);
      },
    ),
    { numRuns: 300 },
  );
});

test.each([
  ['stair', () => ['totalRise', 'totalRun', 'going', 'riser']],
  ['materials', () => ['treads', 'treadThickness', 'nosing']],
  [
    'site',
    ({ input }) => ['firstNosing', 'landingEnd', ...(input.availableRunMm ? ['availableRun'] : [])],
  ],
])('on a phone, the %s view keeps its main dimensions', (view, listHelpKeys) => {
  fc.assert(
    fc.property(realisticStairArbitrary, formatArbitrary, (stair, format) => {
      const { labels } = createElevationDrawing(stair, format, PHONE_FRAME, view, STATUS_CHIP);
      expect(labels.map((label) => label.helpKey)).toEqual(
        expect.arrayContaining(listHelpKeys(stair)),
      );
    }),
    { numRuns: 300 },
  );
});

test('the stair view dimensions the stair alone', () => {
  expect(listLabelTexts({ availableRunMm: 3556 }, 'stair')).toEqual([
    '105"',
    '130"',
    'Going 10"',
    'Riser 7 1/2"',
    '36.9°',
    'Board 177 1/8"',
  ]);
});

test('the materials view dimensions the tread, the strip and the gap', () => {
  expect(listLabelTexts({ ...DECK_STAIR, riserStyle: 'fillerStrips' }, 'materials')).toEqual([
    'Tread 11 1/4"',
    '1" thick',
    'Nosing 1"',
    'Gap 3 3/4"',
    'Strip 2 5/8"',
  ]);
});

test('the site view dimensions the site', () => {
  expect(
    listLabelTexts(
      { upperFloorThicknessMm: 254, openingLengthMm: 3048, availableRunMm: 3556 },
      'site',
    ),
  ).toEqual([
    'First nosing 131 3/4"',
    'Landing ends 167 3/4"',
    'Available 140"',
    'Opening 120"',
    expect.stringContaining('78 11/16"'),
    'Heel 119 15/16"',
    'Backing',
  ]);
});

test.each([
  [2667, true],
  [500, false],
])('at a rise of %d mm, the printed view has a handrail height: %s', (totalRiseMm, hasHandrail) => {
  const texts = listLabelTexts({ totalRiseMm }, 'print', { width: 840, height: 300 });
  expect(texts.includes('Handrail 34" to 38"')).toBe(hasHandrail);
});

test('the printed view of a tight basement has the opening', () => {
  const stair = { ...TIGHT_BASEMENT, riserCount: 13, goingMm: 230.1875 };
  expect(listLabelTexts(stair, 'print', { width: 840, height: 330 })).toContain('Opening 108"');
});

test('the printed view has the nosing', () => {
  expect(listLabelTexts({}, 'print', { width: 840, height: 272 })).toContain('Nosing 1"');
});

test('only the failing dimensions are marked', () => {
  const { labels } = createElevationDrawing(
    createTestStair({ goingMm: 230 }),
    IMPERIAL,
    PHONE_FRAME,
  );
  expect(labels.filter((label) => label.tone === 'fail').map((label) => label.helpKey)).toEqual([
    'going',
  ]);
});

test('the pitch of a two-riser stair is not written inside a floor', () => {
  const { labels, shapes } = createElevationDrawing(
    createTestStair({ totalRiseMm: 381, goingMm: 304.8 }),
    IMPERIAL,
    PHONE_FRAME,
  );
  const floors = shapes.find(({ style }) => style === 'floor').polylines;
  const isInFloor = ({ center: { x, y } }) =>
    floors.some(([first, , third]) => x > first.x && x < third.x && y > first.y && y < third.y);
  expect(labels.filter((label) => label.helpKey === 'pitch' && isInFloor(label))).toEqual([]);
});
