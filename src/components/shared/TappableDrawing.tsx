import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Drawing } from '@/domain/drawing/drawing';
import { INITIAL_VIEWPORT } from '@/domain/drawing/viewport';
import { toSpokenText } from '@/domain/length/measurementText';
import { DrawingView } from './DrawingView';
import { useLabelTap } from './useLabelTap';

/** A fixed drawing whose labels open their help. It is spoken as `title` and its dimensions. */
export function TappableDrawing({ title, drawing }: { title: string; drawing: Drawing }) {
  const { frameRef, drawingRef, tapGesture } = useLabelTap(INITIAL_VIEWPORT);
  useImperativeHandle(drawingRef, () => drawing, [drawing]);
  const dimensions = drawing.labels
    .filter((label) => label.tone !== 'plain')
    .map((label) => label.text);
  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        ref={frameRef}
        collapsable={false}
        accessible
        role="img"
        accessibilityLabel={toSpokenText([title, ...dimensions].join('. '))}
      >
        <DrawingView drawing={drawing} />
      </View>
    </GestureDetector>
  );
}
