import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyleHook, FONTS, MIN_TOUCH_TARGET, RADII, usePalette } from '@/lib/theme';
import { FieldError } from './FieldError';

interface TextFieldProps extends TextInputProps {
  accessibilityLabel: string;
  error?: string | null;
}

/** A free-text field that uses the system keyboard. */
export function TextField({ error, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View>
      <TextInput
        placeholderTextColor={palette.mutedText}
        cursorColor={palette.accent}
        returnKeyType="done"
        {...props}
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
