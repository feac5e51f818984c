import { createContext, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Size } from '@/domain/geometry';
import { MAX_CONTENT_WIDTH, SPACING, STACKING_FONT_SCALE } from './theme';
import { useRequiredContext } from './useRequiredContext';

/** The size of the app's root view. */
export const AppSizeContext = createContext<Size | null>(null);

export function useAppSize(): Size {
  return useRequiredContext(AppSizeContext, 'AppSizeContext');
}

/** Returns the size of the view that gets `onLayout`, and `estimate` until its first layout. */
export function useMeasuredSize(estimate: Size) {
  const [size, setSize] = useState({ width: estimate.width, height: estimate.height });
  function onLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is covered by another reports a size of zero.
    if (width === 0 || height === 0) return;
    setSize((previous) =>
      previous.width === width && previous.height === height ? previous : { width, height },
    );
  }
  return { size, onLayout };
}

/** The width of a single-column screen's content, inside its margins. */
export function useContentWidth(): number {
  return Math.min(useAppSize().width, MAX_CONTENT_WIDTH) - 2 * SPACING.margin;
}

export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export function useIsTextLarge(): boolean {
  return useFontScale() > STACKING_FONT_SCALE;
}
