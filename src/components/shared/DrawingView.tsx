import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import {
  LABEL_BASELINE_OFFSET,
  LABEL_CORNER_RADIUS,
  LABEL_FONT_SIZE,
  type Drawing,
  type Label,
} from '@/domain/drawing/drawing';
import { getLabelColors, getPathAttributes } from '@/domain/drawing/paints';
import { INITIAL_VIEWPORT, type Viewport } from '@/domain/drawing/viewport';
import { FONTS, usePalette } from '@/lib/theme';

interface DrawingViewProps {
  drawing: Drawing;
  viewport?: Viewport;
}

/** Renders the part of `drawing` that `viewport` shows. Lines and labels keep their screen size. */
export function DrawingView({ drawing, viewport = INITIAL_VIEWPORT }: DrawingViewProps) {
  const palette = usePalette();
  const { width, height, shapes, labels } = drawing;
  const { x, y, zoom } = viewport;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-x / zoom} ${-y / zoom} ${width / zoom} ${height / zoom}`}
    >
      <G
        strokeLinecap="round"
        strokeLinejoin="round"
        fontFamily={FONTS.mono}
        fontSize={LABEL_FONT_SIZE}
        textAnchor="middle"
      >
        {/* iOS keeps a dash pattern after the prop is removed, so the key holds the style. */}
        {shapes.map(
          (shape, index) =>
            shape.polylines.length > 0 && (
              <Path key={`${index}-${shape.style}`} {...getPathAttributes(shape, palette, zoom)} />
            ),
        )}
        {labels.map((label, index) => (
          <LabelView key={index} label={label} zoom={zoom} />
        ))}
      </G>
    </Svg>
  );
}

function LabelView({ label, zoom }: { label: Label; zoom: number }) {
  const { text, center, angleDeg, width, height, tone } = label;
  const colors = getLabelColors(tone, usePalette());
  return (
    <G transform={`translate(${center.x} ${center.y}) rotate(${angleDeg}) scale(${1 / zoom})`}>
      {colors.box && (
        <Rect
          x={-width / 2}
          y={-height / 2}
          width={width}
          height={height}
          rx={LABEL_CORNER_RADIUS}
          {...colors.box}
        />
      )}
      <Text y={LABEL_BASELINE_OFFSET} fill={colors.text}>
        {text}
      </Text>
    </G>
  );
}
