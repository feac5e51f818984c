import { Pressable, type GestureResponderEvent } from 'react-native';
import type { KeyAction } from '@/domain/input/pressKey';
import { createStyleHook, FIGURE_SIZES, RADII } from '@/lib/theme';
import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import type { KeyDefinition } from './keypadLayouts';

interface KeypadKeyProps {
  definition: KeyDefinition;
  minHeight: number;
  onPress: (action: KeyAction, event: GestureResponderEvent) => void;
}

/** Like the system keyboard's, these labels grow only as far as a key can hold them. */
const MAX_FONT_SCALE = 1.25;

const KEY_INSET = 3;

/** Like a key of the system keyboard, it shows a press at once, with no animation. */
export function KeypadKey({ definition, minHeight, onPress }: KeypadKeyProps) {
  const styles = useStyles();
  const { label, action, appearance, columnSpan = 1 } = definition;
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      onPress={(event) => onPress(action, event)}
      style={({ pressed }) => [
        styles.key,
        styles[appearance],
        { flex: columnSpan, minHeight },
        pressed && styles.pressed,
      ]}
    >
      <KeyLabel {...definition} />
    </Pressable>
  );
}

function KeyLabel({ label, action, appearance }: KeyDefinition) {
  if (action.type === 'backspace') return <Icon name="backspace-outline" size={24} />;
  if (appearance === 'digit' || appearance === 'symbol') {
    return (
      <Figure
        size={appearance === 'digit' ? FIGURE_SIZES.medium : FIGURE_SIZES.small}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Figure>
    );
  }
  const isPrimary = appearance === 'primary';
  return (
    <AppText
      variant={isPrimary ? 'rowTitle' : 'body'}
      color={isPrimary ? 'onAccent' : 'text'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {label}
    </AppText>
  );
}

const useStyles = createStyleHook((palette) => ({
  // The gap between keys is a border, so that it belongs to their targets.
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field + KEY_INSET,
    borderWidth: KEY_INSET,
    borderColor: palette.keypad,
  },
  pressed: { opacity: 0.5 },
  digit: { backgroundColor: palette.digitKey },
  symbol: { backgroundColor: palette.field },
  word: { backgroundColor: palette.field },
  primary: { backgroundColor: palette.accent },
}));
