import * as fc from 'fast-check';
import { getNosingOffsetMm } from '@/domain/stair/materials';
import { isTread, listParts, roundBoardWidth } from '@/domain/stair/parts';
import { listPurchases } from '@/domain/stair/purchases';
import { formatArbitrary, stringerStairArbitrary } from '../support/arbitraries';

// Builds each stair from its listed parts and cut numbers alone, as a carpenter would.

/** A strip of tread too narrow to cut is left as a gap. */
const MAX_UNCUT_WIDTH_MM = 1.6;

function listPieces(stair, ...kinds) {
  const parts = listParts(stair);
  return kinds.flatMap((kind) =>
    parts.filter((part) => part.kind === kind).flatMap((part) => Array(part.count).fill(part)),
  );
}

/** Returns the top front corner of every step. x runs from the first riser cut, y from the subfloor. */
function buildSteps(stair) {
  const { goingMm, nosingMm, topMount, upperOverhangMm, upperFlooringMm } = stair.input;
  const [firstRiserBoard] = listPieces(stair, 'firstRiserBoard');
  const steps = listPieces(stair, 'tread', 'topTread').map((tread, index) => ({
    x: index * goingMm - (firstRiserBoard?.thicknessMm ?? 0) - nosingMm,
    y: stair.firstRiserCutMm + index * stair.riserMm + tread.thicknessMm,
  }));
  const headerX = (stair.treadCount - 1) * goingMm + stair.topSeatLengthMm;
  if (topMount === 'belowFloor') {
    const overhangMm =
      upperOverhangMm ??
      listPieces(stair, 'landingNosing')[0]?.boardWidthsMm[0] ??
      getNosingOffsetMm(stair.input);
    steps.push({ x: headerX - overhangMm, y: stair.subfloorRiseMm + upperFlooringMm });
  }
  return { steps, headerX };
}

const listDifferences = (values) => values.slice(1).map((value, index) => value - values[index]);

function assertForEveryStair(checkStair) {
  fc.assert(
    fc.property(
      stringerStairArbitrary,
      formatArbitrary,
      (stair, format) => void checkStair(stair, format),
    ),
  );
}

test('all risers are equal', () => {
  assertForEveryStair((stair) => {
    const heights = [stair.input.lowerFlooringMm, ...buildSteps(stair).steps.map(({ y }) => y)];
    expect(listDifferences(heights)).toEqual(
      Array(stair.riserCount).fill(expect.closeTo(stair.input.totalRiseMm / stair.riserCount, 5)),
    );
  });
});

test('all goings are equal, the top one included', () => {
  assertForEveryStair((stair) => {
    const goings = listDifferences(buildSteps(stair).steps.map(({ x }) => x));
    expect(goings).toEqual(
      Array(stair.riserCount - 1).fill(expect.closeTo(stair.input.goingMm, 5)),
    );
  });
});

test('the top seat hangs at its stated depth', () => {
  assertForEveryStair((stair) => {
    const topSeatY = stair.firstRiserCutMm + (stair.treadCount - 1) * stair.riserMm;
    expect(stair.subfloorRiseMm - topSeatY).toBeCloseTo(stair.subfloorTopDropMm, 5);
  });
});

test('each tread reaches what stands behind it, to within one gap', () => {
  assertForEveryStair((stair) => {
    const { goingMm, treadBoardWidthMm, treadBoardGapMm } = stair.input;
    const gapMm = treadBoardWidthMm === null ? 0 : treadBoardGapMm;
    const { steps, headerX } = buildSteps(stair);
    const riserBoards = listPieces(stair, 'firstRiserBoard', 'riserBoard');
    listPieces(stair, 'tread', 'topTread').forEach(({ boardWidthsMm }, index) => {
      const cutX = index === stair.treadCount - 1 ? headerX : (index + 1) * goingMm;
      const backX = boardWidthsMm.reduce(
        (x, widthMm) => x + widthMm + gapMm,
        steps[index].x - gapMm,
      );
      const shortfallMm = cutX - (riserBoards[index + 1]?.thicknessMm ?? 0) - backX;
      expect(shortfallMm).toBeGreaterThan(-1e-5);
      expect(shortfallMm).toBeLessThan(gapMm + MAX_UNCUT_WIDTH_MM);
    });
  });
});

test('every piece fits on the boards that are bought', () => {
  assertForEveryStair((stair, format) => {
    const purchases = listPurchases(stair, format);
    const freeLengthsMm = purchases.map(({ boardCount, lengthMm }) =>
      Array(boardCount).fill(lengthMm ?? stair.stringerLengthMm),
    );
    function cutPiece(kind, lengthMm, widthMm) {
      const index = purchases.findIndex(({ partKinds }) => partKinds.includes(kind));
      const boardIndex = freeLengthsMm[index].findIndex((freeMm) => freeMm > lengthMm - 1e-5);
      expect([boardIndex >= 0, widthMm < purchases[index].widthMm + 1e-5]).toEqual([true, true]);
      freeLengthsMm[index][boardIndex] -= lengthMm + 3;
    }

    for (let index = 0; index < stair.stringerCount; index += 1)
      cutPiece('stringer', stair.stringerLengthMm, 285.75);
    for (const part of listPieces(stair, ...listParts(stair).map(({ kind }) => kind))) {
      const isStockWidth = isTread(part) && stair.input.treadBoardWidthMm !== null;
      part.boardWidthsMm.forEach((widthMm, index) =>
        cutPiece(
          part.kind,
          stair.input.widthMm,
          isStockWidth ? widthMm : roundBoardWidth(stair, part, index, format),
        ),
      );
    }
  });
});
