import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import { createSampleProject } from '../../dev/sampleProjects';

export const IMPERIAL = { units: 'imperial', fractionDenominator: 16 };
export const METRIC = { units: 'metric', fractionDenominator: 16 };

export function convertInches(inches) {
  return inches * 25.4;
}

/** By default an IRC project with a total rise of 105 in and a typed going of 10 in. */
export function createTestProject(overrides = {}) {
  return createSampleProject({ name: 'Basement', totalRiseMm: 2667, goingMm: 254, ...overrides });
}

export function createTestStair(overrides = {}) {
  return calculateProjectStair(createTestProject(overrides));
}

export function getCheck(stair, rule) {
  return stair.checks.find((check) => check.rule === rule);
}

/** Two 5/4×6 boards to a tread, under decking that overhangs the rim by 1 in. */
export const DECK_STAIR = {
  totalRiseMm: convertInches(58.75),
  goingMm: undefined,
  widthMm: 1219.2,
  treadBoardWidthMm: 139.7,
  treadBoardGapMm: 6.35,
  maxStringerSpacingMm: 304.8,
  upperOverhangMm: 25.4,
};

/** No stair fits this site under the IRC, and one does at 8 1/4 by 9 in. */
export const TIGHT_BASEMENT = {
  totalRiseMm: 2574.925,
  goingMm: undefined,
  upperFloorThicknessMm: 285.75,
  openingLengthMm: 2743.2,
  availableRunMm: 2997.2,
};
