import { BUILDING_CODES } from '../codes/buildingCodes';
import { countRisers } from '../stair/countRisers';
import { isInRange } from '../tolerance';
import type { Project } from './project';

/**
 * Returns the typed target, else the baseline's, else the active code's default. The baseline
 * survives a switch to a code that its risers fail: the user sees the failure and chooses to
 * recalculate, instead of silently getting a different stair.
 */
export function resolveTargetRiser(project: Project): number {
  const { codeId, riserBaseline, targetRiserMm, totalRiseMm } = project;
  if (targetRiserMm !== null) return targetRiserMm;
  if (codeId === riserBaseline.codeId) return riserBaseline.targetRiserMm;

  const code = BUILDING_CODES[codeId];
  if (totalRiseMm === null) return code.defaults.targetRiserMm;
  const baselineCode = BUILDING_CODES[riserBaseline.codeId];
  const baselineCount = countRisers(totalRiseMm, riserBaseline.targetRiserMm, baselineCode);
  const { min, max } = code.limits.riser;
  return isInRange(totalRiseMm / baselineCount, min, max)
    ? code.defaults.targetRiserMm
    : riserBaseline.targetRiserMm;
}
