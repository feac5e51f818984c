import {
  createContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { screenStyles } from '../../components/ui/Screen';
import { SPACING } from '../../lib/theme';
import { useRequiredContext } from '../../lib/useRequiredContext';

/** Scrolls the least distance that shows `view`. If it is too tall, its top is shown. */
export type RevealView = (view: View | null) => void;

const REVEAL_MARGIN = 6;

const RevealContext = createContext<RevealView | null>(null);

/** Returns a ref for a view that stays in sight while `isActive`, also as `error` resizes it. */
export function useRevealedView(isActive: boolean, error: string | null) {
  const revealView = useRequiredContext(RevealContext, 'RevealContext');
  const viewRef = useRef<View>(null);
  // `revealView` changes with the visible height, so this also runs when a keyboard opens.
  useEffect(() => {
    if (isActive) revealView(viewRef.current);
  }, [isActive, error, revealView]);
  return viewRef;
}

export function FormScrollView({ children, ref }: { children: ReactNode; ref: Ref<RevealView> }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [visibleHeight, setVisibleHeight] = useState(0);

  const revealView: RevealView = (view) => {
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const lowestOffset = top + height + REVEAL_MARGIN - visibleHeight;
      const y = Math.min(Math.max(scrollOffset.current, lowestOffset), top - REVEAL_MARGIN);
      if (y !== scrollOffset.current) scrollRef.current?.scrollTo({ y, animated: false });
    });
  };
  useImperativeHandle(ref, () => revealView);

  return (
    <RevealContext value={revealView}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
        style={screenStyles.fill}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[screenStyles.column, screenStyles.cards, styles.content]}
        >
          {children}
        </View>
      </ScrollView>
    </RevealContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: REVEAL_MARGIN, paddingBottom: SPACING.section },
});
