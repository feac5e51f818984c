import { BUILDING_CODES } from '../codes/buildingCodes';
import { formatLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import type { LengthFieldId } from './lengthFields';
import {
  DEFAULT_TREAD_THICKNESS_MM,
  getDefaultInput,
  isCodeDefaultField,
  type Project,
} from './project';
import { resolveTargetRiser } from './resolveTargetRiser';

/** Returns the value that the calculation uses for the field, or null if there is none. */
export function getEffectiveValueMm(project: Project, fieldId: LengthFieldId): number | null {
  return fieldId === 'targetRiserMm' ? resolveTargetRiser(project) : project[fieldId];
}

export function isFieldEdited(project: Project, fieldId: LengthFieldId): boolean {
  if (isCodeDefaultField(fieldId)) return project.editedFields.includes(fieldId);
  // Either system's default counts, because a units switch changes no stored value.
  if (fieldId === 'treadThicknessMm') {
    return !Object.values(DEFAULT_TREAD_THICKNESS_MM).includes(project.treadThicknessMm);
  }
  return project[fieldId] !== getDefaultInput(project.codeId, project.units)[fieldId];
}

/** Returns the label of the field's reset control, or null if the field holds its default. */
export function getResetLabel(
  project: Project,
  fieldId: LengthFieldId,
  format: LengthFormat,
): string | null {
  const defaultMm =
    fieldId === 'targetRiserMm'
      ? BUILDING_CODES[project.codeId].defaults.targetRiserMm
      : getDefaultInput(project.codeId, project.units)[fieldId];
  const isBaselineKept = fieldId === 'targetRiserMm' && resolveTargetRiser(project) !== defaultMm;
  if (!isFieldEdited(project, fieldId) && !isBaselineKept) return null;
  return defaultMm ? `Reset to ${formatLength(defaultMm, format)}` : 'Remove';
}

/** Describes what an unedited field holds. */
export function describeDefault(project: Project, fieldId: LengthFieldId): string {
  if (fieldId === 'targetRiserMm' || isCodeDefaultField(fieldId)) {
    return `Default for ${BUILDING_CODES[project.codeId].shortName}`;
  }
  const defaultMm = getDefaultInput(project.codeId, project.units)[fieldId];
  if (defaultMm === null) return 'Optional';
  return defaultMm === 0 ? 'None to come' : 'Default';
}
