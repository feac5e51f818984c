import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { resultStyles } from '@/components/form/ResultSection';
import { DrawingView } from '@/components/shared/DrawingView';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import {
  createElevationDrawing,
  MIN_DIMENSIONED_HEIGHT,
} from '@/domain/drawing/createElevationDrawing';
import { createPlaceholderDrawing } from '@/domain/drawing/createPlaceholderDrawing';
import { describeElevation } from '@/domain/drawing/describeElevation';
import type { Size } from '@/domain/geometry';
import { useFontScale } from '@/lib/layoutHooks';
import { useDisplayedStair, useIsResultStale, useLengthFormat } from '@/store/storeHooks';
import { useActivePage } from '../pageStore';
import { measureStatusChip, StatusChip } from './StatusChip';
import { ZoomableDrawing, type DrawingLayerProps } from './ZoomableDrawing';

const BORDER_WIDTH = 1;
const PLACEHOLDER_MARGIN = 40;

/** Reads no result itself, so that a keystroke renders the drawing and not the gestures. */
export function DiagramCard({ width, height }: Size) {
  const frame = { width: width - 2 * BORDER_WIDTH, height: height - 2 * BORDER_WIDTH };
  const isCompact = frame.height < MIN_DIMENSIONED_HEIGHT;
  return (
    <Card style={[styles.card, { width, height }]}>
      {/* A zoom is valid for one frame size and one page only, so the key resets it. */}
      <ZoomableDrawing
        key={`${useActivePage()} ${width}×${height}`}
        frame={frame}
        renderDrawing={(props) => <LiveElevation {...props} frame={frame} isCompact={isCompact} />}
      />
      <StatusChip isCompact={isCompact} />
    </Card>
  );
}

interface LiveElevationProps extends DrawingLayerProps {
  frame: Size;
  isCompact: boolean;
}

function LiveElevation({ frame, isCompact, viewport, drawingRef }: LiveElevationProps) {
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  const isStale = useIsResultStale();
  const page = useActivePage();
  const fontScale = useFontScale();
  const drawing = stair
    ? createElevationDrawing(stair, format, frame, page, measureStatusChip(stair, fontScale))
    : createPlaceholderDrawing(frame, isCompact ? 6 : PLACEHOLDER_MARGIN);
  useImperativeHandle(drawingRef, () => drawing, [drawing]);

  if (!viewport) return <DrawingView drawing={{ ...drawing, labels: [] }} />;
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={stair ? describeElevation(stair, format) : 'No stair drawn yet'}
      style={isStale && resultStyles.stale}
    >
      <DrawingView drawing={drawing} viewport={viewport} />
      {!stair && !isCompact && (
        <AppText variant="detail" color="mutedText" style={styles.caption}>
          Enter the total rise to draw your stair
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', overflow: 'hidden' },
  caption: { position: 'absolute', bottom: 12, width: '100%', textAlign: 'center' },
});
