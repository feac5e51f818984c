import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { DrawingView } from '../../../components/shared/DrawingView';
import { useLabelTap } from '../../../components/shared/useLabelTap';
import { RoundButton } from '../../../components/ui/RoundButton';
import type { Drawing } from '../../../domain/drawing/drawing';
import type { Size } from '../../../domain/geometry';
import { createStyleHook } from '../../../lib/theme';
import { GridPaper } from './GridPaper';
import { useZoomGestures } from './useZoomGestures';

interface ZoomableDrawingProps {
  drawing: Drawing;
  frame: Size;
  accessibilityLabel: string;
}

export function ZoomableDrawing({ drawing, frame, accessibilityLabel }: ZoomableDrawingProps) {
  const styles = useStyles();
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
      <GestureDetector gesture={Gesture.Race(zoomGesture, tapGesture)}>
        <View
          ref={frameRef}
          collapsable={false}
          accessible
          role="img"
          accessibilityLabel={accessibilityLabel}
          style={frame}
        >
          <Animated.View style={[styles.layer, liveStyle]}>
            {/* Fills what a gesture uncovers outside the sharp layer. */}
            {isZoomed && <DrawingView drawing={{ ...drawing, labels: [] }} />}
            <View style={[styles.layer, styles.sharpLayer, inverseStyle]}>
              <GridPaper {...frame} />
              <View>
                <DrawingView drawing={drawing} viewport={viewport} />
              </View>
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
  sharpLayer: { backgroundColor: palette.surface },
  reset: { position: 'absolute', right: 8, bottom: 8 },
}));
