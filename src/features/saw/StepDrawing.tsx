import { StyleSheet, View } from 'react-native';
import { DrawingView } from '@/components/shared/DrawingView';
import type { Drawing } from '@/domain/drawing/drawing';
import type { Size } from '@/domain/geometry';
import { useAppSize, useMeasuredSize } from '@/lib/layoutHooks';

/** A lower space shows no drawing, which would be too small to read. */
const MIN_DRAWING_HEIGHT = 64;

interface StepDrawingProps {
  label: string;
  createDrawing: (frame: Size) => Drawing;
}

/** Fills the space that the rest of the screen leaves. */
export function StepDrawing({ label, createDrawing }: StepDrawingProps) {
  const { width } = useAppSize();
  const { size, onLayout } = useMeasuredSize({ width, height: MIN_DRAWING_HEIGHT });
  return (
    <View accessible role="img" accessibilityLabel={label} onLayout={onLayout} style={styles.area}>
      <View style={StyleSheet.absoluteFill}>
        {size.height >= MIN_DRAWING_HEIGHT && <DrawingView drawing={createDrawing(size)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 1, marginVertical: 4, overflow: 'hidden' },
});
