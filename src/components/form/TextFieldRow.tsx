import { StyleSheet, View } from 'react-native';
import { describeFieldFailure } from '@/domain/input/describeFieldFailure';
import { getFieldText, getShownFailure } from '@/domain/input/sessionQueries';
import { TEXT_FIELDS, type TextFieldId } from '@/domain/project/textFields';
import { useAppSize, useIsTextLarge } from '@/lib/layoutHooks';
import { useEditor, useEditorActions, useEditorStore, useLengthFormat } from '@/store/storeHooks';
import { FieldError } from '../ui/FieldError';
import { TextField } from '../ui/TextField';
import { FormRow, RowNote } from './FormRow';
import { useTrackedView } from './FormScrollView';

const MIN_WIDTH_FOR_ROW = 360;

/** A project's free text. Like a length, it is saved as it is typed and undone as one step. */
export function TextFieldRow({ fieldId }: { fieldId: TextFieldId }) {
  const editor = useEditorStore();
  const format = useLengthFormat();
  const { activateField, enterText } = useEditorActions();
  const isActive = useEditor(({ session }) => session.activeFieldId === fieldId);
  const text = useEditor(({ session }) => getFieldText(session, fieldId, format));
  const failure = useEditor(({ session }) => getShownFailure(session, fieldId));
  const viewRef = useTrackedView(isActive);
  const isNarrow = useAppSize().width < MIN_WIDTH_FOR_ROW;
  const isStacked = useIsTextLarge() || isNarrow;
  const { label, helpKey, maxLength, maxLineCount = 1 } = TEXT_FIELDS[fieldId];

  // When another input takes the focus, it may already be the active field.
  function leaveField() {
    if (editor.getState().session.activeFieldId === fieldId) activateField(null);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <FormRow
        isStacked={isStacked}
        label={label}
        helpKey={helpKey}
        notes={<RowNote>{`Up to ${maxLength} characters`}</RowNote>}
      >
        <View style={!isStacked && styles.input}>
          <TextField
            accessibilityLabel={label}
            placeholder={fieldId === 'name' ? undefined : 'Optional'}
            multiline={maxLineCount > 1}
            returnKeyType={maxLineCount > 1 ? 'default' : 'done'}
            isFocused={isActive}
            style={maxLineCount > 1 && styles.multiline}
            value={text}
            onFocus={() => activateField(fieldId)}
            onBlur={leaveField}
            onChangeText={(newText) => enterText(fieldId, newText)}
          />
        </View>
      </FormRow>
      {failure && <FieldError message={describeFieldFailure(fieldId, failure, format)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 108, textAlignVertical: 'top' },
  input: { width: '56%' },
});
