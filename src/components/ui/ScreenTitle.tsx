import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { screenStyles } from './Screen';

/** The large title of a tab. */
export function ScreenTitle({ children }: { children: string }) {
  return (
    <View style={screenStyles.column}>
      <AppText role="heading" variant="screenTitle" style={styles.title}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 28, marginBottom: 4, marginLeft: 4 },
});
