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
