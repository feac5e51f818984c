import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { useTapGuard } from './TapGuard';

interface FadingPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Tappable text or a figure, which fades while pressed. */
export function FadingPressable({ onPress, style, ...props }: FadingPressableProps) {
  const { guardTap } = useTapGuard();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        guardTap(event);
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
