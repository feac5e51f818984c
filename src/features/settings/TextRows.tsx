import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';

export function TextRows({ rows }: { rows: { title: string; text: string }[] }) {
  return (
    <RowGroup>
      {rows.map(({ title, text }) => (
        <View key={title} style={styles.row}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText color="mutedText">{text}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingVertical: 14 },
});
