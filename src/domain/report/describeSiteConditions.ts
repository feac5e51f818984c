import { formatLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { DEFAULT_SITE_CONDITIONS } from '../stair/siteConditions';
import type { SiteConditions } from '../stair/types';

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
export function describeSiteConditions(site: SiteConditions, format: LengthFormat): string | null {
  return listConditions(site, format).join(SEPARATOR) || null;
}

/** As `describeSiteConditions`, on one line: it counts the conditions that do not fit. */
export function abbreviateSiteConditions(
  site: SiteConditions,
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

function listConditions(site: SiteConditions, format: LengthFormat): string[] {
  const conditions = site.topMount === 'flush' ? ['Flush top'] : [];
  for (const [key, label] of SUMMARY_LABELS) {
    const valueMm = site[key];
    if (valueMm !== null && valueMm !== DEFAULT_SITE_CONDITIONS[key]) {
      conditions.push(`${label} ${formatLength(valueMm, format)}`);
    }
  }
  return conditions;
}
