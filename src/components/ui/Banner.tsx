import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from './Notice';
import { screenStyles } from './Screen';

/** A notice that spans a screen, above its scrolling content. */
export function Banner(props: ComponentProps<typeof Notice>) {
  return (
    <View style={[screenStyles.column, styles.banner]}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: 4, paddingBottom: 8 },
});
