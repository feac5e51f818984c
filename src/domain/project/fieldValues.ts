import { NO_LOCAL_LIMITS, type LocalLimits } from '../codes/localLimits';
import { formatInput, formatRounded, keepWithinLimits, roundInput } from '../length/formatInput';
import type { LengthFormat } from '../length/units';
import { getDefaultGoingMm } from './codeDefaults';
import { isLimitField, type LengthFieldId } from './lengthFields';
import {
  DEFAULT_TREAD_THICKNESS_MM,
  getDefaultInput,
  getProjectCode,
  isCodeDefaultField,
  type Project,
} from './project';

export function getFieldValueMm(project: Project, fieldId: LengthFieldId): number | null {
  return isLimitField(fieldId) ? getLocalLimits(project)[fieldId] : project[fieldId];
}

/** Returns what the field holds after a reset. */
export function getDefaultValueMm(project: Project, fieldId: LengthFieldId): number | null {
  if (isLimitField(fieldId)) return null;
  if (fieldId === 'goingMm') return getDefaultGoingMm(project);
  return getDefaultInput(getProjectCode(project), project.units)[fieldId];
}

/** Returns the field's value, or for an empty field the value that the code supplies, if any. */
export function getEffectiveValueMm(project: Project, fieldId: LengthFieldId): number | null {
  const valueMm = getFieldValueMm(project, fieldId);
  if (valueMm !== null) return valueMm;
  const { defaults, limits } = getProjectCode(project);
  const codeValuesMm: Partial<Record<LengthFieldId, number>> = {
    targetRiserMm: defaults.targetRiserMm,
    riserMaxMm: limits.riser.max,
    goingMinMm: limits.going.min,
    headroomMinMm: limits.headroom.min,
  };
  return codeValuesMm[fieldId] ?? null;
}

export function isFieldEdited(project: Project, fieldId: LengthFieldId): boolean {
  if (isCodeDefaultField(fieldId)) return project.editedFields.includes(fieldId);
  // Either system's default counts, because a units switch changes no stored value.
  if (fieldId === 'treadThicknessMm') {
    return !Object.values(DEFAULT_TREAD_THICKNESS_MM).includes(project.treadThicknessMm);
  }
  return getFieldValueMm(project, fieldId) !== getDefaultValueMm(project, fieldId);
}

/** Rounds as the results do, so that a quantity has one text in its field and everywhere else. */
export function formatFieldValue(
  project: Project,
  fieldId: LengthFieldId,
  valueMm: number,
  format: LengthFormat,
): string {
  switch (fieldId) {
    case 'goingMm':
      return formatRounded(
        keepWithinLimits(
          valueMm,
          roundInput(valueMm, format),
          getProjectCode(project).limits.going,
          format,
        ),
        format,
      );
    case 'headroomMm':
    case 'riserMaxMm':
      return formatInput(valueMm, format, 'down');
    case 'goingMinMm':
    case 'headroomMinMm':
      return formatInput(valueMm, format, 'up');
    default:
      return formatInput(valueMm, format);
  }
}

/** Returns the limits of the active code. */
export function getLocalLimits(project: Project): LocalLimits {
  return project.localLimits[project.codeId] ?? NO_LOCAL_LIMITS;
}
