import { BUILDING_CODES } from '../codes/buildingCodes';
import { formatLength, formatMaximum, formatMinimum } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { getRunShortfallMm } from '../stair/stairQueries';
import type { Stair } from '../stair/types';

/** States the opening that meets the code headroom, or why none does. Needs a floor thickness. */
export function describePassingOpening(stair: Stair, format: LengthFormat): string {
  const headroom = formatMinimum(BUILDING_CODES[stair.input.codeId].limits.headroom.min, format);
  return stair.minOpeningLengthMm === null
    ? `The ceiling under the upper floor is lower than ${headroom}, so no opening length gives enough headroom beneath it.`
    : `An opening of at least ${formatMinimum(stair.minOpeningLengthMm, format)} gives ${headroom} of headroom.`;
}

export function describeOpening(stair: Stair, format: LengthFormat): string | null {
  const { upperFloorThicknessMm, openingLengthMm } = stair.input;
  if (upperFloorThicknessMm === null) {
    return openingLengthMm === null
      ? null
      : 'Add the upper floor thickness to work out the headroom.';
  }
  const passingOpening = describePassingOpening(stair, format);
  if (stair.openingHeadroomMm === null) return passingOpening;
  return `Headroom at the opening is ${formatLength(stair.openingHeadroomMm, format)}. ${passingOpening}`;
}

export function describeRunFit(stair: Stair, format: LengthFormat): string | null {
  if (stair.spareRunMm === null) return null;
  const shortfallMm = getRunShortfallMm(stair);
  return shortfallMm === null
    ? `The stair fits, with ${formatMaximum(stair.spareRunMm, format)} to spare.`
    : `The stair is ${formatMinimum(shortfallMm, format)} longer than the available run.`;
}
