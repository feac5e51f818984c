import { StyleSheet, View } from 'react-native';
import { HelpTarget } from '@/components/shared/HelpTarget';
import { SheetScreen } from '@/components/shared/SheetScreen';
import { StairNotices } from '@/components/shared/StairNotices';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { NoticeList } from '@/components/ui/Notice';
import { Prose } from '@/components/ui/Prose';
import { ScrollColumn } from '@/components/ui/Screen';
import { listLumberAdvisories } from '@/domain/report/advisories';
import { getCutRows, type CutRow } from '@/domain/report/cutRows';
import { listLumberRows, type LumberRow } from '@/domain/report/lumberList';
import { hasStringer } from '@/domain/stair/stairQueries';
import { FIGURE_SIZES } from '@/lib/theme';
import { useCurrentStair, useLengthFormat } from '@/store/storeHooks';
import { StockPanel } from './StockPanel';

export function LumberScreen() {
  const stair = useCurrentStair();
  const format = useLengthFormat();
  return (
    <SheetScreen title="Lumber">
      <ScrollColumn>
        <StairNotices stair={stair} format={format} />
        {hasStringer(stair) && <StockPanel stair={stair} format={format} />}
        <RowGroup>
          {listLumberRows(stair, format).map((row) => (
            <PieceRow key={row.helpKey} {...row} />
          ))}
        </RowGroup>
        {hasStringer(stair) && (
          <RowGroup>
            <TotalRow {...getCutRows(stair, format).totalRun} />
          </RowGroup>
        )}
        <NoticeList advisories={listLumberAdvisories(stair, format)} />
      </ScrollColumn>
    </SheetScreen>
  );
}

function PieceRow({ helpKey, count, label, detail }: LumberRow) {
  return (
    <HelpTarget helpKey={helpKey} label={`${count} ${label}, ${detail}`} style={styles.row}>
      <Figure size={FIGURE_SIZES.large} style={styles.count}>
        {String(count)}
      </Figure>
      <View style={styles.description}>
        <AppText variant="rowTitle">{label}</AppText>
        <Prose variant="detail" color="mutedText">
          {detail}
        </Prose>
      </View>
    </HelpTarget>
  );
}

function TotalRow({ helpKey, label, value, detail }: CutRow) {
  return (
    <HelpTarget
      helpKey={helpKey}
      label={`${label}, ${value}`}
      style={[styles.row, styles.totalRow]}
    >
      <AppText variant="rowTitle" style={styles.totalLabel}>
        {label}
      </AppText>
      <Figure size={FIGURE_SIZES.medium}>{value}</Figure>
      {detail !== null && (
        <Prose variant="detail" color="mutedText">
          {detail}
        </Prose>
      )}
    </HelpTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
  count: { minWidth: 42 },
  description: { flex: 1, gap: 1 },
  totalRow: { flexWrap: 'wrap' },
  totalLabel: { flexGrow: 1 },
});
