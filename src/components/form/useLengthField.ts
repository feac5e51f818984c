import { useShallow } from 'zustand/react/shallow';
import { getFieldText, getShownFailure } from '@/domain/input/editSession';
import { describeFieldFailure } from '@/domain/input/validateFieldText';
import { formatLength } from '@/domain/length/formatLength';
import {
  describeDefault,
  getEffectiveValueMm,
  getResetLabel,
  isFieldEdited,
} from '@/domain/project/fieldDefaults';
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
      const valueMm = getEffectiveValueMm(project, fieldId);
      const value = valueMm === null ? NO_VALUE : formatLength(valueMm, format);
      const failure = getShownFailure(session, fieldId);
      const draft = drafts[fieldId];
      const isDraftRead = draft !== undefined && !draft.failure && draft.text.trim() !== '';
      return {
        fieldId,
        isActive: session.activeFieldId === fieldId,
        isDefault: !draft && !isFieldEdited(project, fieldId),
        text: getFieldText(session, fieldId, format),
        placeholder: value,
        /** How the typed text was read. */
        echo: isDraftRead && draft.text !== value ? `= ${value}` : null,
        error: failure && describeFieldFailure(fieldId, failure, format),
        resetLabel: getResetLabel(project, fieldId, format),
        defaultNote: describeDefault(project, fieldId),
      };
    }),
  );
}
