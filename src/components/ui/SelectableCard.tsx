import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { createStyleHook, RADII } from '@/lib/theme';
import { useCardStyles } from './Card';
import { Touchable, type TouchableProps } from './Touchable';

interface SelectableCardProps extends TouchableProps {
  isSelected: boolean;
  /** True for a card that lies on another card. */
  isInset?: boolean;
}

/** One of a row of choices. The selected one has an accent outline. */
export function SelectableCard({ isSelected, isInset, style, ...props }: SelectableCardProps) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  return (
    <Touchable
      aria-selected={isSelected}
      {...props}
      style={[
        isInset ? styles.inset : cardStyles.card,
        styles.card,
        isSelected && styles.selected,
        style,
      ]}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flex: 1, minHeight: MIN_TOUCH_TARGET },
  inset: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: palette.field,
  },
  selected: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
}));
