import { getFieldText } from '@/domain/input/editSession';
import { applyTextKey, stepFieldValue } from '@/domain/input/keypadEditing';
import { formatLength } from '@/domain/length/formatLength';
import { getEffectiveValueMm } from '@/domain/project/fieldDefaults';
import { useEditorStore, useLengthFormat } from '@/store/storeHooks';
import { useFormUiStore, WHOLE_TEXT_SELECTED } from './formUiStore';
import type { KeyAction } from './keypadLayouts';
import { useActivateNextField } from './useActivateNextField';

/** Returns a function that applies a key to the active field. */
export function useKeyHandler(): (action: KeyAction) => void {
  const editor = useEditorStore();
  const formUi = useFormUiStore();
  const format = useLengthFormat();
  const activateNextField = useActivateNextField();

  return (action) => {
    const { session, enterText } = editor.getState();
    const fieldId = session.activeFieldId;
    if (fieldId === null) return;

    if (action.type === 'next') {
      activateNextField();
    } else if (action.type === 'step') {
      const valueMm = getEffectiveValueMm(session.project, fieldId) ?? 0;
      enterText(
        fieldId,
        formatLength(stepFieldValue(fieldId, valueMm, action.direction, format), format),
      );
      formUi.setState(WHOLE_TEXT_SELECTED);
    } else {
      const text = getFieldText(session, fieldId, format);
      const selection = formUi.getState().selection ?? { start: 0, end: text.length };
      const edited = applyTextKey({ text, selection }, action);
      enterText(fieldId, edited.text);
      formUi.setState({ selection: edited.selection, isSelectionFromInput: false });
    }
  };
}
