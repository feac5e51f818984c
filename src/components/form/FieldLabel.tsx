import { StyleSheet, View } from 'react-native';
import type { HelpKey } from '@/domain/help/help';
import { InfoButton } from '../shared/HelpTarget';
import { AppText } from '../ui/AppText';

export function FieldLabel({ label, helpKey }: { label: string; helpKey: HelpKey }) {
  return (
    <View style={styles.label}>
      <AppText variant="rowTitle" style={styles.text}>
        {label}
      </AppText>
      <InfoButton helpKey={helpKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
