import { useShallow } from 'zustand/react/shallow';
import { describeFieldFailure } from '@/domain/input/describeFieldFailure';
import { getFieldText, getShownFailure } from '@/domain/input/sessionQueries';
import {
  formatFieldValue,
  getDefaultValueMm,
  getEffectiveValueMm,
  isFieldEdited,
} from '@/domain/project/fieldValues';
import type { LengthFieldId } from '@/domain/project/lengthFields';
import { NO_VALUE } from '@/domain/report/cutRows';
import { useEditor, useLengthFormat } from '@/store/storeHooks';

export type LengthFieldView = ReturnType<typeof useLengthField>;

/** Selects only strings and booleans, so that typing renders no field but the one typed into. */
export function useLengthField(fieldId: LengthFieldId) {
  const format = useLengthFormat();
  return useEditor(
    useShallow(({ session }) => {
      const { project, drafts } = session;
      const toText = (valueMm: number | null) =>
        valueMm === null ? null : formatFieldValue(project, fieldId, valueMm, format);
      const value = toText(getEffectiveValueMm(project, fieldId));
      const failure = getShownFailure(session, fieldId);
      const draft = drafts[fieldId];
      const isDraftRead = draft !== undefined && !draft.failure && draft.text.trim() !== '';
      const isEdited = isFieldEdited(project, fieldId);
      return {
        fieldId,
        isActive: session.activeFieldId === fieldId,
        isDefault: !draft && !isEdited,
        text: getFieldText(session, fieldId, format),
        placeholder: isDraftRead ? NO_VALUE : (value ?? NO_VALUE),
        /** How the typed text was read. */
        echo: isDraftRead && draft.text !== value ? `= ${value}` : null,
        error: failure && describeFieldFailure(fieldId, failure, format),
        /** The default that an edited field returns to. Null if it has none, or holds it. */
        resetValue: isEdited ? toText(getDefaultValueMm(project, fieldId) || null) : null,
      };
    }),
  );
}
