import type { LengthFormat } from '../length/units';
import { formatFieldValue, getFieldValueMm } from '../project/fieldValues';
import { isLengthField } from '../project/lengthFields';
import { hasSameContent, type Project } from '../project/project';
import { getTextValue } from '../project/textFields';
import type { FieldFailure } from './applyFieldText';
import type { EditSession } from './editSession';
import type { FieldId } from './fields';

/** `stale` results are dimmed. `cleared` and `empty` have no result to show. */
export type ResultStatus = 'current' | 'stale' | 'cleared' | 'empty';

export function getFieldText(session: EditSession, fieldId: FieldId, format: LengthFormat): string {
  const { project, drafts } = session;
  const draft = drafts[fieldId];
  if (draft) return draft.text;
  if (!isLengthField(fieldId)) return getTextValue(project, fieldId);
  const valueMm = getFieldValueMm(project, fieldId);
  return valueMm === null ? '' : formatFieldValue(project, fieldId, valueMm, format);
}

export function getShownFailure(session: EditSession, fieldId: FieldId): FieldFailure | null {
  const draft = session.drafts[fieldId];
  return draft?.isFailureShown ? draft.failure : null;
}

export function listFieldsWithShownFailure(session: EditSession): FieldId[] {
  return listInvalidFields(session).filter((fieldId) => getShownFailure(session, fieldId));
}

/** Invalid text in a name or a note changes no number, so it leaves the result current. */
export function getResultStatus(session: EditSession): ResultStatus {
  if (getShownFailure(session, 'totalRiseMm')?.reason === 'outOfRange') return 'cleared';
  if (session.displayedProject.totalRiseMm === null) return 'empty';
  return listInvalidFields(session).some(isLengthField) ? 'stale' : 'current';
}

export function canUndo(session: EditSession): boolean {
  return (
    session.undoSteps.length > 0 ||
    listInvalidFields(session).length > 0 ||
    !hasSameContent(session.project, session.projectAtFocus)
  );
}

/** Returns the project as it was before the last edit, if that edit was a code switch. */
export function getProjectBeforeCodeSwitch(session: EditSession): Project | null {
  const before = session.undoSteps.at(-1)?.projectBefore;
  const isLastEdit = session.project === session.projectAtFocus;
  return before && isLastEdit && before.codeId !== session.project.codeId ? before : null;
}

function listInvalidFields({ drafts }: EditSession): FieldId[] {
  return (Object.keys(drafts) as FieldId[]).filter((fieldId) => drafts[fieldId]?.failure);
}
