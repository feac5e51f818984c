import {
  createContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/lib/theme';
import { useRequiredContext } from '@/lib/useRequiredContext';
import { screenStyles } from '../ui/Screen';

/** Scrolls the least distance that shows `view`. If it is too tall, its top is shown. */
export type RevealView = (view: View) => void;

/** Keeps `view` visible until the returned function is called. */
type TrackView = (view: View) => () => void;

const REVEAL_MARGIN = 6;

const TrackingContext = createContext<TrackView | null>(null);

/** Returns a ref for a view that stays visible while `isActive`. */
export function useTrackedView(isActive: boolean) {
  const trackView = useRequiredContext(TrackingContext, 'TrackingContext');
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isActive && viewRef.current) return trackView(viewRef.current);
  }, [isActive, trackView]);
  return viewRef;
}

/** Keeps the active field visible when a keyboard opens or the results above it change height. */
export function FormScrollView({ children, ref }: { children: ReactNode; ref: Ref<RevealView> }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const visibleHeight = useRef(0);
  const tracked = useRef<{ view: View; top: number | null } | null>(null);

  const scrollIntoView: RevealView = (view) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, top, _width, height) => {
      let offset = scrollOffset.current;
      if (tracked.current?.view === view) {
        // Scrolling by as much as the view has moved keeps it still on the screen.
        offset += top - (tracked.current.top ?? top);
        tracked.current.top = top;
      }
      const lowestOffset = top + height + REVEAL_MARGIN - visibleHeight.current;
      const y = Math.min(Math.max(offset, lowestOffset, 0), top - REVEAL_MARGIN);
      if (y === scrollOffset.current) return;
      scrollOffset.current = y;
      scrollRef.current?.scrollTo({ y, animated: false });
    });
  };
  useImperativeHandle(ref, () => scrollIntoView);

  const trackView: TrackView = (view) => {
    tracked.current = { view, top: null };
    scrollIntoView(view);
    return () => {
      if (tracked.current?.view === view) tracked.current = null;
    };
  };

  function revealTrackedView() {
    if (tracked.current) scrollIntoView(tracked.current.view);
  }

  return (
    <TrackingContext value={trackView}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={(event) => {
          visibleHeight.current = event.nativeEvent.layout.height;
          revealTrackedView();
        }}
        onContentSizeChange={revealTrackedView}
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
    </TrackingContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: REVEAL_MARGIN, paddingBottom: SPACING.section },
});
