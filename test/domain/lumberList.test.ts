import * as fc from 'fast-check';
import { listBuyRows, listCutPartRows } from '@/domain/report/lumberList';
import { formatArbitrary, stairArbitrary } from '../support/arbitraries';
import { convertInches, createTestStair, DECK_STAIR, IMPERIAL, METRIC } from '../support/fixtures';

function listBuyLines(overrides, format = IMPERIAL) {
  return listBuyRows(createTestStair(overrides), format).map(
    ({ count, board, use }) => `${count} × ${board}: ${use}`,
  );
}

function listCutLines(overrides, format = IMPERIAL) {
  return listCutPartRows(createTestStair(overrides), format).map(
    ({ count, label, detail }) => `${count} ${label}: ${detail}`,
  );
}

describe('to buy', () => {
  test('for an ordinary stair', () => {
    expect(listBuyLines()).toEqual([
      '4 × 16 ft 2×12: Stringers, 1 piece from each board',
      '3 × 16 ft 5/4×12: Treads, 5 pieces from each board',
      '3 × 16 ft 1×10: Riser boards, 5 pieces from each board',
      '1 × 8 ft 5/4×4: Landing nosing',
    ]);
  });

  test('for a deck with filler strips', () => {
    expect(listBuyLines({ ...DECK_STAIR, riserStyle: 'fillerStrips' })).toEqual([
      '5 × 10 ft 2×12: Stringers, 1 piece from each board',
      '7 × 10 ft 5/4×6: Treads, 2 pieces from each board',
      '4 × 10 ft 1×4: Filler strips, 2 pieces from each board',
    ]);
  });

  test('cuts the four stringers of a 21 in porch from two boards', () => {
    expect(listBuyLines({ totalRiseMm: convertInches(21) })[0]).toBe(
      '2 × 8 ft 2×12: Stringers, 2 pieces from each board',
    );
  });

  test('lists a part wider than a 2×12 by its own section', () => {
    expect(listBuyLines({ goingMm: 279.4 })[1]).toBe(
      '3 × 16 ft, 1" × 12": Treads, 5 pieces from each board',
    );
  });

  test('takes a board over 16 ft only when one piece needs it', () => {
    expect(listBuyLines({ widthMm: 5000 })[1]).toBe(
      '13 × 18 ft 5/4×12: Treads, 1 piece from each board',
    );
  });

  test('chooses 5.4 m when 16 ft is long enough but 4.8 m is not', () => {
    expect(listBuyLines({ goingMm: 284 }, METRIC)[0]).toBe(
      '4 × 5.4 m, 38 × 286 mm: Stringers, 1 piece from each board',
    );
  });
});

describe('to cut', () => {
  test('for an ordinary stair', () => {
    expect(listCutLines()).toEqual([
      '4 Stringers: 177 1/8" × 11 1/4" × 1 1/2" of board each, 11 1/2" on centre',
      '13 Treads: 36" × 11" × 1", ripped from 11 1/4"',
      '14 Riser boards: 36" × 7 1/2" × 3/4", ripped from 9 1/4"\nThe first one: 36" × 6 1/2" × 3/4", ripped from 9 1/4"',
      '1 Landing nosing: 36" × 1 3/4" × 1", ripped from 3 1/2"',
    ]);
  });

  test('for a deck whose rim is the top riser', () => {
    expect(listCutLines(DECK_STAIR).slice(1)).toEqual([
      '7 Treads: 2 boards each, 14 in all, 48" × 5 1/2" × 1", gap 1/4"',
      '7 Riser boards: 48" × 7 3/8" × 3/4", ripped from 9 1/4"\nThe first one: 48" × 6 3/8" × 3/4", ripped from 9 1/4"\nThe header itself is the top riser',
    ]);
  });

  test('gives the deeper top tread of a flush stair its own size', () => {
    expect(listCutLines({ topMount: 'flush' })[1]).toContain('The top one: 36" × 11 3/4" × 1"');
  });

  test('gives the width of a ripped back board', () => {
    expect(listCutLines({ ...DECK_STAIR, goingMm: 254 })[1]).toContain(
      'the back one ripped to 5 1/4"',
    );
  });

  test('rounds a filler strip up', () => {
    const overrides = {
      codeId: 'NCC',
      totalRiseMm: 1426,
      goingMm: 250,
      treadThicknessMm: 45,
      riserStyle: 'fillerStrips',
    };
    // The exact height is 13.25 mm.
    expect(listCutLines(overrides, METRIC)[2]).toBe('8 Filler strips: 914 mm × 14 mm × 19 mm');
  });
});

function listTexts(stair, format) {
  return [...listBuyRows(stair, format), ...listCutPartRows(stair, format)]
    .flatMap(Object.values)
    .join(' | ');
}

test('no part has a size of zero', () => {
  fc.assert(
    fc.property(stairArbitrary, formatArbitrary, (stair, format) => {
      const sizes = listTexts(stair, format).replace(/gap [^,|\n]+/g, '');
      expect(sizes).not.toMatch(/(?<![\d./])0(?:"| mm| ×)/);
    }),
  );
});

test('a metric list has no feet or inches', () => {
  fc.assert(
    fc.property(stairArbitrary, (stair) => {
      expect(listTexts(stair, METRIC)).not.toMatch(/"| ft\b|2×12/);
    }),
  );
});

test('an open gap of exactly the limit gets a filler strip', () => {
  const stair = { totalRiseMm: convertInches(50), riserCount: 10, riserStyle: 'fillerStrips' };
  expect(createTestStair(stair).fillerStripHeightMm).toBeCloseTo(6.35, 6);
});
