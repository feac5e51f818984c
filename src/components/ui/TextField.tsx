import { useEffect, useRef } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { createStyleHook, FONTS, RADII, usePalette } from '@/lib/theme';
import { FieldError } from './FieldError';

interface TextFieldProps extends TextInputProps {
  accessibilityLabel: string;
  error?: string | null;
  /** Moves the focus to or from the field whenever it changes. */
  isFocused?: boolean;
}

/** A free-text field that uses the system keyboard. */
export function TextField({ error, isFocused, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (isFocused) inputRef.current?.focus();
    else if (isFocused === false) inputRef.current?.blur();
  }, [isFocused]);

  // iOS reads `selectTextOnFocus` only in the focus command, which `autoFocus` does not send.
  const handleFocus: TextInputProps['onFocus'] = (event) => {
    if (props.selectTextOnFocus) inputRef.current?.setSelection(0, props.value?.length ?? 0);
    props.onFocus?.(event);
  };

  return (
    <View>
      <TextInput
        ref={inputRef}
        placeholderTextColor={palette.mutedText}
        cursorColor={palette.accent}
        returnKeyType="done"
        {...props}
        onFocus={handleFocus}
        style={[styles.input, !!error && styles.invalid, style]}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: palette.field,
    color: palette.text,
    fontFamily: FONTS.sans,
    fontSize: 16,
  },
  invalid: { borderColor: palette.fail },
}));
