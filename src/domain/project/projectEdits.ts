import type { CodeId } from '../codes/buildingCodes';
import { NO_LOCAL_LIMITS, type LocalLimits } from '../codes/localLimits';
import { isDeepEqual } from '../json';
import type { StairOption } from '../stair/listStairOptions';
import { isEqual } from '../tolerance';
import { getDefaultGoingMm, refreshCodeDefaults } from './codeDefaults';
import { getDefaultValueMm, getLocalLimits } from './fieldValues';
import { isLimitField, type LengthFieldId } from './lengthFields';
import { CODE_DEFAULT_FIELD_IDS, isCodeDefaultField, type Project } from './project';
import { getApplicableChoice } from './resolveRiserCount';

// Each edit returns a project whose unedited going and nosing are up to date.

/** Sets a field as a user edit. A `valueMm` of null resets the field to its default. */
export function setFieldValue(
  project: Project,
  fieldId: LengthFieldId,
  valueMm: number | null,
): Project {
  if (isLimitField(fieldId)) {
    return setLocalLimits(project, { ...getLocalLimits(project), [fieldId]: valueMm });
  }
  const edited: Project = { ...project, [fieldId]: valueMm ?? getDefaultValueMm(project, fieldId) };

  if (isCodeDefaultField(fieldId)) {
    edited.editedFields = CODE_DEFAULT_FIELD_IDS.filter((id) =>
      id === fieldId ? valueMm !== null : project.editedFields.includes(id),
    );
  }
  if (fieldId === 'totalRiseMm') {
    edited.riseCodeId = project.codeId;
    edited.chosenRisers = getApplicableChoice(edited);
  }
  if (fieldId === 'targetRiserMm') {
    if (valueMm !== null) edited.chosenRisers = null;
    else if (project.targetRiserMm !== null) edited.riseCodeId = project.codeId;
  }
  return refreshCodeDefaults(edited);
}

export function applyCodeChange(project: Project, codeId: CodeId): Project {
  return refreshCodeDefaults({ ...project, codeId });
}

export function chooseRiserCount(project: Project, count: number): Project {
  const { totalRiseMm } = project;
  if (totalRiseMm === null) return project;
  return refreshCodeDefaults({
    ...project,
    targetRiserMm: null,
    chosenRisers: { count, totalRiseMm },
  });
}

/** Marks the going as edited only if it differs from the default for that count. */
export function applyOption(project: Project, { riserCount, goingMm }: StairOption): Project {
  const chosen = chooseRiserCount(project, riserCount);
  if (isEqual(chosen.goingMm, goingMm)) return chosen;
  const isDefault = isEqual(getDefaultGoingMm(chosen), goingMm);
  return setFieldValue(chosen, 'goingMm', isDefault ? null : goingMm);
}

export function restoreAutomaticRisers(project: Project): Project {
  return refreshCodeDefaults({
    ...project,
    targetRiserMm: null,
    chosenRisers: null,
    riseCodeId: project.codeId,
  });
}

/** Replaces the limits of the active code. */
export function setLocalLimits(project: Project, { sourceName, ...lengths }: LocalLimits): Project {
  const limits = sourceName ? { ...lengths, sourceName } : lengths;
  const localLimits = { ...project.localLimits, [project.codeId]: limits };
  if (isDeepEqual(limits, NO_LOCAL_LIMITS)) delete localLimits[project.codeId];
  return refreshCodeDefaults({ ...project, localLimits });
}
