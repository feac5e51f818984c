import * as fc from 'fast-check';
import { listMarkRows } from '@/domain/marking/tapeMarks';
import { BOARD_WIDTH_MM } from '@/domain/stair/stock';
import {
  getFootCutLengthMm,
  getPlumbCutBottomMm,
  getStringerOutline,
  listTapeMarks,
  toBoardPoint,
} from '@/domain/stair/stringerLayout';
import { stringerStairArbitrary } from '../support/arbitraries';
import { convertInches, createTestStair, IMPERIAL } from '../support/fixtures';
import { isSimplePolygon } from '../support/polygons';

function getOutlineInInches(stair) {
  return getStringerOutline(stair).map(({ x, y }) =>
    [x, y].map((mm) => Number((mm / 25.4).toFixed(4))),
  );
}

test('outlines a stringer of three 7 1/2 in risers at a 10 in going', () => {
  const stair = createTestStair({ totalRiseMm: convertInches(22.5) });
  expect(getOutlineInInches(stair)).toEqual([
    [0, 0],
    [0, 6.5],
    [10, 6.5],
    [10, 14],
    [20, 14],
    [20, 7.4375],
    [10.0833, 0],
  ]);
});

test('a two-riser stringer can lose its bottom edge', () => {
  const stair = createTestStair({ totalRiseMm: convertInches(14) });
  expect(getOutlineInInches(stair)).toEqual([
    [0, 0],
    [0, 6],
    [10, 6],
    [10, 0],
  ]);
});

test('tape marks are rounded from exact multiples and do not drift', () => {
  const rows = listMarkRows(
    createTestStair({ totalRiseMm: convertInches(119 + 9 / 16) }),
    IMPERIAL,
  );
  expect([rows[0], rows[15]]).toEqual([
    { number: 1, distance: '12 1/2"', stepHeight: '7 1/2"' },
    { number: 16, distance: '199 3/4"', stepHeight: '119 9/16"' },
  ]);
});

test('the outline is a simple polygon', () => {
  fc.assert(
    fc.property(stringerStairArbitrary, (stair) => {
      expect(isSimplePolygon(getStringerOutline(stair))).toBe(true);
    }),
  );
});

test('the outline and every tape mark fit on the board', () => {
  fc.assert(
    fc.property(stringerStairArbitrary, (stair) => {
      const points = getStringerOutline(stair).map((point) => toBoardPoint(stair, point));
      points.push({ x: listTapeMarks(stair).at(-1).distanceMm, y: 0 });
      const isOnBoard = ({ x, y }) =>
        x > -1e-6 && x < stair.stringerLengthMm + 1e-6 && y < 1e-6 && y > -BOARD_WIDTH_MM - 1e-6;
      expect(points.filter((point) => !isOnBoard(point))).toEqual([]);
    }),
  );
});

test('tape mark k is tooth tip k', () => {
  fc.assert(
    fc.property(stringerStairArbitrary, (stair) => {
      const tips = getStringerOutline(stair)
        .map((point) => toBoardPoint(stair, point))
        .filter(({ y }) => y > -1e-6);
      const marks = listTapeMarks(stair).slice(0, -1);
      expect(tips.map(({ x }) => x)).toEqual(
        marks.map((mark) => expect.closeTo(mark.distanceMm, 5)),
      );
    }),
  );
});

test('the plumb cut and the foot cut end at vertices of the outline', () => {
  const stair = createTestStair({ lowerFlooringMm: 19 });
  expect(getStringerOutline(stair).slice(-2)).toEqual([
    { x: stair.totalRunMm, y: expect.closeTo(getPlumbCutBottomMm(stair), 6) },
    { x: expect.closeTo(getFootCutLengthMm(stair), 6), y: expect.closeTo(-19, 6) },
  ]);
});

test('an existing overhang moves the plumb cut', () => {
  const stair = createTestStair({
    totalRiseMm: convertInches(22.5),
    upperOverhangMm: 25.4,
    riserBoardThicknessMm: 19.05,
  });
  expect(getOutlineInInches(stair).slice(3, 6)).toEqual([
    [10, 14],
    [19.25, 14],
    [19.25, 6.875],
  ]);
});
