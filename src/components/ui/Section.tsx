import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/lib/theme';
import { AppText } from './AppText';

/** A titled group of cards. */
export function Section({ title, children, ...props }: ViewProps & { title: string }) {
  return (
    <View {...props} style={styles.section}>
      <AppText role="heading" variant="caption" color="mutedText" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: SPACING.section - SPACING.betweenCards },
  title: { marginHorizontal: 4 },
});
