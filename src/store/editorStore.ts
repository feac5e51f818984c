import { createStore, type StoreApi } from 'zustand';
import { BUILDING_CODES, type CodeId } from '@/domain/codes/buildingCodes';
import {
  activateField,
  applyEdit,
  cancelField,
  enterText,
  resetField,
  showFailure,
  startSession,
  switchUnits,
  undoEdit,
  type EditSession,
} from '@/domain/input/editSession';
import type { FieldId } from '@/domain/input/fields';
import type { TextSelection } from '@/domain/input/keypadEditing';
import {
  followInputSelection,
  pressKey,
  reportSelection,
  type KeyAction,
} from '@/domain/input/pressKey';
import type { LengthFormat, Units } from '@/domain/length/units';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import type { LengthFieldId } from '@/domain/project/lengthFields';
import type { Project, ProjectEdit } from '@/domain/project/project';
import { applyCodeChange } from '@/domain/project/projectEdits';
import type { Stair } from '@/domain/stair/types';

/** After this pause, incomplete text such as `96 1/` gets its error. */
export const TYPING_PAUSE_MS = 900;

export interface EditorSlice {
  session: EditSession;
  /** Calculated from `session.displayedProject`. */
  stair: Stair | null;
  /**
   * True from a keystroke or a code switch until any other edit, or until a pause with no field
   * active. See `ResultSection`.
   */
  isDeferring: boolean;
  activateField(fieldId: FieldId | null): void;
  enterText(fieldId: FieldId, text: string): void;
  pressKey(key: KeyAction, format: LengthFormat): void;
  followInputSelection(fieldId: FieldId): void;
  reportSelection(fieldId: FieldId, selection: TextSelection): void;
  cancelField(): void;
  resetField(fieldId: LengthFieldId): void;
  /** `description` names the edit when it is undone. */
  applyEdit(description: string, edit: ProjectEdit): void;
  switchCode(codeId: CodeId): void;
  switchUnits(units: Units): void;
  /** Returns the description of what was undone. */
  undoEdit(): string;
}

export type EditorStore = StoreApi<EditorSlice>;

/** Holds one project and the text being typed into it. `onChange` receives each new session. */
export function createEditorStore(
  project: Project,
  onChange: (session: EditSession) => void,
): EditorStore {
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<EditorSlice>((set, get) => {
    function setSession(session: EditSession, isDeferring = false) {
      const previous = get();
      if (session === previous.session && isDeferring === previous.isDeferring) return;
      const hasProjectChanged = session.displayedProject !== previous.session.displayedProject;
      const stair = hasProjectChanged
        ? calculateProjectStair(session.displayedProject)
        : previous.stair;
      set({ session, stair, isDeferring });
      onChange(session);
    }

    function setSessionAndDefer(session: EditSession) {
      setSession(session, session.activeFieldId === get().session.activeFieldId);
      clearTimeout(pauseTimer);
      pauseTimer = setTimeout(handlePause, TYPING_PAUSE_MS);
    }

    function handlePause() {
      const { session, isDeferring } = get();
      setSession(showFailure(session), isDeferring && session.activeFieldId !== null);
    }

    return {
      session: startSession(project),
      stair: calculateProjectStair(project),
      isDeferring: false,

      activateField: (fieldId) => setSession(activateField(get().session, fieldId)),
      enterText: (fieldId, text) => setSessionAndDefer(enterText(get().session, fieldId, text)),
      pressKey: (key, format) => setSessionAndDefer(pressKey(get().session, key, format)),
      followInputSelection: (fieldId) =>
        setSession(followInputSelection(get().session, fieldId), get().isDeferring),
      reportSelection: (fieldId, selection) =>
        setSession(reportSelection(get().session, fieldId, selection), get().isDeferring),
      cancelField: () => setSession(cancelField(get().session)),
      resetField: (fieldId) => setSession(resetField(get().session, fieldId)),
      applyEdit: (description, edit) => setSession(applyEdit(get().session, description, edit)),
      switchCode(codeId) {
        const description = `Switch to ${BUILDING_CODES[codeId].shortName}`;
        setSessionAndDefer(
          applyEdit(get().session, description, (current) => applyCodeChange(current, codeId)),
        );
      },
      switchUnits: (units) => setSession(switchUnits(get().session, units)),

      undoEdit() {
        const { session, description } = undoEdit(get().session);
        setSession(session);
        return description;
      },
    };
  });
}
