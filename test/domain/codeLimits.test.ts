import { calculateStair } from '@/domain/stair/calculateStair';
import { getCheck } from '../support/fixtures';

const BASE_INPUT = {
  totalRiseMm: 1700,
  targetRiserMm: 170,
  goingMm: 260,
  treadThicknessMm: 25,
  nosingMm: 22,
  widthMm: 1000,
  headroomMm: null,
};

/** For each rule, the input that gives its check the value `value`. */
const CREATE_INPUT = {
  riser: (value) => ({ totalRiseMm: value * 2, riserCount: 2 }),
  going: (value) => ({ goingMm: value }),
  twoRPlusT: (value) => ({ goingMm: value - 340 }),
  headroom: (value) => ({ headroomMm: value }),
  pitch: (value) => ({ goingMm: 170 / Math.tan((value * Math.PI) / 180) }),
  nosing: (value) => ({ nosingMm: value }),
  width: (value) => ({ widthMm: value }),
  riserGap: (value) => ({ riserStyle: 'open', treadThicknessMm: 170 - value }),
  flightRise: (value) => ({ totalRiseMm: value }),
  flightRiserCount: (value) => ({ totalRiseMm: value * 160, targetRiserMm: 160 }),
};

const LIMITS = [
  ['IRC2021', 'riser', 196.85, 196.86],
  ['IRC2021', 'going', 254, 253.99],
  ['IRC2021', 'headroom', 2032, 2031.99],
  ['IRC2021', 'nosing', 19, 18.99],
  ['IRC2021', 'nosing', 32, 32.01],
  ['IRC2021', 'width', 914, 913.99],
  ['IRC2021', 'flightRise', 3835.4, 3835.41],
  ['IBC2021', 'riser', 101.6, 101.59],
  ['IBC2021', 'riser', 178, 178.01],
  ['IBC2021', 'going', 279, 278.99],
  ['IBC2021', 'headroom', 2032, 2031.99],
  ['IBC2021', 'nosing', 32, 32.01],
  ['IBC2021', 'width', 914, 913.99],
  ['IBC2021', 'flightRise', 3658, 3658.01],
  ['NBC2020', 'riser', 125, 124.99],
  ['NBC2020', 'riser', 200, 200.01],
  ['NBC2020', 'going', 255, 254.99],
  ['NBC2020', 'going', 355, 355.01],
  ['NBC2020', 'headroom', 1950, 1949.99],
  ['NBC2020', 'nosing', 25, 25.01],
  ['NBC2020', 'width', 860, 859.99],
  ['NBC2020', 'flightRise', 3700, 3700.01],
  ['UKPartK', 'riser', 150, 149.99],
  ['UKPartK', 'riser', 220, 220.01],
  ['UKPartK', 'going', 220, 219.99],
  ['UKPartK', 'going', 300, 300.01],
  ['UKPartK', 'twoRPlusT', 550, 549.99],
  ['UKPartK', 'twoRPlusT', 700, 700.01],
  ['UKPartK', 'headroom', 2000, 1999.99],
  ['UKPartK', 'pitch', 42, 42.01],
  ['UKPartK', 'flightRiserCount', 36, 37],
  ['NCC', 'riser', 115, 114.99],
  ['NCC', 'riser', 190, 190.01],
  ['NCC', 'going', 240, 239.99],
  ['NCC', 'going', 355, 355.01],
  ['NCC', 'twoRPlusT', 550, 549.99],
  ['NCC', 'twoRPlusT', 700, 700.01],
  ['NCC', 'headroom', 2000, 1999.99],
  ['NCC', 'flightRiserCount', 2, 1],
  ['NCC', 'flightRiserCount', 18, 19],
  ['IRC2021', 'riserGap', 101.59, 101.6],
  ['IBC2021', 'riserGap', 101.59, 101.6],
  ['UKPartK', 'riserGap', 99.99, 100],
  ['NCC', 'riserGap', 124.99, 125],
];

const calculateUnderCode = (codeId, overrides) =>
  calculateStair({ ...BASE_INPUT, codeId, ...overrides });

test.each(LIMITS)('%s %s passes at %d and fails at %d', (codeId, rule, passing, failing) => {
  const statuses = [passing, failing].map(
    (value) => getCheck(calculateUnderCode(codeId, CREATE_INPUT[rule](value)), rule).status,
  );
  expect(statuses).toEqual(['pass', 'fail']);
});

test.each([
  [279, 'pass'],
  [278.99, 'fail'],
])('under the IRC, no nosing at a going of %d mm is a %s', (goingMm, status) => {
  const stair = calculateUnderCode('IRC2021', { goingMm, nosingMm: 0 });
  expect(getCheck(stair, 'nosing').status).toBe(status);
});

test.each([
  ['IRC2021', 4],
  ['IBC2021', 1],
  ['NBC2020', 3],
  ['UKPartK', 1],
  ['NCC', 6],
])('the %s handrail reminder starts at %d risers', (codeId, expectedCount) => {
  const firstCount = [1, 2, 3, 4, 5, 6, 7].find((riserCount) =>
    calculateUnderCode(codeId, { totalRiseMm: riserCount * 170 }).reminders.includes('handrail'),
  );
  expect(firstCount).toBe(expectedCount);
});

test.each([
  ['IRC2021', 762],
  ['IBC2021', 762],
  ['NBC2020', 600],
  ['UKPartK', 600],
  ['NCC', 762],
])('the %s guard reminder starts above %d mm', (codeId, thresholdMm) => {
  const hasReminder = [thresholdMm, thresholdMm + 0.01].map((totalRiseMm) =>
    calculateUnderCode(codeId, { totalRiseMm }).reminders.includes('guard'),
  );
  expect(hasReminder).toEqual([false, true]);
});

test.each([
  [16, 'pass'],
  [15.99, 'fail'],
])('under Part K, open risers with a nosing of %d mm %s', (nosingMm, status) => {
  const stair = calculateUnderCode('UKPartK', { riserStyle: 'open', nosingMm });
  expect(getCheck(stair, 'nosing').status).toBe(status);
});

test.each([
  ['IRC2021', 914.4, 914.4],
  ['IBC2021', 700, 1219.2],
  ['NBC2020', 700, 860],
  ['UKPartK', 700, 1500],
  ['NCC', 750, 750],
])('the %s landing is %d mm deep at a width of 700, and %d at 1500', (codeId, ...expectedMm) => {
  const depthsMm = [700, 1500].map(
    (widthMm) => calculateUnderCode(codeId, { widthMm }).landingDepthMm,
  );
  expect(depthsMm).toEqual(expectedMm);
});

test.each([
  ['IRC2021', 247],
  ['IBC2021', 247],
  ['NBC2020', 235],
  ['UKPartK', 210],
  ['NCC', 210],
])('for notches 120 mm deep, the narrowest %s board is %d mm', (codeId, expectedMm) => {
  const stair = calculateUnderCode(codeId, { totalRiseMm: 1500, riserCount: 10, goingMm: 200 });
  expect(stair.minBoardWidthMm).toBe(expectedMm);
});
