import { View } from 'react-native';
import { staleStyles } from '@/components/form/staleStyles';
import { FigureCell } from '@/components/shared/FigureCell';
import { fitFigureSize } from '@/components/ui/Figure';
import { getCutRows, listSiteRows, type CutRow } from '@/domain/report/cutRows';
import { useFontScale, useIsTextLarge } from '@/lib/layoutHooks';
import { createStyleHook, FIGURE_SIZES, RADII, SPACING } from '@/lib/theme';
import { useDisplayedStair, useIsResultCurrent, useLengthFormat } from '@/store/storeHooks';
import { FirstRiserCutCell } from './FirstRiserCutCell';
import { RiserStepper } from './RiserStepper';

const COLUMN_GAP = 16;

/** Without a result the labels stay, over dashes, to show what a total rise will give. */
export function CutSheet({ width }: { width: number }) {
  const styles = useStyles();
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  const isStale = !useIsResultCurrent() && stair !== null;
  const fontScale = useFontScale();
  const innerWidth = width - 2 * SPACING.margin;
  const columnWidth = useIsTextLarge() ? innerWidth : Math.floor((innerWidth - COLUMN_GAP) / 2);

  const rows = getCutRows(stair, format);
  const siteRows = stair ? listSiteRows(stair, format) : [];
  const fitSize = (row: CutRow, maxSize: number) =>
    fitFigureSize(row.value, columnWidth / fontScale, maxSize);
  const heroSize = Math.min(
    fitSize(rows.riser, FIGURE_SIZES.hero),
    fitSize(rows.going, FIGURE_SIZES.hero),
  );
  const renderCell = (row: CutRow, size?: number) => (
    <FigureCell
      key={row.helpKey}
      {...row}
      size={size ?? fitSize(row, FIGURE_SIZES.medium)}
      width={columnWidth}
      isOnPanel
    />
  );

  return (
    <View role="group" accessibilityLabel="Cut sheet" style={styles.panel}>
      <View style={[styles.grid, isStale && staleStyles.dimmed]}>
        {[rows.riser, rows.going].map((row) => renderCell(row, heroSize))}
        <View style={styles.divider} />
        {[rows.riserCount, rows.stringerLength, rows.totalRun].map((row) => renderCell(row))}
        <FirstRiserCutCell
          {...rows.firstRiserCut}
          size={fitSize(rows.firstRiserCut, FIGURE_SIZES.medium)}
          width={columnWidth}
        />
        {[rows.topDrop, rows.backing, ...siteRows].map((row) => renderCell(row))}
      </View>
      <RiserStepper />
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP, rowGap: 12 },
  divider: { width: '100%', height: 1, backgroundColor: palette.panelRaised },
}));
