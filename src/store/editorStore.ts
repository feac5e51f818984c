import { createStore } from 'zustand';
import {
  activateField,
  applyEdit,
  enterText,
  resetField,
  showFailure,
  startSession,
  type EditSession,
} from '@/domain/input/editSession';
import { calculateProjectStair } from '@/domain/project/calculateProjectStair';
import type { LengthFieldId } from '@/domain/project/lengthFields';
import type { Project } from '@/domain/project/project';
import type { ProjectEdit } from '@/domain/project/projectEdits';
import type { Stair } from '@/domain/stair/types';

/** The typing pause after which incomplete text, such as `96 1/`, gets its error message. */
export const FAILURE_DELAY_MS = 900;

export interface EditorSlice {
  session: EditSession;
  /** Calculated from `session.displayedProject`. */
  stair: Stair | null;
  activateField(fieldId: LengthFieldId | null): void;
  enterText(fieldId: LengthFieldId, text: string): void;
  resetField(fieldId: LengthFieldId): void;
  applyEdit(edit: ProjectEdit): void;
}

export type EditorStore = ReturnType<typeof createEditorStore>;

/** Holds one open project. A project without a total rise opens with that field active. */
export function createEditorStore(project: Project, onChange: (session: EditSession) => void) {
  let failureTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<EditorSlice>((set, get) => {
    function setSession(session: EditSession) {
      const previous = get();
      if (session === previous.session) return;
      onChange(session);
      const hasProjectChanged = session.displayedProject !== previous.session.displayedProject;
      set({
        session,
        stair: hasProjectChanged ? calculateProjectStair(session.displayedProject) : previous.stair,
      });
    }

    return {
      session: activateField(
        startSession(project),
        project.totalRiseMm === null ? 'totalRiseMm' : null,
      ),
      stair: calculateProjectStair(project),

      activateField: (fieldId) => setSession(activateField(get().session, fieldId)),

      enterText(fieldId, text) {
        setSession(enterText(get().session, fieldId, text));
        clearTimeout(failureTimer);
        failureTimer = setTimeout(() => setSession(showFailure(get().session)), FAILURE_DELAY_MS);
      },

      resetField: (fieldId) => setSession(resetField(get().session, fieldId)),

      applyEdit: (edit) => setSession(applyEdit(get().session, edit)),
    };
  });
}
