import { LENGTH_FIELD_IDS, LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { useEditorStore } from '@/store/storeHooks';
import { useFormUiStore } from './formUiStore';

/** Returns a function that moves to the next visible field, or closes the keypad after the last. */
export function useActivateNextField(): () => void {
  const editor = useEditorStore();
  const formUi = useFormUiStore();
  return () => {
    const { session, activateField } = editor.getState();
    const { isSiteExpanded } = formUi.getState();
    const visibleIds = LENGTH_FIELD_IDS.filter(
      (fieldId) => isSiteExpanded || LENGTH_FIELDS[fieldId].group !== 'site',
    );
    const activeIndex = visibleIds.findIndex((fieldId) => fieldId === session.activeFieldId);
    activateField(visibleIds[activeIndex + 1] ?? null);
  };
}
