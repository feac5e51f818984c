import { formatLength } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { LENGTH_FIELD_IDS, type LengthFieldId } from '../project/lengthFields';
import type { Project } from '../project/project';
import { setFieldValue, type ProjectEdit } from '../project/projectEdits';
import { isCompletable, validateFieldText, type FieldFailure } from './validateFieldText';

/** Text typed into a field. A valid draft ends when its field is left; an invalid one stays. */
interface Draft {
  text: string;
  failure: FieldFailure | null;
  isFailureShown: boolean;
}

/** The state of one open project and the text being typed into it. */
export interface EditSession {
  /** The project to store. It never holds invalid text, or a valid prefix of invalid text. */
  project: Project;
  /** The project without the active field's draft. */
  projectAtFocus: Project;
  /** The project to draw: the last valid one typed, until a failure is shown. */
  displayedProject: Project;
  activeFieldId: LengthFieldId | null;
  drafts: Partial<Record<LengthFieldId, Draft>>;
}

/** `stale` results are dimmed. `cleared` and `empty` have no result to show. */
export type ResultStatus = 'current' | 'stale' | 'cleared' | 'empty';

export function startSession(project: Project): EditSession {
  return {
    project,
    projectAtFocus: project,
    displayedProject: project,
    activeFieldId: null,
    drafts: {},
  };
}

/** Leaves the active field, and activates `fieldId` unless it is null. */
export function activateField(session: EditSession, fieldId: LengthFieldId | null): EditSession {
  if (fieldId === session.activeFieldId) return session;
  return { ...commitDrafts(session), activeFieldId: fieldId };
}

export function enterText(
  previous: EditSession,
  fieldId: LengthFieldId,
  text: string,
): EditSession {
  const session = activateField(previous, fieldId);
  const { projectAtFocus } = session;
  const validation = validateFieldText(fieldId, text, projectAtFocus.units);

  if (validation.ok) {
    const project = setFieldValue(projectAtFocus, fieldId, validation.valueMm);
    const draft = { text, failure: null, isFailureShown: false };
    return {
      ...session,
      project,
      displayedProject: project,
      drafts: { ...session.drafts, [fieldId]: draft },
    };
  }
  const draft = { text, failure: validation, isFailureShown: false };
  const failed = {
    ...session,
    project: projectAtFocus,
    drafts: { ...session.drafts, [fieldId]: draft },
  };
  return isCompletable(fieldId, text, projectAtFocus.units) ? failed : showFailure(failed);
}

/** Shows the active field's failure, if it has one, and returns the drawing to the stored stair. */
export function showFailure(session: EditSession): EditSession {
  const fieldId = session.activeFieldId;
  const draft = fieldId && session.drafts[fieldId];
  if (!draft?.failure || !fieldId) return session;
  return {
    ...session,
    displayedProject: session.project,
    drafts: { ...session.drafts, [fieldId]: { ...draft, isFailureShown: true } },
  };
}

/** Applies an edit that does not come from typing, such as a code switch or a fix. */
export function applyEdit(previous: EditSession, edit: ProjectEdit): EditSession {
  const session = commitDrafts(previous);
  const project = edit(session.project);
  const edited = { ...session, project, projectAtFocus: project, displayedProject: project };
  if (project.units === session.project.units) return edited;

  // `2600` is out of range in inches. Switching to millimetres is how the user corrects that.
  const reread = LENGTH_FIELD_IDS.reduce((result: EditSession, fieldId) => {
    const draft = edited.drafts[fieldId];
    return draft ? enterText(result, fieldId, draft.text) : result;
  }, edited);
  return { ...commitDrafts(reread), activeFieldId: session.activeFieldId };
}

export function resetField(session: EditSession, fieldId: LengthFieldId): EditSession {
  const reset = applyEdit(session, (project) => setFieldValue(project, fieldId, null));
  return { ...reset, drafts: { ...reset.drafts, [fieldId]: undefined } };
}

export function getFieldText(
  session: EditSession,
  fieldId: LengthFieldId,
  format: LengthFormat,
): string {
  const valueMm = session.project[fieldId];
  return session.drafts[fieldId]?.text ?? (valueMm === null ? '' : formatLength(valueMm, format));
}

export function getShownFailure(session: EditSession, fieldId: LengthFieldId): FieldFailure | null {
  const draft = session.drafts[fieldId];
  return draft?.isFailureShown ? draft.failure : null;
}

export function findFieldWithShownFailure(session: EditSession): LengthFieldId | null {
  return LENGTH_FIELD_IDS.find((fieldId) => getShownFailure(session, fieldId)) ?? null;
}

export function getResultStatus(session: EditSession): ResultStatus {
  if (getShownFailure(session, 'totalRiseMm')?.reason === 'outOfRange') return 'cleared';
  if (session.displayedProject.totalRiseMm === null) return 'empty';
  return Object.values(session.drafts).some((draft) => draft?.failure) ? 'stale' : 'current';
}

/** Keeps the typed value, drops the valid draft that held it, and shows any failure. */
function commitDrafts(previous: EditSession): EditSession {
  const session = showFailure(previous);
  const invalidDrafts = Object.entries(session.drafts).filter(([, draft]) => draft?.failure);
  return { ...session, projectAtFocus: session.project, drafts: Object.fromEntries(invalidDrafts) };
}
