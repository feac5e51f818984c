import { ScrollView, View } from 'react-native';

const REVEAL_MARGIN = 4;

interface Extent {
  top: number;
  height: number;
}

export type FormViewport = ReturnType<typeof createFormViewport>;

/** Knows which part of a scrolling form is on screen, and scrolls views into that part. */
export function createFormViewport() {
  let scrollView: ScrollView | null = null;
  let content: View | null = null;
  let offset = 0;
  let visibleHeight = 0;
  let tracked: { view: View; top: number | null } | null = null;
  let viewToAlign: View | null = null;
  const watchedViews = new Map<View, { extent: Extent | null; onVisible: () => void }>();

  function measureExtent(view: View, onMeasured: (extent: Extent) => void) {
    if (content)
      view.measureLayout(content, (_x, top, _width, height) => onMeasured({ top, height }));
  }

  function scrollTo(y: number) {
    if (y === offset) return;
    scrollView?.scrollTo({ y, animated: false });
    offset = y;
    watchedViews.forEach(({ onVisible }, view) => isViewVisible(view) && onVisible());
  }

  /** Scrolls the least distance that shows the tracked view. If it is too tall, its top is shown. */
  function revealTrackedView() {
    const target = tracked;
    if (!target || visibleHeight === 0) return;
    measureExtent(target.view, ({ top, height }) => {
      // Scrolling by as much as the view has moved keeps it still on the screen.
      const steadyOffset = offset + top - (target.top ?? top);
      target.top = top;
      const lowestOffset = top + height + REVEAL_MARGIN - visibleHeight;
      scrollTo(Math.max(0, Math.min(Math.max(steadyOffset, lowestOffset), top - REVEAL_MARGIN)));
    });
  }

  /** Keeps `view` visible until the returned function is called. */
  function trackView(view: View): () => void {
    tracked = { view, top: null };
    revealTrackedView();
    return () => {
      if (tracked?.view === view) tracked = null;
    };
  }

  /** Scrolls `view` to the top, as soon as the form has its layout. */
  function alignView(view: View) {
    viewToAlign = visibleHeight === 0 ? view : null;
    if (visibleHeight > 0)
      measureExtent(view, ({ top }) => scrollTo(Math.max(0, top - REVEAL_MARGIN)));
  }

  /** Calls `onVisible` whenever `view` is on screen after a layout change, or may be scrolled to. */
  function watchView(view: View, onVisible: () => void): () => void {
    watchedViews.set(view, { extent: null, onVisible });
    return () => watchedViews.delete(view);
  }

  /** A view that has not been measured counts as visible. */
  function isViewVisible(view: View): boolean {
    const extent = watchedViews.get(view)?.extent;
    return (
      !extent ||
      visibleHeight === 0 ||
      (extent.top < offset + visibleHeight && extent.top + extent.height >= offset)
    );
  }

  /** A fling outruns a render, so a scroll by the user notifies every view before it is shown. */
  function handleScroll(newOffset: number) {
    if (newOffset === offset) return;
    offset = newOffset;
    watchedViews.forEach(({ onVisible }) => onVisible());
  }

  function handleLayout(newVisibleHeight = visibleHeight) {
    visibleHeight = newVisibleHeight;
    revealTrackedView();
    if (viewToAlign) alignView(viewToAlign);
    watchedViews.forEach((watched, view) =>
      measureExtent(view, (extent) => {
        watched.extent = extent;
        if (isViewVisible(view)) watched.onVisible();
      }),
    );
  }

  return {
    setScrollView: (view: ScrollView | null) => void (scrollView = view),
    setContent: (view: View | null) => void (content = view),
    trackView,
    alignView,
    watchView,
    isViewVisible,
    handleScroll,
    handleLayout,
  };
}
