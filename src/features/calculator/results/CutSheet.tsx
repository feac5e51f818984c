import { View } from 'react-native';
import { FigureCell } from '../../../components/shared/FigureCell';
import { fitFigureSize } from '../../../components/ui/Figure';
import { getCutRows, listSiteRows, type CutRow } from '../../../domain/report/cutRows';
import type { Stair } from '../../../domain/stair/types';
import { useFontScale, useIsTextLarge } from '../../../lib/layoutHooks';
import { createStyleHook, FIGURE_SIZES } from '../../../lib/theme';
import { useLengthFormat } from '../../../store/storeHooks';
import { FirstRiserCutCell } from './FirstRiserCutCell';
import { RiserStepper } from './RiserStepper';

const COLUMN_GAP = 16;

export function CutSheet({ stair, width }: { stair: Stair; width: number }) {
  const styles = useStyles();
  const format = useLengthFormat();
  const fontScale = useFontScale();

  const columnWidth = useIsTextLarge() ? width : Math.floor((width - COLUMN_GAP) / 2);
  const cellStyle = { width: columnWidth };

  const rows = getCutRows(stair, format);
  const fitSize = (row: CutRow, maxSize: number) =>
    fitFigureSize(row.value, columnWidth / fontScale, maxSize);
  const heroSize = Math.min(
    fitSize(rows.riser, FIGURE_SIZES.hero),
    fitSize(rows.going, FIGURE_SIZES.hero),
  );
  const renderCell = (row: CutRow, size = fitSize(row, FIGURE_SIZES.medium)) => (
    <FigureCell key={row.helpKey} {...row} size={size} isOnPanel style={cellStyle} />
  );

  return (
    <View role="group" accessibilityLabel="Cut sheet" style={styles.sheet}>
      <View style={styles.grid}>
        {[rows.riser, rows.going].map((row) => renderCell(row, heroSize))}
      </View>
      <View style={styles.divider} />
      <View style={styles.grid}>
        {[rows.riserCount, rows.stringerLength, rows.totalRun].map((row) => renderCell(row))}
        <FirstRiserCutCell
          {...rows.firstRiserCut}
          size={fitSize(rows.firstRiserCut, FIGURE_SIZES.medium)}
          style={cellStyle}
        />
        {[rows.topDrop, rows.backing, ...listSiteRows(stair, format)].map((row) => renderCell(row))}
      </View>
      <RiserStepper />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  sheet: { gap: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP, rowGap: 12 },
  divider: { height: 1, backgroundColor: palette.panelRaised },
}));
