import { View } from 'react-native';
import { ResultSection } from '@/components/form/ResultSection';
import { FigureCell } from '@/components/shared/FigureCell';
import { fitFigureSize } from '@/components/ui/Figure';
import { TextLink } from '@/components/ui/TextLink';
import { getCutRow, listCutRows, type CutRow, type RowKey } from '@/domain/report/cutRows';
import { useFontScale, useIsTextLarge } from '@/lib/layoutHooks';
import { createStyleHook, FIGURE_SIZES, RADII, SPACING } from '@/lib/theme';
import { useDisplayedStair, useEditorActions, useLengthFormat } from '@/store/storeHooks';

const COLUMN_GAP = 16;

const OPTIONAL_KEYS: RowKey[] = ['topSeatLength', 'subfloorTopDrop'];

/** Without a result the labels stay, over dashes, to show what a total rise will give. */
export function CutSheet({ width }: { width: number }) {
  const styles = useStyles();
  const innerWidth = width - 2 * SPACING.margin;
  const columnWidth = useIsTextLarge() ? innerWidth : Math.floor((innerWidth - COLUMN_GAP) / 2);
  return (
    <View role="group" accessibilityLabel="Cut sheet" style={styles.panel}>
      <ResultSection style={styles.grid}>
        <MainFigures columnWidth={columnWidth} />
      </ResultSection>
      <View style={styles.divider} />
      <ResultSection style={styles.grid}>
        <OtherFigures columnWidth={columnWidth} />
      </ResultSection>
    </View>
  );
}

function MainFigures({ columnWidth }: { columnWidth: number }) {
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  const textWidth = columnWidth / useFontScale();
  const rows = [getCutRow(stair, 'riser', format), getCutRow(stair, 'going', format)];
  const size = Math.min(
    ...rows.map(({ value }) => fitFigureSize(value, textWidth, FIGURE_SIZES.hero)),
  );
  return rows.map((row) => (
    <FigureCell key={row.helpKey} {...row} size={size} width={columnWidth} isOnPanel />
  ));
}

function OtherFigures({ columnWidth }: { columnWidth: number }) {
  const styles = useStyles();
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  const { activateField } = useEditorActions();
  const textWidth = columnWidth / useFontScale();
  const getRow = (key: RowKey) => getCutRow(stair, key, format);
  const renderCell = (row: CutRow) => (
    <FigureCell
      key={row.helpKey}
      {...row}
      size={fitFigureSize(row.value, textWidth, FIGURE_SIZES.medium)}
      width={columnWidth}
      isOnPanel
    />
  );
  const firstRiserCut = getRow('firstRiserCut');

  return (
    <>
      {[getRow('riserCount'), getRow('stringerLength'), getRow('totalRun')].map(renderCell)}
      <View style={[{ width: columnWidth }, firstRiserCut.detail !== null && styles.linkedCell]}>
        {renderCell({ ...firstRiserCut, detail: null })}
        {firstRiserCut.detail !== null && (
          <TextLink
            label={firstRiserCut.detail}
            color="onPanelAccent"
            accessibilityHint="Edits the tread thickness"
            onPress={() => activateField('treadThicknessMm')}
            style={styles.link}
          />
        )}
      </View>
      {[
        getRow('topDrop'),
        getRow('backing'),
        ...(stair ? listCutRows(stair, OPTIONAL_KEYS, format) : []),
      ].map(renderCell)}
    </>
  );
}

const ROW_GAP = 12;

const useStyles = createStyleHook((palette) => ({
  panel: {
    gap: 10,
    padding: SPACING.margin,
    borderRadius: RADII.card,
    backgroundColor: palette.panel,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP, rowGap: ROW_GAP },
  divider: { height: 1, backgroundColor: palette.panelRaised },
  // The lower part of the link's target takes the place of the gap to the next row.
  linkedCell: { marginBottom: -ROW_GAP },
  link: { justifyContent: 'flex-start' },
}));
