import { fillLengths } from '../length/fillLengths';
import { formatInput } from '../length/formatInput';
import { formatLength, formatMinimum } from '../length/formatLength';
import { MM_PER_FOOT, type LengthFormat } from '../length/units';
import { hasNotch, isLandingRequired } from '../stair/stairQueries';
import type { Stair } from '../stair/types';
import { isAbove, isBelow } from '../tolerance';
import { formatThroat } from './stairLengths';

export type AdvisoryKind = 'pass' | 'failure' | 'warning' | 'information' | 'handrail' | 'guard';

/** A titled notice, worded once for the screens and the PDF. */
export interface Advisory {
  kind: AdvisoryKind;
  title: string;
  text: string;
}

/** US deck guidance for the longest unsupported run of a cut stringer. */
const MAX_UNSUPPORTED_RUN_MM = 6 * MM_PER_FOOT;

export const NO_STRINGER_ADVISORY: Advisory = {
  kind: 'information',
  title: 'No stringer needed',
  text: 'This rise is a single step up to the upper floor, so there is no stringer to mark or cut.',
};

/** Lists what the user should know before cutting, other than the verdict. */
export function listWarnings(stair: Stair, format: LengthFormat): Advisory[] {
  const { code } = stair;
  const warnings: Advisory[] = [];

  if (isLandingRequired(stair)) {
    warnings.push({
      kind: 'warning',
      title: 'This stair needs a landing',
      text: `It is more than ${code.name} allows in one flight. Split the rise and lay out each flight as its own project.`,
    });
  }
  if (hasNotch(stair) && isBelow(stair.throatMm, code.throatMinMm)) {
    warnings.push({
      kind: 'warning',
      title: 'Thin throat',
      text: `The notches leave ${formatThroat(stair, format)} of wood, and ${formatMinimum(code.throatMinMm, format)} is the usual minimum. Use a lower riser or a shorter going, or reinforce the stringers.`,
    });
  }
  return warnings;
}

export function listReminderAdvisories(stair: Stair, format: LengthFormat): Advisory[] {
  const { handrail, guard, landing } = stair.code;
  const advisories: Advisory[] = [];

  if (stair.reminders.includes('handrail')) {
    advisories.push({
      kind: 'handrail',
      title: 'Handrail needed',
      text: `${fillLengths(handrail.text, format)} See ${handrail.clause}.`,
    });
  }
  if (stair.reminders.includes('guard')) {
    const isClauseCited = !isBelow(stair.input.totalRiseMm, guard.clauseFromRiseMm);
    advisories.push({
      kind: 'guard',
      title: isClauseCited ? 'Guard needed on open sides' : 'Check whether you need a guard',
      text: `${fillLengths(guard.text, format)} The drop beside a stair can exceed its total rise.${isClauseCited ? ` See ${guard.clause}.` : ''}`,
    });
  }
  advisories.push({
    kind: 'information',
    title: 'Room at both ends',
    text: `Keep a clear, level landing ${formatInput(stair.landingDepthMm, format, 'up')} deep at the top and the bottom. See ${landing.clause}.`,
  });
  return advisories;
}

export function listLumberAdvisories(stair: Stair, format: LengthFormat): Advisory[] {
  const advisories: Advisory[] = [];
  if (isAbove(stair.totalRunMm, MAX_UNSUPPORTED_RUN_MM)) {
    advisories.push({
      kind: 'information',
      title: 'Add a mid-span support',
      text: `Cut stringers should not span more than ${formatLength(MAX_UNSUPPORTED_RUN_MM, format)} of run without posts or a wall under them.`,
    });
  }
  if (format.units === 'metric' && stair.minBoardWidthMm !== null) {
    advisories.push({
      kind: 'information',
      title: 'Other timber',
      text: `The narrowest board that works for these notches is ${formatMinimum(stair.minBoardWidthMm, format)} wide.`,
    });
  }
  return advisories;
}
