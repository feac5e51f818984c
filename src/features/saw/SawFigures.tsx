import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Figure, fitFigureSize } from '@/components/ui/Figure';
import type { LengthFormat } from '@/domain/length/units';
import { getCutRow } from '@/domain/report/cutRows';
import type { Stair } from '@/domain/stair/types';

/** A figure too wide at this size is set tighter, and then wraps its fraction, but never shrinks. */
const MIN_SAW_FIGURE_SIZE = 72;
const FIGURE_LINE_HEIGHT = 1.04;

interface SawFiguresProps {
  stair: Stair;
  format: LengthFormat;
  width: number;
  maxFigureSize: number;
}

export function SawFigures({ stair, format, width, maxFigureSize }: SawFiguresProps) {
  const tongue = getCutRow(stair, 'tongue', format).value;
  const blade = getCutRow(stair, 'blade', format).value;
  const fittedSize = Math.min(
    ...[tongue, blade].map((value) => fitFigureSize(value, width, maxFigureSize)),
  );
  const size = Math.max(MIN_SAW_FIGURE_SIZE, fittedSize);
  const isTight = [tongue, blade].some((value) => fitFigureSize(value, width, size) < size);
  return (
    <View style={styles.figures}>
      <SawFigure label="Tongue · Riser" value={tongue} size={size} isTight={isTight} />
      <SawFigure label="Blade · Going" value={blade} size={size} isTight={isTight} />
    </View>
  );
}

function SawFigure({
  label,
  value,
  size,
  isTight,
}: {
  label: string;
  value: string;
  size: number;
  isTight: boolean;
}) {
  return (
    <View accessible>
      <AppText variant="caption" color="accent" allowFontScaling={false} style={styles.label}>
        {label}
      </AppText>
      <Figure
        size={size}
        allowFontScaling={false}
        style={[{ lineHeight: Math.ceil(size * FIGURE_LINE_HEIGHT) }, isTight && styles.tight]}
      >
        {value}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 2, paddingTop: 4 },
  label: { fontSize: 14, lineHeight: 18 },
  tight: { letterSpacing: -0.085 * MIN_SAW_FIGURE_SIZE },
});
