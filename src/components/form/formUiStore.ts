import { createContext } from 'react';
import { createStore } from 'zustand';
import type { TextSelection } from '@/domain/input/keypadEditing';
import { LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { useRequiredContext } from '@/lib/useRequiredContext';
import type { EditorStore } from '@/store/editorStore';

/** View state that the fields and the keypad share. None of it is stored. */
interface FormUiState {
  /** The selection in the active field. Null means that its whole text is selected. */
  selection: TextSelection | null;
  /** True when the input reported `selection`, and so need not be told to apply it. */
  isSelectionFromInput: boolean;
  isSiteExpanded: boolean;
}

export const WHOLE_TEXT_SELECTED = { selection: null, isSelectionFromInput: false };

export type FormUiStore = ReturnType<typeof createFormUiStore>;

export function createFormUiStore() {
  return createStore<FormUiState>(() => ({ ...WHOLE_TEXT_SELECTED, isSiteExpanded: false }));
}

/** Keeps the view state in step with the active field. Returns the function that unsubscribes. */
export function followEditor(formUi: FormUiStore, editor: EditorStore): () => void {
  return editor.subscribe(({ session }, { session: previous }) => {
    const fieldId = session.activeFieldId;
    if (fieldId === null) return;
    const isActivated = fieldId !== previous.activeFieldId;
    // Without a draft, the text has just been formatted from the value, as after a units switch.
    if (isActivated || !session.drafts[fieldId]) formUi.setState(WHOLE_TEXT_SELECTED);
    if (isActivated && LENGTH_FIELDS[fieldId].group === 'site')
      formUi.setState({ isSiteExpanded: true });
  });
}

export const FormUiContext = createContext<FormUiStore | null>(null);

export function useFormUiStore(): FormUiStore {
  return useRequiredContext(FormUiContext, 'FormUiContext');
}
