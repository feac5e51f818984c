import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/lib/theme';
import { useRequiredContext } from '@/lib/useRequiredContext';
import { screenStyles } from '../ui/Screen';
import { createFormViewport, type FormViewport } from './formViewport';

const FormViewportContext = createContext<FormViewport | null>(null);

export function useFormViewport(): FormViewport {
  return useRequiredContext(FormViewportContext, 'FormViewportContext');
}

/** Returns a ref for a view that stays visible while `isActive`. */
export function useTrackedView(isActive: boolean) {
  const viewport = useFormViewport();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isActive && viewRef.current) return viewport.trackView(viewRef.current);
  }, [isActive, viewport]);
  return viewRef;
}

/** Keeps the active field visible when a keyboard opens or the results above it change height. */
export function FormScrollView({ children }: { children: ReactNode }) {
  const [viewport] = useState(createFormViewport);
  const { setScrollView, setContent, handleScroll, handleLayout } = viewport;
  return (
    <FormViewportContext value={viewport}>
      <ScrollView
        ref={setScrollView}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
        onLayout={(event) => handleLayout(event.nativeEvent.layout.height)}
        onContentSizeChange={() => handleLayout()}
        style={screenStyles.fill}
      >
        <View
          ref={setContent}
          collapsable={false}
          style={[screenStyles.column, screenStyles.cards, styles.content]}
        >
          {children}
        </View>
      </ScrollView>
    </FormViewportContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.betweenCards, paddingBottom: SPACING.section },
});
