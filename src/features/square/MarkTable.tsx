import { StyleSheet, View } from 'react-native';
import { HelpTarget } from '@/components/shared/HelpTarget';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { MARK_TABLE_HEADINGS, type MarkRow } from '@/domain/marking/tapeMarks';
import { NO_VALUE } from '@/domain/report/cutRows';
import { FIGURE_SIZES } from '@/lib/theme';

export function MarkTable({ rows }: { rows: MarkRow[] }) {
  const columnStyles = [styles.numberColumn, styles.distanceColumn, styles.heightColumn];
  return (
    <RowGroup>
      <View aria-hidden style={[styles.row, styles.headings]}>
        {MARK_TABLE_HEADINGS.map((heading, index) => (
          <AppText key={heading} variant="detail" color="mutedText" style={columnStyles[index]}>
            {heading}
          </AppText>
        ))}
      </View>
      {rows.map((row) => (
        <HelpTarget key={row.number} helpKey="tapeMark" label={describeRow(row)} style={styles.row}>
          <Figure size={FIGURE_SIZES.small} color="accent" style={styles.numberColumn}>
            {String(row.number)}
          </Figure>
          <Figure size={FIGURE_SIZES.small} style={styles.distanceColumn}>
            {row.distance}
          </Figure>
          <Figure size={FIGURE_SIZES.small} style={styles.heightColumn}>
            {row.stepHeight}
          </Figure>
        </HelpTarget>
      ))}
    </RowGroup>
  );
}

function describeRow({ number, distance, stepHeight }: MarkRow): string {
  const mark = `Mark ${number}, ${distance} along the edge`;
  return stepHeight === NO_VALUE ? mark : `${mark}, top of tread ${stepHeight}`;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
  },
  headings: { paddingVertical: 10 },
  numberColumn: { minWidth: 44 },
  distanceColumn: { flexGrow: 1 },
  heightColumn: { marginLeft: 'auto' },
});
