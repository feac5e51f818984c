import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, RADII, SPACING } from '@/lib/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useCardStyles().card, style]} />;
}

/** A card whose children are rows, separated by hairlines. */
export function RowGroup({ children, style, ...props }: ViewProps) {
  const styles = useCardStyles();
  return (
    <Card {...props} style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export const useCardStyles = createStyleHook((palette) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.04)',
  },
  group: { paddingHorizontal: SPACING.margin - 1 },
  separator: { height: 1, backgroundColor: palette.hairline },
}));
