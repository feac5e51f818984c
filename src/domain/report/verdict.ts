import type { BuildingCode } from '../codes/buildingCodes';
import { getFailingRules } from '../codes/checks';
import { hasLocalLimits } from '../codes/localLimits';
import { formatMinimum } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { getCheckedHeadroomMm, getRunShortfallMm } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import type { Advisory } from './advisories';
import { listRuleLabels } from './describeCheck';

/** The one judgement of a stair, for the chip, the sheets, the saw view, the PDF and shared text. */
export interface Verdict extends Advisory {
  kind: 'failure' | 'warning' | 'pass';
  /** The title in short lines, for a corner of the diagram. */
  chipText: string;
}

export function getVerdict(stair: Stair, format: LengthFormat): Verdict {
  const codeName = describeCodeName(stair.code);
  const failingRules = getFailingRules(stair.checks);
  const shortfall = formatShortfall(stair, format);
  const localLine = hasLocalLimits(stair.code) ? '\nwith local limits' : '';
  const headroomNote = getCheckedHeadroomMm(stair) === null ? 'Headroom is not checked.' : '';

  if (failingRules.length > 0) {
    const fitNote = shortfall ? ` It is also ${shortfall} longer than the available run.` : '';
    return {
      kind: 'failure',
      title: `Fails ${codeName}`,
      chipText: `Fails ${stair.code.name}${localLine}`,
      text: `Fix the ${listRuleLabels(failingRules)} before you cut.${fitNote}`,
    };
  }
  if (shortfall) {
    return {
      kind: 'warning',
      title: `Doesn't fit: ${shortfall} too long`,
      chipText: `${shortfall} too long${localLine}`,
      text: `The stair meets ${codeName}, but is longer than the available run. ${headroomNote}`.trim(),
    };
  }
  const fitNote = stair.spareRunMm === null ? '' : 'It fits the available run.';
  return {
    kind: 'pass',
    title: `Passes ${codeName}`,
    chipText: `Passes ${stair.code.name}${localLine}`,
    text: `${fitNote} ${headroomNote}`.trim(),
  };
}

export function describeCodeName(code: BuildingCode): string {
  return hasLocalLimits(code) ? `${code.name} with local limits` : code.name;
}

/** Returns how much longer the stair is than the available run, or null if it fits. */
export function formatShortfall(stair: Stair, format: LengthFormat): string | null {
  const shortfallMm = getRunShortfallMm(stair);
  return shortfallMm === null ? null : formatMinimum(shortfallMm, format);
}
