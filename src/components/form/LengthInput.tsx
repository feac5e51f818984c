import { useEffect, useEffectEvent, useRef } from 'react';
import {
  Keyboard,
  Platform,
  StyleSheet,
  TextInput,
  type GestureResponderEvent,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { MONO_GLYPH_WIDTH } from '@/domain/drawing/drawing';
import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { toSpokenText } from '@/domain/length/measurementText';
import { clampValue } from '@/domain/tolerance';
import { useFontScale } from '@/lib/layoutHooks';
import { FONTS, usePalette } from '@/lib/theme';
import { useEditor, useEditorActions, useLengthFormat } from '@/store/storeHooks';
import { useTapGuard } from '../ui/TapGuard';
import type { LengthFieldView } from './useLengthField';

interface LengthInputProps {
  field: LengthFieldView;
  label: string;
  /** Text that would exceed `textWidth` at `maxFontSize` is set smaller. */
  textWidth: number;
  maxFontSize: number;
  style: StyleProp<TextStyle>;
}

const MIN_FONT_SIZE = 12;

/** A real text input, for paste, hardware keyboards and screen readers, fed by the keypad. */
export function LengthInput({ field, label, textWidth, maxFontSize, style }: LengthInputProps) {
  const { fieldId, isActive, isDefault, text, placeholder, error } = field;
  const palette = usePalette();
  const format = useLengthFormat();
  const { guardTap } = useTapGuard();
  const { activateField, enterText, pressKey, followInputSelection, reportSelection } =
    useEditorActions();
  const inputRef = useRef<TextInput>(null);
  const openingTouch = useRef<GestureResponderEvent>(undefined);
  const requestedSelection = useEditor(({ session }) =>
    isActive && !session.isSelectionFromInput ? session.selection : undefined,
  );

  const focusInput = useEffectEvent(() => {
    // Android keeps a text field's keyboard open when the focus moves to this input.
    if (Platform.OS === 'android' && Keyboard.isVisible()) Keyboard.dismiss();
    inputRef.current?.focus();
    // iOS loses a selection that was made before the focus.
    if (requestedSelection === null) inputRef.current?.setSelection(0, text.length);
  });

  // The active field drives the focus. Blur events are ignored, so that the keypad stays open.
  useEffect(() => {
    if (isActive) focusInput();
    else inputRef.current?.blur();
  }, [isActive]);

  /** Observes each touch, and leaves it to the input. */
  function recordTouch(event: GestureResponderEvent): boolean {
    event.persist();
    openingTouch.current = isActive ? undefined : event;
    followInputSelection(fieldId);
    return false;
  }

  // The keypad can open under the finger that tapped the input.
  function handleFocus() {
    guardTap(openingTouch.current);
    openingTouch.current = undefined;
    activateField(fieldId);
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
      accessibilityLabel={label}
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
      onStartShouldSetResponderCapture={recordTouch}
      onKeyPress={() => followInputSelection(fieldId)}
      onFocus={handleFocus}
      onChangeText={(newText) => enterText(fieldId, newText)}
      onSelectionChange={(event) => reportSelection(fieldId, event.nativeEvent.selection)}
      onSubmitEditing={() => pressKey({ type: 'next' }, format)}
      style={[styles.input, textStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_TARGET, paddingVertical: 0, fontFamily: FONTS.mono },
});
