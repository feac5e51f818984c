import { formatLength } from '../length/formatLength';
import { parseLength } from '../length/parseLength';
import type { LengthFormat } from '../length/units';
import { formatFieldValue, getEffectiveValueMm } from '../project/fieldValues';
import { isLengthField } from '../project/lengthFields';
import { activateField, enterText, type EditSession } from './editSession';
import { findNextField, type FieldId } from './fields';
import { applyTextKey, stepFieldValue, type TextKey, type TextSelection } from './keypadEditing';
import { getFieldText } from './sessionQueries';

export type KeyAction = TextKey | { type: 'step'; direction: 1 | -1 } | { type: 'next' };

/** Applies a key of the app's keypad to the active length field. */
export function pressKey(session: EditSession, key: KeyAction, format: LengthFormat): EditSession {
  const { activeFieldId: fieldId, project } = session;
  if (!isLengthField(fieldId)) return session;
  const enterKeypadText = (text: string, selection: TextSelection | null) => ({
    ...enterText(session, fieldId, text),
    selection,
    isSelectionFromInput: false,
  });

  if (key.type === 'next') return activateField(session, findNextField(project, fieldId));
  if (key.type === 'step') {
    const valueMm = getEffectiveValueMm(project, fieldId);
    if (valueMm === null) return session;
    // The step starts from the value as it is displayed, which may be rounded toward a limit.
    const shown = parseLength(formatFieldValue(project, fieldId, valueMm, format), format.units);
    const steppedMm = stepFieldValue(
      fieldId,
      shown.ok ? shown.valueMm : valueMm,
      key.direction,
      format,
    );
    return enterKeypadText(formatLength(steppedMm, format), null);
  }
  const text = getFieldText(session, fieldId, format);
  const selection = session.selection ?? { start: 0, end: text.length };
  const edited = applyTextKey({ text, selection }, key);
  return enterKeypadText(edited.text, edited.selection);
}

/** Records that the user has touched or typed into the input of `fieldId`. */
export function followInputSelection(session: EditSession, fieldId: FieldId): EditSession {
  const isUnchanged = session.activeFieldId !== fieldId || session.isSelectionFromInput;
  return isUnchanged ? session : { ...session, isSelectionFromInput: true };
}

export function reportSelection(
  session: EditSession,
  fieldId: FieldId,
  selection: TextSelection,
): EditSession {
  const isAccepted = session.activeFieldId === fieldId && session.isSelectionFromInput;
  return isAccepted ? { ...session, selection } : session;
}
