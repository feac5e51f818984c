import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { toSpokenText } from '@/domain/length/measurementText';
import type { ColorRole } from '@/lib/palettes';
import { FadingPressable } from './FadingPressable';
import { Prose } from './Prose';

interface TextLinkProps {
  label: string;
  accessibilityHint?: string;
  color?: ColorRole;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Tappable text. Its whole target lies in the layout, so that it can cover no other. */
export function TextLink({ label, color = 'accent', style, ...props }: TextLinkProps) {
  return (
    <FadingPressable
      accessibilityLabel={toSpokenText(label)}
      {...props}
      style={[styles.link, style]}
    >
      <Prose variant="link" color={color}>
        {label}
      </Prose>
    </FadingPressable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, justifyContent: 'center' },
});
