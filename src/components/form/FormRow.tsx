import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HelpKey } from '@/domain/help/help';
import { useIsTextLarge } from '@/lib/layoutHooks';
import { INFO_TARGET_OVERHANG, InfoButton } from '../shared/HelpTarget';
import { AppText } from '../ui/AppText';
import { Prose } from '../ui/Prose';

interface FormRowProps {
  label: string;
  helpKey: HelpKey;
  /** The lines under the label. */
  notes?: ReactNode;
  /** True for a control that needs the whole width, under the label. */
  isStacked?: boolean;
  children: ReactNode;
}

/** A label with its info button, and its control. */
export function FormRow({ label, helpKey, notes, isStacked, children }: FormRowProps) {
  const isColumn = useIsTextLarge() || isStacked;
  return (
    <View style={isColumn ? styles.column : styles.row}>
      <View style={isColumn ? styles.stackedDescription : styles.description}>
        <View style={styles.label}>
          <AppText variant="rowTitle" style={styles.labelText}>
            {label}
          </AppText>
          <InfoButton helpKey={helpKey} />
        </View>
        {notes}
      </View>
      {children}
    </View>
  );
}

/** A line under the label of a `FormRow`. */
export function RowNote({ children }: { children: string }) {
  return (
    <Prose variant="detail" color="mutedText">
      {children}
    </Prose>
  );
}

// The padding of each description holds the part of the info button's target that exceeds its icon.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  column: { paddingBottom: 12 },
  description: { flex: 1, paddingRight: INFO_TARGET_OVERHANG, paddingVertical: 3 },
  stackedDescription: { paddingVertical: INFO_TARGET_OVERHANG - 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  labelText: { flexShrink: 1 },
});
