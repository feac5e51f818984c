import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING, usePalette } from '@/lib/theme';

interface ScreenProps {
  children: ReactNode;
  hasTopInset?: boolean;
}

/** The canvas of a screen: clear of the status bar, and above the system keyboard. */
export function Screen({ children, hasTopInset = true }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const canvasStyle = {
    backgroundColor: usePalette().canvas,
    paddingTop: hasTopInset ? insets.top : 0,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[screenStyles.fill, canvasStyle]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A scrolling column of cards that ends clear of the home bar. */
export function ScrollColumn({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.section;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={screenStyles.fill}>
      <View style={[screenStyles.column, screenStyles.cards, { paddingBottom }]}>{children}</View>
    </ScrollView>
  );
}

export const screenStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.margin,
  },
  cards: { gap: SPACING.betweenCards },
});
