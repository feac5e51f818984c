import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '@/domain/geometry';
import { usePalette } from '@/lib/theme';

const GRID_SPACING = 18;

export function GridPaper({ width, height }: Size) {
  let lines = '';
  for (let x = GRID_SPACING; x < width; x += GRID_SPACING) lines += `M${x} 0V${height}`;
  for (let y = GRID_SPACING; y < height; y += GRID_SPACING) lines += `M0 ${y}H${width}`;
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={lines} stroke={usePalette().grid} />
    </Svg>
  );
}
