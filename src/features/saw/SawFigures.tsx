import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Figure, fitFigureSize } from '@/components/ui/Figure';
import { Prose } from '@/components/ui/Prose';
import { formatCount } from '@/domain/length/formatLength';
import type { LengthFormat } from '@/domain/length/units';
import { getCutRows } from '@/domain/report/cutRows';
import { listMarkRows } from '@/domain/report/markingGuide';
import type { Stair } from '@/domain/stair/types';
import { MarkStepper } from './MarkStepper';
import { FIGURE_LINE_HEIGHT } from './sawLayout';

/** A figure too wide at this size wraps its fraction onto a second line instead of shrinking. */
const MIN_SAW_FIGURE_SIZE = 72;

interface SawFiguresProps {
  stair: Stair;
  format: LengthFormat;
  width: number;
  maxFigureSize: number;
}

export function SawFigures({ stair, format, width, maxFigureSize }: SawFiguresProps) {
  const { tongue, blade, firstRiserCut } = getCutRows(stair, format);
  const fittedSizes = [tongue, blade].map(({ value }) =>
    fitFigureSize(value, width, maxFigureSize),
  );
  const size = Math.max(MIN_SAW_FIGURE_SIZE, Math.min(...fittedSizes));
  return (
    <View style={[styles.figures, { width }]}>
      <SawFigure label="Tongue · Riser" value={tongue.value} size={size} />
      <SawFigure label="Blade · Going" value={blade.value} size={size} />
      <Prose color="mutedText">
        {`${formatCount(stair.treadCount, 'step')} · first riser ${firstRiserCut.value} ${firstRiserCut.detail}`}
      </Prose>
      <MarkStepper rows={listMarkRows(stair, format)} width={width} />
    </View>
  );
}

function SawFigure({ label, value, size }: { label: string; value: string; size: number }) {
  return (
    <View accessible>
      <AppText variant="caption" color="accent" style={styles.label}>
        {label}
      </AppText>
      <Figure
        size={size}
        allowFontScaling={false}
        style={{ lineHeight: Math.ceil(size * FIGURE_LINE_HEIGHT) }}
      >
        {value}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 6 },
  label: { fontSize: 14, lineHeight: 18 },
});
