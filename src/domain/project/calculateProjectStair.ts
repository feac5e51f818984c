import { calculateStair } from '../stair/calculateStair';
import type { Stair } from '../stair/types';
import type { Project } from './project';
import { resolveRiserCount } from './resolveRiserCount';

/** Returns null until the project has a total rise. */
export function calculateProjectStair(project: Project): Stair | null {
  const risers = resolveRiserCount(project);
  if (project.totalRiseMm === null || risers === null) return null;
  return calculateStair({
    codeId: project.codeId,
    localLimits: project.localLimits[project.codeId] ?? null,
    totalRiseMm: project.totalRiseMm,
    targetRiserMm: project.targetRiserMm,
    riserCount: risers.count,
    goingMm: project.goingMm,
    treadThicknessMm: project.treadThicknessMm,
    nosingMm: project.nosingMm,
    widthMm: project.widthMm,
    headroomMm: project.headroomMm,
    topMount: project.topMount,
    upperOverhangMm: project.upperOverhangMm,
    lowerFlooringMm: project.lowerFlooringMm,
    upperFlooringMm: project.upperFlooringMm,
    upperFloorThicknessMm: project.upperFloorThicknessMm,
    openingLengthMm: project.openingLengthMm,
    availableRunMm: project.availableRunMm,
    riserStyle: project.riserStyle,
    riserBoardThicknessMm: project.riserBoardThicknessMm,
    treadBoardWidthMm: project.treadBoardWidthMm,
    treadBoardGapMm: project.treadBoardGapMm,
    maxStringerSpacingMm: project.maxStringerSpacingMm,
  });
}
