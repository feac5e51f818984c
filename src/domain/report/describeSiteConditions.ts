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

/** Lists the conditions that differ from their defaults, or returns null if none does. */
export function describeSiteConditions(site: SiteConditions, format: LengthFormat): string | null {
  const parts = site.topMount === 'flush' ? ['Flush top'] : [];
  for (const [key, label] of SUMMARY_LABELS) {
    const valueMm = site[key];
    if (valueMm !== null && valueMm !== DEFAULT_SITE_CONDITIONS[key]) {
      parts.push(`${label} ${formatLength(valueMm, format)}`);
    }
  }
  return parts.length > 0 ? parts.join(' · ') : null;
}
