import { Pressable, StyleSheet } from 'react-native';
import { toSpokenText } from '@/domain/length/measurementText';
import type { ColorRole } from '@/lib/palettes';
import { MIN_TOUCH_TARGET, TEXT_VARIANTS } from '@/lib/theme';
import { Prose } from './Prose';

interface TextLinkProps {
  label: string;
  accessibilityHint: string;
  color?: ColorRole;
  onPress: () => void;
}

/** One line of tappable text. Its target extends beyond the line without moving its neighbours. */
export function TextLink({ label, color = 'accent', ...props }: TextLinkProps) {
  return (
    <Pressable
      role="button"
      accessibilityLabel={toSpokenText(label)}
      {...props}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Prose variant="detail" color={color}>
        {label}
      </Prose>
    </Pressable>
  );
}

// Most of the extra height lies below the text, because the control above must stay tappable.
const EXTRA_ABOVE = 6;
const EXTRA_BELOW = MIN_TOUCH_TARGET - TEXT_VARIANTS.detail.lineHeight - EXTRA_ABOVE;

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    minWidth: MIN_TOUCH_TARGET,
    marginTop: -EXTRA_ABOVE,
    paddingTop: EXTRA_ABOVE,
    marginBottom: -EXTRA_BELOW,
    paddingBottom: EXTRA_BELOW,
  },
  pressed: { opacity: 0.6 },
});
