import { StyleSheet, View } from 'react-native';
import { DrawingView } from '../../../components/shared/DrawingView';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import {
  createElevationDrawing,
  MIN_DIMENSIONED_HEIGHT,
} from '../../../domain/drawing/createElevationDrawing';
import { createPlaceholderDrawing } from '../../../domain/drawing/createPlaceholderDrawing';
import { describeElevation } from '../../../domain/drawing/describeElevation';
import type { Size } from '../../../domain/geometry';
import type { Stair } from '../../../domain/stair/types';
import { useFontScale } from '../../../lib/layoutHooks';
import { useDisplayedStair, useIsResultCurrent, useLengthFormat } from '../../../store/storeHooks';
import { staleStyles } from '../staleStyles';
import { GridPaper } from './GridPaper';
import { measureStatusChip, StatusChip } from './StatusChip';
import { ZoomableDrawing } from './ZoomableDrawing';

interface DiagramCardProps extends Size {
  onShowChecks: () => void;
}

const BORDER_WIDTH = 1;

export function DiagramCard({ width, height, onShowChecks }: DiagramCardProps) {
  const stair = useDisplayedStair();
  const frame = { width: width - 2 * BORDER_WIDTH, height: height - 2 * BORDER_WIDTH };
  return (
    <Card style={[styles.card, { width, height }]}>
      {stair ? (
        <>
          {/* A zoom is valid for one frame size only, so the key resets it on a resize. */}
          <Elevation key={`${width}×${height}`} stair={stair} frame={frame} />
          {frame.height >= MIN_DIMENSIONED_HEIGHT && (
            <StatusChip stair={stair} onShowChecks={onShowChecks} />
          )}
        </>
      ) : (
        <Placeholder frame={frame} />
      )}
    </Card>
  );
}

function Elevation({ stair, frame }: { stair: Stair; frame: Size }) {
  const format = useLengthFormat();
  const isCurrent = useIsResultCurrent();
  const drawing = createElevationDrawing(
    stair,
    format,
    frame,
    measureStatusChip(stair, useFontScale()),
  );
  return (
    <View style={!isCurrent && staleStyles.dimmed}>
      <ZoomableDrawing
        drawing={drawing}
        frame={frame}
        accessibilityLabel={describeElevation(stair, format)}
      />
    </View>
  );
}

function Placeholder({ frame }: { frame: Size }) {
  const hasCaption = frame.height >= MIN_DIMENSIONED_HEIGHT;
  const height = hasCaption ? Math.min(frame.height - 70, 200) : frame.height;
  return (
    <View style={styles.placeholder}>
      <GridPaper {...frame} />
      <View>
        <DrawingView drawing={createPlaceholderDrawing({ width: frame.width - 80, height })} />
      </View>
      {hasCaption && (
        <AppText variant="detail" color="mutedText" style={styles.caption}>
          Enter the total rise to draw your stair
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', marginBottom: 4, overflow: 'hidden' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  caption: { textAlign: 'center' },
});
