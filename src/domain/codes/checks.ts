import { isBelow, isInRange } from '../tolerance';
import type { BuildingCode, CheckRule } from './buildingCodes';

export type CheckStatus = 'pass' | 'fail' | 'na';

export interface Check {
  rule: CheckRule;
  value: number | null;
  min: number | null;
  max: number | null;
  status: CheckStatus;
}

/** The measured value of each rule. Null means that the stair has no such value. */
type CheckedValues = Record<CheckRule, number | null>;

const ALWAYS_LISTED_RULES: CheckRule[] = ['riser', 'going', 'twoRPlusT', 'headroom'];
const OPTIONAL_RULES: CheckRule[] = ['pitch', 'nosing', 'width', 'flightRise', 'flightRiserCount'];

export function runChecks(code: BuildingCode, values: CheckedValues): Check[] {
  const rules = [...ALWAYS_LISTED_RULES, ...OPTIONAL_RULES.filter((rule) => code.limits[rule])];
  return rules.map((rule) => {
    const limit = code.limits[rule];
    const value = values[rule];
    if (!limit) return { rule, value, min: null, max: null, status: 'na' };

    const min = rule === 'nosing' && isNosingOptional(code, values.going) ? null : limit.min;
    if (value === null) return { rule, value, min, max: limit.max, status: 'na' };
    const status = isInRange(value, min, limit.max) ? 'pass' : 'fail';
    return { rule, value, min, max: limit.max, status };
  });
}

export function getFailingRules(checks: Check[]): CheckRule[] {
  return checks.filter((check) => check.status === 'fail').map((check) => check.rule);
}

function isNosingOptional(code: BuildingCode, goingMm: number | null): boolean {
  const thresholdMm = code.nosingOptionalFromGoingMm;
  return thresholdMm !== null && goingMm !== null && !isBelow(goingMm, thresholdMm);
}
