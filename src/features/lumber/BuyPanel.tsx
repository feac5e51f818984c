import { View } from 'react-native';
import { HelpTarget } from '@/components/shared/HelpTarget';
import { AppText } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Figure';
import { Prose } from '@/components/ui/Prose';
import { EXCEEDS_STOCK, type BuyRow } from '@/domain/report/lumberList';
import { createStyleHook, FIGURE_SIZES, RADII, SPACING } from '@/lib/theme';

/** The list that a lumber yard fills: how many boards, of which length and section. */
export function BuyPanel({ rows }: { rows: BuyRow[] }) {
  const styles = useStyles();
  return (
    <View role="group" accessibilityLabel="To buy" style={styles.panel}>
      <AppText role="heading" variant="caption" color="onPanelMuted">
        To buy
      </AppText>
      {rows.map(({ count, board, use }) => (
        <HelpTarget
          key={use}
          helpKey="stockLength"
          label={`${count} boards, ${board ?? EXCEEDS_STOCK}, ${use}`}
          style={styles.row}
        >
          <Figure size={FIGURE_SIZES.medium} color="onPanel" style={styles.count}>
            {`${count} ×`}
          </Figure>
          <View style={styles.description}>
            {board === null ? (
              <AppText variant="lead" color="onPanel">
                {EXCEEDS_STOCK}
              </AppText>
            ) : (
              <Figure size={19} color="onPanel" style={styles.board}>
                {board}
              </Figure>
            )}
            <Prose variant="detail" color="onPanelMuted">
              {use}
            </Prose>
          </View>
        </HelpTarget>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    gap: 12,
    padding: SPACING.margin,
    borderRadius: RADII.card,
    backgroundColor: palette.panel,
  },
  row: { flexDirection: 'row', gap: 8 },
  count: { minWidth: 48 },
  description: { flex: 1 },
  board: { lineHeight: 27 },
}));
