import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTapGuard } from './TapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  accessibilityLabel: string;
  /** True for a control that is tapped in quick succession. Any other ignores a double tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that shrinks while pressed. Reanimated skips the easing under reduced motion. */
export function Touchable({ isRepeatable, onPress, style, ...props }: TouchableProps) {
  const { guardTap } = useTapGuard();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, props.disabled && styles.disabled, scaleStyle]}
      onPress={(event) => {
        if (!isRepeatable) guardTap(event);
        onPress?.(event);
      }}
      onPressIn={() => scale.set(withTiming(0.97, { duration: 100 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: 150 }))}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.38 },
});
