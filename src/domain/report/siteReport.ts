import { formatInput } from '../length/formatInput';
import { formatLength, formatMaximum, formatMinimum } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { getNosingOffsetMm } from '../stair/materials';
import { MIN_PART_SIZE_MM } from '../stair/parts';
import { DEFAULT_SITE_CONDITIONS } from '../stair/siteConditions';
import { hasStringer } from '../stair/stairQueries';
import { getPlumbCutBottomMm } from '../stair/stringerLayout';
import { getExistingOverhangMm } from '../stair/topConnection';
import type { Stair } from '../stair/types';
import { isAbove, isBelow } from '../tolerance';
import type { Advisory } from './advisories';
import { formatShortfall } from './verdict';

const CONDITION_LABELS = [
  ['upperOverhangMm', 'Overhang'],
  ['lowerFlooringMm', 'Bottom flooring'],
  ['upperFlooringMm', 'Top flooring'],
  ['upperFloorThicknessMm', 'Floor thickness'],
  ['openingLengthMm', 'Opening'],
  ['availableRunMm', 'Available run'],
] as const;

const SEPARATOR = ' · ';
const MAX_LINE_LENGTH = 30;

/** Names the conditions that differ from their defaults, or returns null if none does. */
export function getSiteAdvisory(stair: Stair, format: LengthFormat): Advisory | null {
  const text = listConditions(stair, format).join(SEPARATOR);
  return text === '' ? null : { kind: 'information', title: 'Site conditions', text };
}

/** The same conditions on one line. It counts those that do not fit. */
export function abbreviateSiteConditions(stair: Stair, format: LengthFormat): string | null {
  const conditions = listConditions(stair, format);
  const shown = conditions.filter(
    (_, index) =>
      index === 0 || conditions.slice(0, index + 1).join(SEPARATOR).length <= MAX_LINE_LENGTH,
  );
  const hiddenCount = conditions.length - shown.length;
  return (hiddenCount > 0 ? [...shown, `${hiddenCount} more`] : shown).join(SEPARATOR) || null;
}

function listConditions({ input, treadCount }: Stair, format: LengthFormat): string[] {
  const site = { ...input, upperOverhangMm: getExistingOverhangMm(input, treadCount) };
  const conditions = site.topMount === 'flush' ? ['Flush top'] : [];
  for (const [key, label] of CONDITION_LABELS) {
    const valueMm = site[key];
    if (valueMm !== null && valueMm !== DEFAULT_SITE_CONDITIONS[key]) {
      conditions.push(`${label} ${formatInput(valueMm, format)}`);
    }
  }
  return conditions;
}

/** States the opening that meets the code headroom, or why none does. Needs a floor thickness. */
export function describePassingOpening(stair: Stair, format: LengthFormat): string {
  const headroom = formatInput(stair.code.limits.headroom.min, format, 'up');
  return stair.minOpeningLengthMm === null
    ? `The ceiling under the upper floor is lower than ${headroom}, so no opening length gives enough headroom beneath it.`
    : `An opening of at least ${formatMinimum(stair.minOpeningLengthMm, format)} gives ${headroom} of headroom.`;
}

export function describeRunFit(stair: Stair, format: LengthFormat): string | null {
  if (stair.spareRunMm === null) return null;
  const shortfall = formatShortfall(stair, format);
  return shortfall
    ? `${shortfall} too long`
    : `Fits, ${formatMaximum(stair.spareRunMm, format)} to spare`;
}

/** States the overhang that the cuts assume, when the user is still to build it. */
export function getOverhangAdvisory(
  { input, treadCount }: Stair,
  format: LengthFormat,
): Advisory | null {
  if (input.topMount === 'flush' || getExistingOverhangMm(input, treadCount) !== null) return null;
  const overhangMm = getNosingOffsetMm(input);
  const edge = isBelow(overhangMm, MIN_PART_SIZE_MM)
    ? 'level with the header face'
    : `${formatLength(overhangMm, format)} past the header face`;
  return {
    kind: 'information',
    title: 'Overhang to build',
    text: `End the upper floor ${edge}, or the top step will differ from the rest. If it is already there, enter its overhang on the Site page.`,
  };
}

/** Returns null unless the floor thickness is known and the plumb cut reaches below it. */
export function getHeaderContactAdvisory(stair: Stair, format: LengthFormat): Advisory | null {
  const { totalRiseMm, upperFloorThicknessMm } = stair.input;
  const cutBottomMm = totalRiseMm - getPlumbCutBottomMm(stair);
  if (
    !hasStringer(stair) ||
    upperFloorThicknessMm === null ||
    !isAbove(cutBottomMm, upperFloorThicknessMm)
  ) {
    return null;
  }
  const contactMm = upperFloorThicknessMm - stair.topDropMm;
  const contact = isBelow(contactMm, MIN_PART_SIZE_MM)
    ? 'None'
    : `Only ${formatLength(contactMm, format)}`;
  return {
    kind: 'information',
    title: 'Add backing below the header',
    text: `${contact} of the ${formatLength(cutBottomMm - stair.topDropMm, format)} plumb cut meets the header.`,
  };
}
