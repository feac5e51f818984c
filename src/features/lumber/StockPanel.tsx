import { View } from 'react-native';
import { HelpTarget } from '@/components/shared/HelpTarget';
import { AppText } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Figure';
import { Prose } from '@/components/ui/Prose';
import { formatLength } from '@/domain/length/formatLength';
import type { LengthFormat } from '@/domain/length/units';
import { EXCEEDS_STOCK, selectStockBoard } from '@/domain/report/lumberList';
import type { Stair } from '@/domain/stair/types';
import { createStyleHook, FIGURE_SIZES, RADII, SPACING } from '@/lib/theme';

const TITLE = 'Stringer boards to buy';

export function StockPanel({ stair, format }: { stair: Stair; format: LengthFormat }) {
  const styles = useStyles();
  const board = selectStockBoard(stair, format);
  const needed = `${formatLength(stair.stringerLengthMm, format)} needed`;
  const spare = board && `${formatLength(board.lengthMm - stair.stringerLengthMm, format)} spare`;
  const detail = board
    ? board.detail
    : 'No standard 2×12 is this long. Split the stair with a landing, or order engineered lumber.';
  const usedPercent = board ? (100 * stair.stringerLengthMm) / board.lengthMm : 100;
  const label = [TITLE, board?.name ?? EXCEEDS_STOCK, detail, needed, spare]
    .filter(Boolean)
    .join(', ');

  return (
    <HelpTarget helpKey="stockLength" label={label} style={styles.panel}>
      <AppText variant="caption" color="onPanelMuted">
        {TITLE}
      </AppText>
      {board ? (
        <Figure size={FIGURE_SIZES.hero} color="onPanel">
          {board.name}
        </Figure>
      ) : (
        <AppText variant="sheetTitle" color="onPanel">
          {EXCEEDS_STOCK}
        </AppText>
      )}
      {detail !== null && (
        <Prose variant="detail" color="onPanelMuted">
          {detail}
        </Prose>
      )}
      <View style={styles.board}>
        <View style={[styles.usedLength, { width: `${usedPercent}%` }]} />
      </View>
      <View style={styles.lengths}>
        <Prose variant="detail" color="onPanelMuted">
          {needed}
        </Prose>
        {spare !== null && (
          <Prose variant="detail" color="onPanelMuted">
            {spare}
          </Prose>
        )}
      </View>
    </HelpTarget>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    gap: 4,
    padding: SPACING.margin,
    borderRadius: RADII.card,
    backgroundColor: palette.panel,
  },
  board: {
    height: 10,
    marginVertical: 6,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: palette.panelRaised,
  },
  usedLength: { flex: 1, backgroundColor: palette.tread },
  lengths: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}));
