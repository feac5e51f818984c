import { isRiserLegal } from '../stair/countRisers';
import { roundToStep } from '../tolerance';
import { getProjectCode, type Project } from './project';
import { resolveRiserCount } from './resolveRiserCount';

const GOING_INCREMENT_MM = 5;

/** The code's default going, raised until it meets a 2R+T minimum if the riser passes. */
export function getDefaultGoingMm(project: Project): number {
  const code = getProjectCode(project);
  const { goingMm } = code.defaults;
  const minimumMm = code.limits.twoRPlusT?.min;
  const risers = resolveRiserCount(project);
  if (!minimumMm || risers === null || project.totalRiseMm === null) return goingMm;

  const riserMm = project.totalRiseMm / risers.count;
  if (!isRiserLegal(riserMm, code)) return goingMm;
  const shortfallMm = Math.max(0, minimumMm - (2 * riserMm + goingMm));
  return goingMm + roundToStep(shortfallMm, GOING_INCREMENT_MM, 'up');
}

/** Gives the going and the nosing their current defaults, unless the user has set them. */
export function refreshCodeDefaults(project: Project): Project {
  const { editedFields, goingMm, nosingMm } = project;
  return {
    ...project,
    goingMm: editedFields.includes('goingMm') ? goingMm : getDefaultGoingMm(project),
    nosingMm: editedFields.includes('nosingMm')
      ? nosingMm
      : getProjectCode(project).defaults.nosingMm,
  };
}
