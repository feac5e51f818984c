import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { toSpokenText } from '@/domain/length/measurementText';
import type { ColorRole } from '@/lib/palettes';
import { createStyleHook, RADII } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Prose } from './Prose';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  /** The one main action of a screen. */
  capsule: 'onCapsule',
  tonal: 'accent',
  plain: 'accent',
  onPanel: 'onPanel',
} satisfies Record<string, ColorRole>;

interface ButtonProps extends Omit<TouchableProps, 'accessibilityLabel' | 'children'> {
  label: string;
  variant: keyof typeof LABEL_COLORS;
  icon?: IconName;
}

export function Button({ label, variant, icon, style, ...props }: ButtonProps) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={toSpokenText(label)}
      {...props}
      style={[styles.button, styles[variant], style]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Prose
        variant={variant === 'onPanel' ? 'detailBold' : 'rowTitle'}
        color={color}
        style={styles.label}
      >
        {label}
      </Prose>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.field,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  capsule: {
    minHeight: 52,
    paddingHorizontal: 22,
    borderRadius: RADII.capsule,
    backgroundColor: palette.capsule,
  },
  tonal: { backgroundColor: palette.field },
  plain: {},
  onPanel: { paddingHorizontal: 4, backgroundColor: palette.panelRaised },
}));
