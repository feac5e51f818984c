import { useRef, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { HELP_TEXTS, type HelpKey } from '@/domain/help/help';
import { toSpokenText } from '@/domain/length/measurementText';
import { FadingPressable } from '../ui/FadingPressable';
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
    <FadingPressable
      ref={anchorRef}
      accessibilityLabel={toSpokenText(label)}
      accessibilityHint="Explains this"
      onPress={() => showHelp(helpKey, anchorRef.current)}
      style={style}
    >
      {children}
    </FadingPressable>
  );
}

const INFO_ICON_SIZE = 18;
/** How far the target of an info button extends beyond its icon, on every side. */
export const INFO_TARGET_OVERHANG = (MIN_TOUCH_TARGET - INFO_ICON_SIZE) / 2;

/** An info icon with a full-size target that takes only the icon's space in the layout. */
export function InfoButton({ helpKey, style }: Pick<HelpTargetProps, 'helpKey' | 'style'>) {
  return (
    <HelpTarget
      helpKey={helpKey}
      label={`About ${HELP_TEXTS[helpKey].title.toLowerCase()}`}
      style={[styles.info, style]}
    >
      <Icon name="information-circle-outline" size={INFO_ICON_SIZE} color="accent" />
    </HelpTarget>
  );
}

const styles = StyleSheet.create({
  info: { margin: -INFO_TARGET_OVERHANG, alignItems: 'center', justifyContent: 'center' },
});
