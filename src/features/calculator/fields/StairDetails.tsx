import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '@/components/form/FieldLabel';
import { LengthFieldRow } from '@/components/form/LengthFieldRow';
import { RowGroup } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Prose } from '@/components/ui/Prose';
import { Section } from '@/components/ui/Section';
import { formatLength } from '@/domain/length/formatLength';
import { LENGTH_FIELD_IDS, LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { BOARD_THICKNESS_MM, BOARD_WIDTH_MM } from '@/domain/stair/stock';
import { FIGURE_SIZES } from '@/lib/theme';
import { useLengthFormat } from '@/store/storeHooks';
import { NameFieldRow } from './NameFieldRow';

const DETAIL_FIELD_IDS = LENGTH_FIELD_IDS.filter(
  (fieldId) => LENGTH_FIELDS[fieldId].group === 'details',
);

export function StairDetails() {
  const format = useLengthFormat();
  const boardSection = `${formatLength(BOARD_THICKNESS_MM, format)} × ${formatLength(BOARD_WIDTH_MM, format)}`;
  return (
    <Section title="Stair details">
      <RowGroup>
        <NameFieldRow />
        {DETAIL_FIELD_IDS.map((fieldId) => (
          <LengthFieldRow key={fieldId} fieldId={fieldId} />
        ))}
        <View style={styles.boardRow}>
          <View style={styles.description}>
            <FieldLabel label="Stringer board" helpKey="board" />
            <Prose variant="detail" color="mutedText">{`Fixed, ${boardSection}`}</Prose>
          </View>
          <Figure size={FIGURE_SIZES.small}>2×12</Figure>
        </View>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  boardRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12, paddingRight: 12 },
  description: { flex: 1 },
});
