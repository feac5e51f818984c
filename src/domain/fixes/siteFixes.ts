import { formatMinimum } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { applyOption } from '../project/projectEdits';
import { getCutRow } from '../report/cutRows';
import { describePassingOpening } from '../report/siteReport';
import { describeRisers } from '../report/stairLengths';
import { describeCodeName } from '../report/verdict';
import { calculateStair } from '../stair/calculateStair';
import {
  findNearestValidOption,
  findValidGoing,
  GOING_RANGE_MM,
  listRiserCounts,
} from '../stair/listStairOptions';
import { getRunShortfallMm, hasStringer, isOpeningTooShort } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { offerFix, type FixContext, type FixOffer } from './fixOffer';

/** For a misfit or a short opening: the nearest valid option, or else the site that would do. */
export function findSiteFix(context: FixContext): FixOffer {
  const { stair, format } = context;
  const option = findNearestValidOption(stair, format);
  if (!option) return { fix: null, note: describeSufficientSite(stair, format) };

  const { riserCount, goingMm } = option;
  const variant = calculateStair({ ...stair.input, riserCount, goingMm });
  const going = hasStringer(variant) ? `, going ${getCutRow(variant, 'going', format).value}` : '';
  return offerFix(context, {
    label: `Use ${describeRisers(variant, format)}${going}`,
    edit: (project) => applyOption(project, option),
  });
}

/** A flush top hangs the stringer one riser higher, so that more of it meets the header. */
export function findFlushTopFix(context: FixContext): FixOffer | null {
  if (context.project.topMount === 'flush') return null;
  return offerFix(context, {
    label: 'Use a flush top',
    edit: (project) => ({ ...project, topMount: 'flush' }),
  });
}

function describeSufficientSite(stair: Stair, format: LengthFormat): string {
  const legalStairs = listShortestLegalStairs(stair, format);
  const shortest = findLeast(legalStairs, (legal) => legal.footprintLengthMm);
  if (!shortest)
    return `No single flight meets ${describeCodeName(stair.code)} for this total rise.`;

  const withLeastRun = findLeast(
    legalStairs.filter((legal) => !isOpeningTooShort(legal)),
    (legal) => legal.footprintLengthMm,
  );
  const withLeastOpening = findLeast(
    legalStairs.filter((legal) => getRunShortfallMm(legal) === null),
    (legal) => legal.minOpeningLengthMm ?? Infinity,
  );
  // Only a failing headroom has no passing opening: the ceiling is too low for any stair.
  if (!withLeastRun && shortest.minOpeningLengthMm === null)
    return describePassingOpening(shortest, format);

  const describeRun = (legal: Stair) =>
    `a run of ${formatMinimum(legal.footprintLengthMm, format)}`;
  const describeOpening = ({ minOpeningLengthMm }: Stair) =>
    `an opening of ${formatMinimum(minOpeningLengthMm ?? 0, format)}`;
  const alternatives = [
    withLeastRun && describeRun(withLeastRun),
    withLeastOpening && describeOpening(withLeastOpening),
  ].filter(Boolean);
  const needs =
    alternatives.join(', or ') || `${describeRun(shortest)} and ${describeOpening(shortest)}`;
  const isFloorUncounted = stair.input.upperFloorThicknessMm === null && needs.includes('opening');
  const floorNote = isFloorUncounted ? ' The floor thickness will add to that opening.' : '';
  return `No legal stair fits this site. It needs at least ${needs}.${floorNote}`;
}

/** Returns each legal count at its shortest legal going, on the site of `stair`. */
function listShortestLegalStairs(stair: Stair, format: LengthFormat): Stair[] {
  const { input } = stair;
  const unconstrained = {
    ...input,
    goingMm: GOING_RANGE_MM.minMm,
    availableRunMm: null,
    openingLengthMm: null,
  };
  const upperFloorThicknessMm = input.upperFloorThicknessMm ?? 0;
  return listRiserCounts(stair).flatMap((riserCount) => {
    const goingMm = findValidGoing(stair, { ...unconstrained, riserCount }, format);
    return goingMm === null
      ? []
      : [calculateStair({ ...input, riserCount, goingMm, upperFloorThicknessMm })];
  });
}

function findLeast(stairs: Stair[], getLengthMm: (stair: Stair) => number): Stair | undefined {
  return [...stairs].sort((first, second) => getLengthMm(first) - getLengthMm(second))[0];
}
