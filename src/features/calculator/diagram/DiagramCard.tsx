import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { staleStyles } from '@/components/form/staleStyles';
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
import { useDisplayedStair, useIsResultCurrent, useLengthFormat } from '@/store/storeHooks';
import { measureStatusChip, StatusChip } from './StatusChip';
import { ZoomableDrawing } from './ZoomableDrawing';

interface DiagramCardProps extends Size {
  onShowChecks: () => void;
}

const BORDER_WIDTH = 1;
const PLACEHOLDER_MARGIN = 40;

export function DiagramCard({ width, height, onShowChecks }: DiagramCardProps) {
  const stair = useDisplayedStair();
  // The chip changes together with the checks that it sums up.
  const deferredStair = useDeferredValue(stair);
  const format = useLengthFormat();
  const isStale = !useIsResultCurrent() && stair !== null;
  const fontScale = useFontScale();
  const frame = { width: width - 2 * BORDER_WIDTH, height: height - 2 * BORDER_WIDTH };
  const isTextVisible = frame.height >= MIN_DIMENSIONED_HEIGHT;
  const drawing = stair
    ? createElevationDrawing(stair, format, frame, measureStatusChip(stair, fontScale))
    : createPlaceholderDrawing(frame, isTextVisible ? PLACEHOLDER_MARGIN : 6);

  return (
    <Card style={[styles.card, { width, height }]}>
      <View style={isStale && staleStyles.dimmed}>
        {/* A zoom is valid for one frame size only, so the key resets it on a resize. */}
        <ZoomableDrawing
          key={`${width}×${height}`}
          drawing={drawing}
          accessibilityLabel={stair ? describeElevation(stair, format) : 'No stair drawn yet'}
        />
      </View>
      {isTextVisible && stair && deferredStair && (
        <StatusChip stair={deferredStair} onShowChecks={onShowChecks} />
      )}
      {isTextVisible && !stair && (
        <AppText variant="detail" color="mutedText" style={styles.caption}>
          Enter the total rise to draw your stair
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', marginBottom: 4, overflow: 'hidden' },
  caption: { position: 'absolute', bottom: 12, width: '100%', textAlign: 'center' },
});
