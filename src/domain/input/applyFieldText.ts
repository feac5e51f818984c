import { parseLength, type ParseFailure } from '../length/parseLength';
import { isLengthField, LENGTH_FIELDS, type LengthFieldId } from '../project/lengthFields';
import { getProjectCode, type Project } from '../project/project';
import { setFieldValue } from '../project/projectEdits';
import { parseText, setTextValue, TEXT_FIELDS } from '../project/textFields';
import { isAbove, isInRange } from '../tolerance';
import type { FieldId } from './fields';

export type FieldFailure =
  | ParseFailure
  | { ok: false; reason: 'outOfRange'; minMm: number; maxMm: number }
  | { ok: false; reason: 'aboveCodeMaximum'; codeName: string; maxMm: number }
  | { ok: false; reason: 'invalidText'; message: string };

export type FieldTextResult = { ok: true; project: Project } | FieldFailure;

/** Returns the project with the value of `text` in the field. An empty length resets the field. */
export function applyFieldText(project: Project, fieldId: FieldId, text: string): FieldTextResult {
  if (isLengthField(fieldId)) return applyLengthText(project, fieldId, text);
  const parsed = parseText(text, TEXT_FIELDS[fieldId]);
  return parsed.ok
    ? { ok: true, project: setTextValue(project, fieldId, parsed.text) }
    : { ...parsed, reason: 'invalidText' };
}

function applyLengthText(project: Project, fieldId: LengthFieldId, text: string): FieldTextResult {
  const parsed = parseLength(text, project.units);
  if (!parsed.ok) {
    return parsed.reason === 'empty'
      ? { ok: true, project: setFieldValue(project, fieldId, null) }
      : parsed;
  }
  const { minMm, maxMm } = LENGTH_FIELDS[fieldId];
  if (!isInRange(parsed.valueMm, minMm, maxMm))
    return { ok: false, reason: 'outOfRange', minMm, maxMm };

  // Of the three local limits, only the going has a range that can pass the code's other bound.
  const { name: codeName, limits } = getProjectCode(project);
  if (
    fieldId === 'goingMinMm' &&
    limits.going.max !== null &&
    isAbove(parsed.valueMm, limits.going.max)
  ) {
    return { ok: false, reason: 'aboveCodeMaximum', codeName, maxMm: limits.going.max };
  }
  return { ok: true, project: setFieldValue(project, fieldId, parsed.valueMm) };
}
