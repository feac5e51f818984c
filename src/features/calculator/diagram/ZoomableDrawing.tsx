import { createContext } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { DrawingView } from '@/components/shared/DrawingView';
import { useLabelTap } from '@/components/shared/useLabelTap';
import { RoundButton } from '@/components/ui/RoundButton';
import type { Drawing } from '@/domain/drawing/drawing';
import type { Viewport } from '@/domain/drawing/viewport';
import { createStyleHook } from '@/lib/theme';
import { useRequiredContext } from '@/lib/useRequiredContext';
import { GridPaper } from './GridPaper';
import { useZoomGestures } from './useZoomGestures';

interface ZoomableDrawingProps {
  drawing: Drawing;

  accessibilityLabel: string;
}

/** Carries the drawing past the zoom gesture, which a keystroke would otherwise attach again. */
const DrawingContext = createContext<Drawing | null>(null);

export function ZoomableDrawing({ drawing, accessibilityLabel }: ZoomableDrawingProps) {
  const styles = useStyles();
  const frame = { width: drawing.width, height: drawing.height };
  const { viewport, zoomGesture, liveStyle, resetZoom } = useZoomGestures(frame);
  const { frameRef, tapGesture } = useLabelTap(drawing, viewport);
  const isZoomed = viewport.zoom > 1;

  // This undoes the live transform as of the last commit. It is rendered together with the
  // `viewBox`, so the two never disagree, and at rest the sharp layer is not scaled at all.
  const inverseStyle = {
    transform: [
      { scale: 1 / viewport.zoom },
      { translateX: -viewport.x },
      { translateY: -viewport.y },
    ],
  };

  return (
    <>
      <GestureDetector gesture={tapGesture}>
        <View
          ref={frameRef}
          collapsable={false}
          accessible
          role="img"
          accessibilityLabel={accessibilityLabel}
        >
          <DrawingContext value={drawing}>
            <GestureDetector gesture={zoomGesture}>
              <View collapsable={false} style={frame}>
                <Animated.View style={[styles.layer, liveStyle]}>
                  {isZoomed && <BackgroundLayer />}
                  <View style={[styles.layer, styles.viewportLayer, inverseStyle]}>
                    <GridPaper {...frame} />
                    <View>
                      <ViewportLayer viewport={viewport} />
                    </View>
                  </View>
                </Animated.View>
              </View>
            </GestureDetector>
          </DrawingContext>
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

function ViewportLayer({ viewport }: { viewport: Viewport }) {
  return (
    <DrawingView
      drawing={useRequiredContext(DrawingContext, 'DrawingContext')}
      viewport={viewport}
    />
  );
}

/** The whole drawing, scaled as a view. It fills what a gesture uncovers around the sharp layer. */
function BackgroundLayer() {
  return (
    <DrawingView
      drawing={{ ...useRequiredContext(DrawingContext, 'DrawingContext'), labels: [] }}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  layer: { position: 'absolute', width: '100%', height: '100%', transformOrigin: 'top left' },
  viewportLayer: { backgroundColor: palette.surface },
  reset: { position: 'absolute', right: 8, bottom: 8 },
}));
