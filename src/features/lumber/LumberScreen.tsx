import { StyleSheet, View } from 'react-native';
import { RowNote } from '@/components/form/FormRow';
import { HelpTarget } from '@/components/shared/HelpTarget';
import { ShareTextButton } from '@/components/shared/ShareTextButton';
import { SheetScreen } from '@/components/shared/SheetScreen';
import { StairNotices } from '@/components/shared/StairNotices';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { NoticeList } from '@/components/ui/Notice';
import { Prose } from '@/components/ui/Prose';
import { ScrollColumn } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { listLumberAdvisories } from '@/domain/report/advisories';
import { LANDING_KEYS, listCutRows, type CutRow } from '@/domain/report/cutRows';
import { listBuyRows, listCutPartRows, type CutPartRow } from '@/domain/report/lumberList';
import { getHeaderContactAdvisory, getOverhangAdvisory } from '@/domain/report/siteReport';
import { FIGURE_SIZES } from '@/lib/theme';
import { useCurrentStair, useLengthFormat } from '@/store/storeHooks';
import { BuyPanel } from './BuyPanel';

export function LumberScreen() {
  const stair = useCurrentStair();
  const format = useLengthFormat();
  const buyRows = listBuyRows(stair, format);
  return (
    <SheetScreen title="Lumber" action={<ShareTextButton />}>
      <ScrollColumn>
        <StairNotices stair={stair} format={format} />
        {buyRows.length > 0 && (
          <>
            <BuyPanel rows={buyRows} />
            <Section title="To cut">
              <RowGroup>
                {listCutPartRows(stair, format).map((row) => (
                  <PartRow key={row.helpKey} {...row} />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
        <Section title="Where it lands, from the header">
          <RowGroup>
            {listCutRows(stair, ['totalRun', ...LANDING_KEYS], format).map((row) => (
              <DistanceRow key={row.helpKey} {...row} />
            ))}
          </RowGroup>
        </Section>
        <NoticeList
          advisories={[
            getOverhangAdvisory(stair, format),
            getHeaderContactAdvisory(stair, format),
            ...listLumberAdvisories(stair, format),
          ]}
        />
      </ScrollColumn>
    </SheetScreen>
  );
}

function PartRow({ helpKey, count, label, detail }: CutPartRow) {
  return (
    <HelpTarget helpKey={helpKey} label={`${count} ${label}, ${detail}`} style={styles.row}>
      <Figure size={FIGURE_SIZES.medium} style={styles.count}>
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

function DistanceRow({ helpKey, label, value, detail }: CutRow) {
  return (
    <HelpTarget
      helpKey={helpKey}
      label={`${label}, ${value}`}
      style={[styles.row, styles.distanceRow]}
    >
      <View style={styles.distanceLabel}>
        <AppText variant="rowTitle">{label}</AppText>
        {detail !== null && <RowNote>{detail}</RowNote>}
      </View>
      <Figure size={18}>{value}</Figure>
    </HelpTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
  count: { minWidth: 36 },
  description: { flex: 1, gap: 1 },
  distanceRow: { flexWrap: 'wrap', paddingVertical: 10 },
  distanceLabel: { flexGrow: 1 },
});
