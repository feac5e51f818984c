import { BUILDING_CODES, type CodeId } from '../codes/buildingCodes';
import { countRisers } from '../stair/countRisers';
import { isInRange } from '../tolerance';
import { LENGTH_FIELDS, type LengthFieldId } from './lengthFields';
import {
  CODE_DEFAULT_FIELD_IDS,
  getDefaultBaseline,
  getDefaultInput,
  isCodeDefaultField,
  type Project,
} from './project';

export type ProjectEdit = (project: Project) => Project;

/** Sets a field as a user edit. A `valueMm` of null resets the field to its default. */
export function setFieldValue(
  project: Project,
  fieldId: LengthFieldId,
  valueMm: number | null,
): Project {
  const defaultMm = getDefaultInput(project.codeId, project.units)[fieldId];
  const edited: Project = { ...project, [fieldId]: valueMm ?? defaultMm };

  if (isCodeDefaultField(fieldId)) {
    const otherFields = project.editedFields.filter((otherId) => otherId !== fieldId);
    edited.editedFields = valueMm === null ? otherFields : [...otherFields, fieldId];
  }
  if (fieldId === 'totalRiseMm' || (fieldId === 'targetRiserMm' && valueMm === null)) {
    edited.riserBaseline = getDefaultBaseline(project.codeId);
  }
  return edited;
}

/** Switches the code, and gives each unedited code-dependent field the new code's default. */
export function applyCodeChange(project: Project, codeId: CodeId): Project {
  const switched = { ...project, codeId };
  for (const fieldId of CODE_DEFAULT_FIELD_IDS) {
    if (!project.editedFields.includes(fieldId)) {
      switched[fieldId] = BUILDING_CODES[codeId].defaults[fieldId];
    }
  }
  return switched;
}

/** Divides the total rise again, into the fewest risers that the active code allows. */
export function recalculateRisers(project: Project): Project {
  const { codeId } = project;
  const riserBaseline = { codeId, targetRiserMm: BUILDING_CODES[codeId].limits.riser.max };
  return { ...project, targetRiserMm: null, riserBaseline };
}

/** Returns the target riser that yields `riserCount`, or null if no target in range does. */
export function findTargetForRiserCount(project: Project, riserCount: number): number | null {
  if (project.totalRiseMm === null) return null;
  const targetMm = project.totalRiseMm / riserCount;
  const { minMm, maxMm } = LENGTH_FIELDS.targetRiserMm;
  if (!isInRange(targetMm, minMm, maxMm)) return null;
  const actualCount = countRisers(project.totalRiseMm, targetMm, BUILDING_CODES[project.codeId]);
  return actualCount === riserCount ? targetMm : null;
}
