import { createContext, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { Point } from '@/domain/geometry';
import { useRequiredContext } from '@/lib/useRequiredContext';

const DOUBLE_TAP_MS = 350;
const SHIELD_SIZE = 56;

/** Holds the position of the last guarded tap, in page coordinates, until a double tap is over. */
export function createTapGuard() {
  const store = createStore<{ tap: Point | null }>(() => ({ tap: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** A press from a screen reader or a keyboard has no position, and is not guarded. */
  function guardTap(event: GestureResponderEvent | undefined) {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (!pageX || !pageY) return;
    store.setState({ tap: { x: pageX, y: pageY } });
    clearTimeout(timer);
    timer = setTimeout(() => store.setState({ tap: null }), DOUBLE_TAP_MS);
  }

  return { store, guardTap };
}

export const TapGuardContext = createContext<ReturnType<typeof createTapGuard> | null>(null);

export function useTapGuard() {
  return useRequiredContext(TapGuardContext, 'TapGuardContext');
}

/**
 * Covers the spot of a guarded tap, so that the second tap of a double tap cannot reach what the
 * first one uncovered. It is a view because native inputs and pickers take touches directly.
 */
export function TapShield() {
  const { store } = useTapGuard();
  const layerRef = useRef<View>(null);
  const tap = useStore(store, (state) => state.tap);
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  const measureOrigin = () =>
    layerRef.current?.measure((_x, _y, _width, _height, x, y) => setOrigin({ x, y }));

  return (
    <View
      ref={layerRef}
      aria-hidden
      collapsable={false}
      onLayout={measureOrigin}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {tap && (
        <View
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={[styles.shield, { left: tap.x - origin.x, top: tap.y - origin.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: {
    position: 'absolute',
    width: SHIELD_SIZE,
    height: SHIELD_SIZE,
    margin: -SHIELD_SIZE / 2,
  },
});
