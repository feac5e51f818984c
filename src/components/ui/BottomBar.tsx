import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '@/lib/theme';
import { screenStyles } from './Screen';

/** A row of actions docked above the home bar. It wraps when the text is large. */
export function BottomBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 10);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={[screenStyles.column, styles.actions]}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
}));
