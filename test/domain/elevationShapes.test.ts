import { createElevationDrawing } from '@/domain/drawing/createElevationDrawing';
import { convertInches, createTestStair, IMPERIAL } from '../support/fixtures';

/** Returns the polygons of `style` in inches from the toe of the stringer, y up. */
function listPolygons(style, overrides) {
  const stair = createTestStair({ totalRiseMm: convertInches(22.5), ...overrides });
  const { shapes } = createElevationDrawing(stair, IMPERIAL, { width: 356, height: 258 });
  const getPolylines = (name) => shapes.find((shape) => shape.style === name).polylines;
  const [toe, firstTip] = getPolylines('stringer')[0];
  const inchesPerPoint = 6.5 / (toe.y - firstTip.y);
  const toInches = (points) => Number((points * inchesPerPoint).toFixed(2)) + 0;
  return getPolylines(style).map((polygon) =>
    polygon.map(({ x, y }) => [toInches(x - toe.x), toInches(toe.y - y)]),
  );
}

/** Returns each rectangle as left, bottom, right and top. */
function listRectangles(style, overrides) {
  return listPolygons(style, overrides).map((corners) => [...corners[0], ...corners[2]]);
}

test('the elevation draws the stringer', () => {
  expect(listPolygons('stringer')).toEqual([
    [
      [0, 0],
      [0, 6.5],
      [10, 6.5],
      [10, 14],
      [20, 14],
      [20, 7.44],
      [10.08, 0],
    ],
  ]);
});

test('the elevation draws each riser board and tread, and the landing nosing', () => {
  expect(listRectangles('tread')).toEqual([
    [-0.75, 0, 0, 6.5],
    [-1.75, 6.5, 9.25, 7.5],
    [9.25, 6.5, 10, 14],
    [8.25, 14, 19.25, 15],
    [19.25, 14, 20, 21.5],
    [18.25, 21.5, 20, 22.5],
  ]);
});

test('the elevation draws each tread board and filler strip', () => {
  const materials = {
    codeId: 'IBC2021',
    riserCount: 3,
    riserStyle: 'fillerStrips',
    treadBoardWidthMm: 139.7,
    treadBoardGapMm: 6.35,
  };
  expect(listRectangles('tread', materials).slice(0, 3)).toEqual([
    [-0.75, 3.75, 0, 6.5],
    [-1, 6.5, 4.5, 7.5],
    [4.75, 6.5, 10, 7.5],
  ]);
});
