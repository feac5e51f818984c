import { calculateStair } from '../stair/calculateStair';
import type { Stair } from '../stair/types';
import type { Project } from './project';
import { resolveTargetRiser } from './resolveTargetRiser';

/** Returns null until the project has a total rise. */
export function calculateProjectStair(project: Project): Stair | null {
  if (project.totalRiseMm === null) return null;
  return calculateStair({
    codeId: project.codeId,
    totalRiseMm: project.totalRiseMm,
    targetRiserMm: resolveTargetRiser(project),
    goingMm: project.goingMm,
    treadThicknessMm: project.treadThicknessMm,
    nosingMm: project.nosingMm,
    widthMm: project.widthMm,
    headroomMm: project.headroomMm,
    topMount: project.topMount,
    lowerFlooringMm: project.lowerFlooringMm,
    upperFlooringMm: project.upperFlooringMm,
    upperFloorThicknessMm: project.upperFloorThicknessMm,
    openingLengthMm: project.openingLengthMm,
    availableRunMm: project.availableRunMm,
    maxStringerSpacingMm: project.maxStringerSpacingMm,
  });
}
