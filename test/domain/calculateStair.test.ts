import * as fc from 'fast-check';
import { formatLength } from '@/domain/length/formatLength';
import { calculateStair } from '@/domain/stair/calculateStair';
import { DEFAULT_MATERIALS } from '@/domain/stair/materials';
import { DEFAULT_SITE_CONDITIONS } from '@/domain/stair/siteConditions';
import stairCases from '../data/stair-cases.json';
import { stairArbitrary } from '../support/arbitraries';
import { convertInches, createTestStair, getCheck, IMPERIAL } from '../support/fixtures';

test.each(stairCases)('reference case: $name', ({ input, expected }) => {
  const stair = calculateStair(input);
  const checkStatuses = Object.fromEntries(stair.checks.map(({ rule, status }) => [rule, status]));
  const matchers = Object.entries(expected).map(([key, value]) => [
    key,
    typeof value === 'number' ? expect.closeTo(value, 3) : value,
  ]);
  expect({ ...stair, checkStatuses }).toEqual(
    expect.objectContaining(Object.fromEntries(matchers)),
  );
});

describe('published examples', () => {
  test('US Army carpentry course EN5156', () => {
    const stair = createTestStair({ totalRiseMm: convertInches(94), goingMm: convertInches(10.5) });
    expect([stair.riserCount, formatLength(stair.riserMm, IMPERIAL)]).toEqual([13, '7 1/4"']);
    expect([stair.treadCount, formatLength(stair.totalRunMm, IMPERIAL)]).toEqual([12, '126"']);
  });

  test('alldecks.ca stringer layout guide', () => {
    const stair = createTestStair({
      totalRiseMm: convertInches(27.5),
      treadThicknessMm: convertInches(15 / 16),
    });
    expect([stair.riserCount, formatLength(stair.riserMm, IMPERIAL)]).toEqual([4, '6 7/8"']);
    expect(formatLength(stair.firstRiserCutMm, IMPERIAL)).toBe('5 15/16"');
  });

  test('TAFE carpentry slides', () => {
    const stair = createTestStair({ codeId: 'NCC', totalRiseMm: 850, goingMm: 275 });
    expect(stair).toMatchObject({ riserCount: 5, riserMm: 170, totalRunMm: 1100 });
    expect(getCheck(stair, 'twoRPlusT').value).toBe(615);
  });

  test.each([
    [222, 'fail'],
    [223, 'pass'],
  ])('spiralstair.co.uk: a going of %d mm is a pitch %s', (goingMm, status) => {
    const stair = createTestStair({ codeId: 'UKPartK', totalRiseMm: 2600, goingMm });
    expect([stair.riserCount, stair.riserMm, getCheck(stair, 'pitch').status]).toEqual([
      13,
      200,
      status,
    ]);
  });
});

test('the thickest tread leaves a positive first riser cut on the lowest riser', () => {
  const stair = createTestStair({ totalRiseMm: 150, targetRiserMm: 100, treadThicknessMm: 70 });
  expect([stair.riserMm, stair.firstRiserCutMm]).toEqual([75, 5]);
});

test('default site conditions and materials change no result', () => {
  const { input } = stairCases[0];
  expect(calculateStair({ ...input, ...DEFAULT_SITE_CONDITIONS, ...DEFAULT_MATERIALS })).toEqual(
    calculateStair(input),
  );
});

test('the minimum opening gives exactly the code headroom', () => {
  fc.assert(
    fc.property(
      stairArbitrary.filter((stair) => stair.minOpeningLengthMm !== null),
      (stair) => {
        const input = {
          ...stair.input,
          headroomMm: null,
          openingLengthMm: stair.minOpeningLengthMm,
        };
        const check = getCheck(calculateStair(input), 'headroom');
        expect(check).toMatchObject({ value: expect.closeTo(check.min, 6), status: 'pass' });
      },
    ),
  );
});

test.each([
  [1900, 1900],
  [3000, 2187.7],
])(
  'with %d mm typed and 2187.7 mm at the opening, the headroom is %d',
  (headroomMm, expectedMm) => {
    const stair = createTestStair({
      upperFloorThicknessMm: 254,
      openingLengthMm: 3300,
      headroomMm,
    });
    expect(getCheck(stair, 'headroom').value).toBeCloseTo(expectedMm);
  },
);
