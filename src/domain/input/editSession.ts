import type { Units } from '../length/units';
import { getFieldValueMm, isFieldEdited } from '../project/fieldValues';
import {
  isFieldApplicable,
  isLengthField,
  LENGTH_FIELD_IDS,
  type LengthFieldId,
} from '../project/lengthFields';
import {
  hasSameContent,
  isCodeDefaultField,
  type Project,
  type ProjectEdit,
} from '../project/project';
import { setFieldValue } from '../project/projectEdits';
import { getTextValue } from '../project/textFields';
import { applyFieldText, type FieldFailure } from './applyFieldText';
import { isCompletable } from './describeFieldFailure';
import { FIELD_IDS, FIELDS, type FieldId } from './fields';
import type { TextSelection } from './keypadEditing';

/** Text typed into a field. A valid draft ends when its field is left; an invalid one stays. */
interface Draft {
  text: string;
  failure: FieldFailure | null;
  isFailureShown: boolean;
}

interface UndoStep {
  /** Names the edit for the user, such as `Switch to IBC`. */
  description: string;
  projectBefore: Project;
}

/** The state of one open project and the text being typed into it. */
export interface EditSession {
  /** The project to store. It never holds invalid text, or a valid prefix of invalid text. */
  project: Project;
  /** The project without the active field's draft. */
  projectAtFocus: Project;
  /** The project to draw: the last valid one typed, until a failure is shown. */
  displayedProject: Project;
  activeFieldId: FieldId | null;
  /** What Cancel restores in the active length field. Null is the field's default. */
  valueAtFocusMm: number | null;
  drafts: Partial<Record<FieldId, Draft>>;
  /** The selection in the active field. Null means that its whole text is selected. */
  selection: TextSelection | null;
  /**
   * True after a touch or a text change on the active input. At other times its selection events
   * are ignored, because Android also reports a selection that the app set, possibly a key late.
   */
  isSelectionFromInput: boolean;
  undoSteps: UndoStep[];
}

const WHOLE_TEXT_SELECTED = { selection: null, isSelectionFromInput: false };

export function startSession(project: Project): EditSession {
  return {
    project,
    projectAtFocus: project,
    displayedProject: project,
    activeFieldId: null,
    valueAtFocusMm: null,
    drafts: {},
    ...WHOLE_TEXT_SELECTED,
    undoSteps: [],
  };
}

/** Leaves the active field, and activates `fieldId` unless it is null. */
export function activateField(previous: EditSession, fieldId: FieldId | null): EditSession {
  if (fieldId === previous.activeFieldId) return previous;
  const session = commitDraft(previous);
  const valueAtFocusMm = isLengthField(fieldId) ? getEditedValueMm(session.project, fieldId) : null;
  return { ...session, activeFieldId: fieldId, valueAtFocusMm };
}

/** Takes the text from the input itself: a hardware keyboard, a paste or dictation. */
export function enterText(previous: EditSession, fieldId: FieldId, text: string): EditSession {
  const session = activateField(previous, fieldId);
  const result = applyFieldText(session.projectAtFocus, fieldId, text);
  const draft = { text, failure: result.ok ? null : result, isFailureShown: false };
  const typed = {
    ...session,
    drafts: { ...session.drafts, [fieldId]: draft },
    selection: { start: text.length, end: text.length },
    isSelectionFromInput: true,
  };
  if (result.ok) return { ...typed, project: result.project, displayedProject: result.project };
  const failed = { ...typed, project: session.projectAtFocus };
  return isCompletable(text, result) ? failed : showFailure(failed);
}

/** Shows the active field's failure, if it has one, and returns the drawing to the stored stair. */
export function showFailure(session: EditSession): EditSession {
  const fieldId = session.activeFieldId;
  const draft = fieldId && session.drafts[fieldId];
  if (!fieldId || !draft?.failure || draft.isFailureShown) return session;
  return {
    ...session,
    displayedProject: session.project,
    drafts: { ...session.drafts, [fieldId]: { ...draft, isFailureShown: true } },
  };
}

/** Applies an edit that does not come from typing, such as a code switch or a fix. */
export function applyEdit(
  previous: EditSession,
  description: string,
  edit: ProjectEdit,
): EditSession {
  const session = commitDraft(previous);
  const project = edit(session.project);
  // The text of a field that the edit has set or hidden no longer describes anything.
  const drafts = filterDrafts(
    session,
    (fieldId) =>
      getStoredValue(project, fieldId) === getStoredValue(session.project, fieldId) &&
      isFieldShown(project, fieldId),
  );
  const { activeFieldId } = session;
  return {
    ...recordUndoStep({ ...session, project }, description),
    drafts,
    activeFieldId: activeFieldId && isFieldShown(project, activeFieldId) ? activeFieldId : null,
  };
}

/** A units switch changes only the display, so it is no undo step. */
export function switchUnits(previous: EditSession, units: Units): EditSession {
  const committed = commitDraft(previous);
  let session = replaceProject(committed, { ...committed.project, units });
  // `2600` is out of range in inches. Switching to millimetres is how the user corrects that.
  for (const fieldId of LENGTH_FIELD_IDS) {
    const draft = committed.drafts[fieldId];
    if (draft) session = commitDraft(enterText(session, fieldId, draft.text));
  }
  return {
    ...session,
    activeFieldId: committed.activeFieldId,
    valueAtFocusMm: committed.valueAtFocusMm,
  };
}

export function resetField(session: EditSession, fieldId: LengthFieldId): EditSession {
  const description = `Reset ${FIELDS[fieldId].label.toLowerCase()}`;
  const reset = applyEdit(session, description, (project) => setFieldValue(project, fieldId, null));
  return { ...reset, drafts: filterDrafts(reset, (id) => id !== fieldId) };
}

/** Leaves the active field with the value that it had at focus. */
export function cancelField(session: EditSession): EditSession {
  const { activeFieldId: fieldId, projectAtFocus, valueAtFocusMm } = session;
  if (!isLengthField(fieldId)) return session;
  const cancelled = {
    ...replaceProject(session, projectAtFocus),
    activeFieldId: null,
    drafts: filterDrafts(session, (id) => id !== fieldId),
  };
  if (getEditedValueMm(projectAtFocus, fieldId) === valueAtFocusMm) return cancelled;
  // An edit since the focus, such as a code switch, has committed the typed value.
  return applyEdit(cancelled, describeFieldEdit(fieldId), (project) =>
    setFieldValue(project, fieldId, valueAtFocusMm),
  );
}

/** Reverts the last step, which includes the field being typed, and drops all invalid text. */
export function undoEdit(previous: EditSession): { session: EditSession; description: string } {
  const { project, undoSteps } = commitDraft(previous);
  const step = undoSteps.at(-1);
  const restored = { ...(step?.projectBefore ?? project), units: project.units };
  return {
    session: { ...startSession(restored), undoSteps: undoSteps.slice(0, -1) },
    description: step?.description ?? 'Invalid text',
  };
}

/** Keeps the typed value as an undo step, drops the valid draft, and shows any failure. */
function commitDraft(previous: EditSession): EditSession {
  const session = showFailure(previous);
  const fieldId = session.activeFieldId;
  if (fieldId === null) return session;
  return {
    ...recordUndoStep(session, describeFieldEdit(fieldId)),
    drafts: filterDrafts(session, (id) => Boolean(session.drafts[id]?.failure)),
    ...WHOLE_TEXT_SELECTED,
  };
}

/** Makes `project` the committed state, with an undo step if it differs from `projectAtFocus`. */
function recordUndoStep(session: EditSession, description: string): EditSession {
  const { project, projectAtFocus, undoSteps } = session;
  if (hasSameContent(project, projectAtFocus)) return replaceProject(session, projectAtFocus);
  const step = { description, projectBefore: projectAtFocus };
  return { ...replaceProject(session, project), undoSteps: [...undoSteps, step] };
}

function replaceProject(session: EditSession, project: Project): EditSession {
  return { ...session, project, projectAtFocus: project, displayedProject: project };
}

function filterDrafts({ drafts }: EditSession, isKept: (fieldId: FieldId) => boolean) {
  return Object.fromEntries(
    FIELD_IDS.filter((id) => drafts[id] && isKept(id)).map((id) => [id, drafts[id]]),
  );
}

function describeFieldEdit(fieldId: FieldId): string {
  return `Edit ${FIELDS[fieldId].label.toLowerCase()}`;
}

function isFieldShown(project: Project, fieldId: FieldId): boolean {
  return !isLengthField(fieldId) || isFieldApplicable(project, fieldId);
}

function getStoredValue(project: Project, fieldId: FieldId): number | string | null {
  return isLengthField(fieldId)
    ? getEditedValueMm(project, fieldId)
    : getTextValue(project, fieldId);
}

function getEditedValueMm(project: Project, fieldId: LengthFieldId): number | null {
  const isFollowingCode = isCodeDefaultField(fieldId) && !isFieldEdited(project, fieldId);
  return isFollowingCode ? null : getFieldValueMm(project, fieldId);
}
