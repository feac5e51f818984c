import type { BuildingCode, CheckRule, CodeLimit } from '../codes/buildingCodes';
import { runCheck, type Check } from '../codes/checks';
import { isBelow } from '../tolerance';
import { getRiserGapLimit } from './materials';
import { getExistingOverhangMm, getHeaderBoardThicknessMm } from './topConnection';
import type { CompleteInput, Stair } from './types';

/** The results that the checks measure, besides the input. */
type CheckedResults = Pick<
  Stair,
  'riserCount' | 'riserMm' | 'treadCount' | 'pitchDeg' | 'openingHeadroomMm' | 'fillerStripHeightMm'
>;

/** Always checks the riser, going, 2R+T and headroom; the other rules only where they apply. */
export function checkStair(
  input: CompleteInput,
  code: BuildingCode,
  results: CheckedResults,
): Check[] {
  const { riserCount, riserMm, treadCount, pitchDeg } = results;
  const { limits } = code;
  const requireTread = (value: number) => (treadCount > 0 ? value : null);
  const nosingLimit = getNosingLimit(input, code, treadCount);
  const overhangMm = getExistingOverhangMm(input, treadCount);

  const checks = [
    runCheck('riser', riserMm, limits.riser),
    runCheck('going', requireTread(input.goingMm), limits.going),
    runCheck('twoRPlusT', requireTread(2 * riserMm + input.goingMm), limits.twoRPlusT),
    runCheck('headroom', selectLower(input.headroomMm, results.openingHeadroomMm), limits.headroom),
  ];
  function addCheckIfLimited(rule: CheckRule, value: number | null, limit?: CodeLimit) {
    if (limit) checks.push(runCheck(rule, value, limit));
  }
  addCheckIfLimited('pitch', requireTread(pitchDeg), limits.pitch);
  addCheckIfLimited('nosing', input.nosingMm, nosingLimit);
  addCheckIfLimited('width', input.widthMm, limits.width);
  addCheckIfLimited('flightRise', input.totalRiseMm, limits.flightRise);
  addCheckIfLimited('flightRiserCount', riserCount, limits.flightRiserCount);
  if (overhangMm !== null) {
    const projectionMm = overhangMm - getHeaderBoardThicknessMm(input, treadCount);
    addCheckIfLimited('topNosing', projectionMm, nosingLimit);
  }
  if (input.riserStyle !== 'closed') {
    const gapMm = riserMm - input.treadThicknessMm - results.fillerStripHeightMm;
    checks.push(runCheck('riserGap', requireTread(gapMm), getRiserGapLimit(input, code)));
  }
  return checks;
}

function getNosingLimit(input: CompleteInput, code: BuildingCode, treadCount: number) {
  const openRiserLimit = input.riserStyle === 'closed' ? undefined : code.openRisers?.nosing;
  const limit = openRiserLimit ?? code.limits.nosing;
  const thresholdMm = code.nosingOptionalFromGoingMm;
  const isOptional = treadCount > 0 && thresholdMm !== null && !isBelow(input.goingMm, thresholdMm);
  return limit && isOptional ? { ...limit, min: null } : limit;
}

function selectLower(firstMm: number | null, secondMm: number | null): number | null {
  if (firstMm === null || secondMm === null) return firstMm ?? secondMm;
  return Math.min(firstMm, secondMm);
}
