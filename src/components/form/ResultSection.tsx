import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStore, useStore } from 'zustand';
import { getResultStatus } from '@/domain/input/sessionQueries';
import { EditorContext, useEditorStore } from '@/store/storeHooks';
import { useFormViewport } from './FormScrollView';

/**
 * Results inside a form. They dim while a field is invalid. While the editor `isDeferring`, a
 * section that is off screen waits, hidden, until the form is scrolled or its layout shows it.
 */
export function ResultSection({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const editor = useEditorStore();
  const viewport = useFormViewport();
  const viewRef = useRef<View>(null);
  const [sectionEditor] = useState(() => createStore(() => editor.getState()));
  const [isWaiting, setIsWaiting] = useState(false);
  const isStale = useStore(sectionEditor, ({ session }) => getResultStatus(session) === 'stale');

  useLayoutEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    function updateSection() {
      sectionEditor.setState(editor.getState(), true);
      setIsWaiting(false);
    }
    const unwatch = viewport.watchView(view, updateSection);
    const unsubscribe = editor.subscribe(({ isDeferring }) =>
      isDeferring && !viewport.isViewVisible(view) ? setIsWaiting(true) : updateSection(),
    );
    return () => {
      unwatch();
      unsubscribe();
    };
  }, [editor, sectionEditor, viewport]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      aria-hidden={isWaiting}
      style={[style, isStale && resultStyles.stale, isWaiting && styles.waiting]}
    >
      <EditorContext value={sectionEditor}>{children}</EditorContext>
    </View>
  );
}

export const resultStyles = StyleSheet.create({
  /** For a result that does not match the text in the fields. */
  stale: { opacity: 0.4 },
});

const styles = StyleSheet.create({
  waiting: { opacity: 0 },
});
