import { BUILDING_CODES } from '../codes/buildingCodes';
import { formatLength, formatMaximum, formatMinimum } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { DEFAULT_MATERIALS } from '../stair/materials';
import { DEFAULT_SITE_CONDITIONS } from '../stair/siteConditions';
import { getRunShortfallMm } from '../stair/stairQueries';
import type { Materials, SiteConditions, Stair } from '../stair/types';

const SUMMARY_LABELS = [
  ['lowerFlooringMm', 'Bottom flooring'],
  ['upperFlooringMm', 'Top flooring'],
  ['upperFloorThicknessMm', 'Floor thickness'],
  ['openingLengthMm', 'Opening'],
  ['availableRunMm', 'Available run'],
  ['maxStringerSpacingMm', 'Stringer spacing'],
] as const;

const SEPARATOR = ' · ';
const MAX_LINE_LENGTH = 30;

/** Names the conditions that differ from their defaults, or returns null if none does. */
export function describeSiteConditions(
  site: SiteConditions & Materials,
  format: LengthFormat,
): string | null {
  return listConditions(site, format).join(SEPARATOR) || null;
}

/** As `describeSiteConditions`, on one line: it counts the conditions that do not fit. */
export function abbreviateSiteConditions(
  site: SiteConditions & Materials,
  format: LengthFormat,
): string | null {
  const conditions = listConditions(site, format);
  const shown = conditions.filter(
    (_, index) =>
      index === 0 || conditions.slice(0, index + 1).join(SEPARATOR).length <= MAX_LINE_LENGTH,
  );
  const hiddenCount = conditions.length - shown.length;
  return (hiddenCount > 0 ? [...shown, `${hiddenCount} more`] : shown).join(SEPARATOR) || null;
}

function listConditions(site: SiteConditions & Materials, format: LengthFormat): string[] {
  const conditions = site.topMount === 'flush' ? ['Flush top'] : [];
  for (const [key, label] of SUMMARY_LABELS) {
    const valueMm = site[key];
    if (valueMm !== null && valueMm !== { ...DEFAULT_SITE_CONDITIONS, ...DEFAULT_MATERIALS }[key]) {
      conditions.push(`${label} ${formatLength(valueMm, format)}`);
    }
  }
  return conditions;
}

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
