import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormViewport } from '@/components/form/FormScrollView';
import { usePageStore, type ScrollTargetId } from './pageStore';

/** Scrolls its content to the top of the page when `useShowPage` asks for `id`. */
export function ScrollTarget({ id, children }: { id: ScrollTargetId; children: ReactNode }) {
  const pageStore = usePageStore();
  const viewport = useFormViewport();
  const viewRef = useRef<View>(null);
  const isRequested = useStore(pageStore, (state) => state.scrollTargetId === id);

  useEffect(() => {
    if (!isRequested || !viewRef.current) return;
    viewport.alignView(viewRef.current);
    pageStore.setState({ scrollTargetId: null });
  }, [isRequested, pageStore, viewport]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
