import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { createStyleHook, RADII } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface RoundButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  isFilled?: boolean;
}

export function RoundButton({ icon, isFilled = true, style, ...props }: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, isFilled && styles.filled, style]}>
      <Icon name={icon} size={isFilled ? 22 : 26} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
  filled: { backgroundColor: palette.recessed },
}));
