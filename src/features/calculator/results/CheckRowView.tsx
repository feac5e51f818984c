import { StyleSheet, View } from 'react-native';
import { HelpTarget } from '@/components/shared/HelpTarget';
import { AppText } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Prose } from '@/components/ui/Prose';
import { STATUS_APPEARANCES } from '@/components/ui/statusAppearance';
import { NO_VALUE } from '@/domain/report/cutRows';
import { STATUS_LABELS, type CheckRow } from '@/domain/report/describeCheck';
import { useIsTextLarge } from '@/lib/layoutHooks';
import { FIGURE_SIZES } from '@/lib/theme';

export function CheckRowView({
  rule,
  label,
  value,
  limit: range,
  clause,
  isLocal,
  status,
  note,
}: CheckRow) {
  const limit = isLocal ? `${range} · ${clause}` : range;
  const { icon, color } = STATUS_APPEARANCES[status === 'fail' ? 'failure' : status];
  const isTextLarge = useIsTextLarge();
  const description = [`${label} check`, value, limit, STATUS_LABELS[status], note]
    .filter(Boolean)
    .join(', ');
  return (
    <HelpTarget helpKey={rule} label={description} style={styles.row}>
      <View style={styles.summary}>
        <View style={isTextLarge ? styles.stackedRule : styles.rule}>
          <AppText variant="rowTitle">{label}</AppText>
          <Prose variant="detail" color="mutedText">
            {limit}
          </Prose>
        </View>
        <Figure size={FIGURE_SIZES.small}>{value ?? NO_VALUE}</Figure>
        <View style={styles.status}>
          <Icon name={icon} size={17} color={color} />
          <AppText variant="detailBold" color={color}>
            {STATUS_LABELS[status]}
          </AppText>
        </View>
      </View>
      {note !== null && (
        <Prose variant="detail" color="mutedText">
          {note}
        </Prose>
      )}
    </HelpTarget>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingVertical: 12 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  rule: { flex: 1 },
  stackedRule: { width: '100%' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4, minWidth: 52 },
});
