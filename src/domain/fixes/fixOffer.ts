import { getFailingRules } from '../codes/checks';
import { roundForStorage, type LengthFormat } from '../length/units';
import { calculateProjectStair } from '../project/calculateProjectStair';
import { formatFieldValue } from '../project/fieldValues';
import { LENGTH_FIELDS } from '../project/lengthFields';
import type { Project, ProjectEdit } from '../project/project';
import { setFieldValue } from '../project/projectEdits';
import { listRuleLabels } from '../report/describeCheck';
import { formatShortfall } from '../report/verdict';
import { isRuleFailing } from '../stair/stairQueries';
import type { Stair } from '../stair/types';

export interface Fix {
  /** States the outcome, such as `Set going to 11"`. */
  label: string;
  edit: ProjectEdit;
}

/** A one-tap fix, a note on its side effects or on why there is no fix, or both. */
export interface FixOffer {
  fix: Fix | null;
  note: string | null;
}

/** A project, the stair calculated from it, and the format of the offer's text. */
export interface FixContext {
  project: Project;
  stair: Stair;
  format: LengthFormat;
}

/** Offers `fix` with its side effects on the other checks and on the fit. */
export function offerFix({ project, stair, format }: FixContext, fix: Fix): FixOffer {
  const fixed = calculateProjectStair(fix.edit(project)) ?? stair;
  const newFailures = getFailingRules(fixed.checks).filter((rule) => !isRuleFailing(stair, rule));
  const shortfall = formatShortfall(fixed, format);
  const notes = [
    newFailures.length > 0 && `This makes ${listRuleLabels(newFailures)} fail.`,
    shortfall !== null &&
      shortfall !== formatShortfall(stair, format) &&
      `The stair will be ${shortfall} too long for the available run.`,
  ];
  return { fix, note: notes.filter(Boolean).join(' ') || null };
}

export function createFieldFix(
  { project, format }: FixContext,
  fieldId: 'goingMm' | 'nosingMm' | 'widthMm',
  valueMm: number,
): Fix {
  const value = formatFieldValue(project, fieldId, valueMm, format);
  return {
    label: `Set ${LENGTH_FIELDS[fieldId].label.toLowerCase()} to ${value}`,
    edit: (current) => setFieldValue(current, fieldId, roundForStorage(valueMm)),
  };
}
