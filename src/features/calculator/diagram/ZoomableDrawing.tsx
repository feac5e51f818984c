import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useLabelTap } from '@/components/shared/useLabelTap';
import { RoundButton } from '@/components/ui/RoundButton';
import type { Drawing } from '@/domain/drawing/drawing';
import type { Viewport } from '@/domain/drawing/viewport';
import type { Size } from '@/domain/geometry';
import { createStyleHook } from '@/lib/theme';
import { GridPaper } from './GridPaper';
import { useZoomGestures } from './useZoomGestures';

export interface DrawingLayerProps {
  /** Null for the whole drawing without labels, which fills what a gesture uncovers. */
  viewport: Viewport | null;
  /** Receives the drawing, for taps to be tested against. */
  drawingRef?: Ref<Drawing>;
}

interface ZoomableDrawingProps {
  frame: Size;
  renderDrawing: (props: DrawingLayerProps) => ReactNode;
}

export function ZoomableDrawing({ frame, renderDrawing }: ZoomableDrawingProps) {
  const styles = useStyles();
  const { viewport, zoomGesture, liveStyle, resetZoom } = useZoomGestures(frame);
  const { frameRef, drawingRef, tapGesture } = useLabelTap(viewport);
  const isZoomed = viewport.zoom > 1;

  // This undoes the live transform as of the last commit. It is rendered together with the
  // `viewBox`, so the two never disagree, and at rest the viewport layer is not scaled at all.
  const inverseStyle = {
    transform: [
      { scale: 1 / viewport.zoom },
      { translateX: -viewport.x },
      { translateY: -viewport.y },
    ],
  };

  return (
    <>
      <GestureDetector gesture={Gesture.Race(zoomGesture, tapGesture)}>
        <View ref={frameRef} collapsable={false} style={frame}>
          <Animated.View style={[styles.layer, liveStyle]}>
            {isZoomed && renderDrawing({ viewport: null })}
            <View style={[styles.layer, styles.viewportLayer, inverseStyle]}>
              <GridPaper {...frame} />
              {renderDrawing({ viewport, drawingRef })}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {isZoomed && (
        <RoundButton
          icon="contract-outline"
          accessibilityLabel="Reset zoom"
          onPress={resetZoom}
          style={styles.reset}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  layer: { position: 'absolute', width: '100%', height: '100%', transformOrigin: 'top left' },
  viewportLayer: { backgroundColor: palette.surface },
  reset: { position: 'absolute', right: 8, bottom: 8 },
}));
