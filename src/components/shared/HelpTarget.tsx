import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';
import { HELP_TEXTS, type HelpKey } from '@/domain/help/help';
import { toSpokenText } from '@/domain/length/measurementText';
import { MIN_TOUCH_TARGET } from '@/lib/theme';
import { Icon } from '../ui/Icon';
import { useShowHelp } from './HelpHost';

interface HelpTargetProps {
  helpKey: HelpKey;
  /** The visible text. Its measurements are spoken as words. */
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Makes a figure or a row open its explanation. */
export function HelpTarget({ helpKey, label, children, style }: HelpTargetProps) {
  const showHelp = useShowHelp();
  const anchorRef = useRef<View>(null);
  return (
    <Pressable
      ref={anchorRef}
      role="button"
      accessibilityLabel={toSpokenText(label)}
      accessibilityHint="Explains this"
      onPress={() => showHelp(helpKey, anchorRef.current)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

/** An info icon with a full-size target that takes only the icon's space in the layout. */
export function InfoButton({ helpKey }: { helpKey: HelpKey }) {
  return (
    <HelpTarget
      helpKey={helpKey}
      label={`About ${HELP_TEXTS[helpKey].title.toLowerCase()}`}
      style={styles.info}
    >
      <Icon name="information-circle-outline" size={INFO_ICON_SIZE} color="accent" />
    </HelpTarget>
  );
}

const INFO_ICON_SIZE = 18;

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  info: {
    width: MIN_TOUCH_TARGET,
    margin: (INFO_ICON_SIZE - MIN_TOUCH_TARGET) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
