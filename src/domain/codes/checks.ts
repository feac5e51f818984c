import { isBelow, isInRange } from '../tolerance';
import type { CheckRule, CodeLimit } from './buildingCodes';

export type CheckStatus = 'pass' | 'fail' | 'na';

export interface Check {
  rule: CheckRule;
  /** Null when the stair has no such value. */
  value: number | null;
  min: number | null;
  max: number | null;
  status: CheckStatus;
  /** Where `min` and `max` come from. Null when no limit applies. */
  source: CodeLimit | null;
}

export function runCheck(
  rule: CheckRule,
  value: number | null,
  limit: CodeLimit | null = null,
): Check {
  if (!limit) return { rule, value, min: null, max: null, status: 'na', source: null };
  const { min, max } = limit;
  if (value === null) return { rule, value, min, max, status: 'na', source: limit };
  const status = isWithinLimits(rule, value, min, max) ? 'pass' : 'fail';
  return { rule, value, min, max, status, source: limit };
}

/** Limits are inclusive, except that a riser gap must stop a sphere of the limit's size. */
export function isWithinLimits(
  rule: CheckRule,
  value: number,
  min: number | null,
  max: number | null,
): boolean {
  return rule === 'riserGap' && max !== null ? isBelow(value, max) : isInRange(value, min, max);
}

export function isBelowMinimum({ value, min }: Check): boolean {
  return value !== null && min !== null && isBelow(value, min);
}

export function getFailingRules(checks: Check[]): CheckRule[] {
  return checks.filter((check) => check.status === 'fail').map((check) => check.rule);
}
