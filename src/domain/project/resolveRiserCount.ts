import { countAutomaticRisers, countRisers, isRiserLegal } from '../stair/countRisers';
import { isAbove } from '../tolerance';
import { getProjectCode, type Project } from './project';

export interface ResolvedRiserCount {
  count: number;
  source: 'target' | 'chosen' | 'kept' | 'automatic';
}

/** A chosen count survives measuring again, up to this far from the rise it was chosen for. */
const MAX_REMEASURED_DIFFERENCE_MM = 50;

/** Returns null until the project has a total rise. */
export function resolveRiserCount(project: Project): ResolvedRiserCount | null {
  const { totalRiseMm, targetRiserMm } = project;
  if (totalRiseMm === null) return null;
  const code = getProjectCode(project);
  if (targetRiserMm !== null) {
    return { count: countRisers(totalRiseMm, targetRiserMm, code), source: 'target' };
  }
  const chosenRisers = getApplicableChoice(project);
  if (chosenRisers) return { count: chosenRisers.count, source: 'chosen' };

  // Risers that fail after a code switch stay, so that the switch cannot hide the failure.
  const automaticCount = countAutomaticRisers(totalRiseMm, code);
  const earlierCount = countAutomaticRisers(
    totalRiseMm,
    getProjectCode(project, project.riseCodeId),
  );
  return earlierCount === automaticCount || isRiserLegal(totalRiseMm / earlierCount, code)
    ? { count: automaticCount, source: 'automatic' }
    : { count: earlierCount, source: 'kept' };
}

/** Returns `chosenRisers`, or null if the total rise has moved too far from it. */
export function getApplicableChoice({
  chosenRisers,
  totalRiseMm,
}: Project): Project['chosenRisers'] {
  if (chosenRisers === null || totalRiseMm === null) return null;
  const differenceMm = Math.abs(totalRiseMm - chosenRisers.totalRiseMm);
  return isAbove(differenceMm, MAX_REMEASURED_DIFFERENCE_MM) ? null : chosenRisers;
}
