import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput, type StyleProp, type TextStyle } from 'react-native';
import { useStore } from 'zustand';
import type { TextSelection } from '@/domain/input/keypadEditing';
import { toSpokenText } from '@/domain/length/measurementText';
import { LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { clampValue } from '@/domain/tolerance';
import { useFontScale } from '@/lib/layoutHooks';
import { FONTS, MONO_GLYPH_WIDTH, usePalette } from '@/lib/theme';
import { useEditorStore } from '@/store/storeHooks';
import { useFormUiStore } from './formUiStore';
import { useActivateNextField } from './useActivateNextField';
import type { LengthFieldView } from './useLengthField';

interface LengthInputProps {
  field: LengthFieldView;
  /** Text that would exceed `textWidth` at `maxFontSize` is set smaller. */
  textWidth: number;
  maxFontSize: number;
  style: StyleProp<TextStyle>;
}

const MIN_FONT_SIZE = 12;

/** A real text input, for paste, hardware keyboards and screen readers, fed by the keypad. */
export function LengthInput({ field, textWidth, maxFontSize, style }: LengthInputProps) {
  const { fieldId, isActive, isDefault, text, placeholder, error } = field;
  const palette = usePalette();
  const editor = useEditorStore();
  const formUi = useFormUiStore();
  const activateNextField = useActivateNextField();
  const inputRef = useRef<TextInput>(null);
  const requestedSelection = useStore(formUi, ({ selection, isSelectionFromInput }) =>
    isActive && !isSelectionFromInput ? selection : undefined,
  );

  // The active field drives the focus. Blur events are ignored, so that the keypad stays open.
  useEffect(() => {
    if (!isActive) return inputRef.current?.blur();
    // Android keeps the name field's keyboard open when the focus moves to this input.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    inputRef.current?.focus();
  }, [isActive]);

  function enterText(newText: string) {
    editor.getState().enterText(fieldId, newText);
    formUi.setState({
      selection: { start: newText.length, end: newText.length },
      isSelectionFromInput: true,
    });
  }

  function recordSelection(selection: TextSelection) {
    // Reads the store and not `isActive`: this event can follow the one that left the field.
    if (editor.getState().session.activeFieldId !== fieldId) return;
    formUi.setState({ selection, isSelectionFromInput: true });
  }

  const glyphCount = Math.max(text.length, 1);
  const fittedSize = textWidth / (glyphCount * MONO_GLYPH_WIDTH * useFontScale());
  const textStyle = {
    fontSize: clampValue(Math.floor(fittedSize), MIN_FONT_SIZE, maxFontSize),
    color: isDefault ? palette.mutedText : palette.text,
  };

  return (
    <TextInput
      ref={inputRef}
      accessibilityLabel={LENGTH_FIELDS[fieldId].label}
      accessibilityHint={error ? toSpokenText(error) : undefined}
      accessibilityValue={text === '' ? undefined : { text: toSpokenText(text) }}
      value={text}
      placeholder={placeholder}
      placeholderTextColor={palette.mutedText}
      cursorColor={palette.accent}
      selection={requestedSelection === null ? { start: 0, end: text.length } : requestedSelection}
      selectTextOnFocus={!isActive}
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onFocus={() => editor.getState().activateField(fieldId)}
      onChangeText={enterText}
      onSelectionChange={(event) => recordSelection(event.nativeEvent.selection)}
      onSubmitEditing={activateNextField}
      style={[styles.input, textStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: 0, fontFamily: FONTS.mono },
});
