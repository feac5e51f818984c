import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Figure, fitFigureSize } from '@/components/ui/Figure';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { toSpokenText } from '@/domain/length/measurementText';
import type { MarkRow } from '@/domain/report/markingGuide';
import { useFontScale } from '@/lib/layoutHooks';
import { createStyleHook, FIGURE_SIZES, RADII } from '@/lib/theme';

const BUTTON_WIDTH = 72;

/** Shows one tape mark at a time, between buttons large enough for a gloved hand. */
export function MarkStepper({ rows, width }: { rows: MarkRow[]; width: number }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const [index, setIndex] = useState(0);
  const row = rows[index];
  if (!row) return null;

  const title = `Mark ${row.number} of ${rows.length}`;
  const figureWidth = (width - 2 * BUTTON_WIDTH - 16) / fontScale;
  return (
    <View style={styles.stepper}>
      <StepButton
        label="Previous"
        icon="chevron-back"
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <View
        accessible
        aria-live="polite"
        accessibilityLabel={toSpokenText(`${title}, ${row.distance}`)}
        style={styles.mark}
      >
        <AppText variant="caption" color="accent">
          {title}
        </AppText>
        <Figure size={fitFigureSize(row.distance, figureWidth, FIGURE_SIZES.hero)}>
          {row.distance}
        </Figure>
      </View>
      <StepButton
        label="Next"
        icon="chevron-forward"
        isDisabled={index === rows.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </View>
  );
}

interface StepButtonProps {
  label: string;
  icon: IconName;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ label, icon, isDisabled, onPress }: StepButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={26} />
      <AppText variant="toolLabel">{label}</AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', marginTop: 4 },
  mark: { flex: 1, alignItems: 'center' },
  button: {
    minWidth: BUTTON_WIDTH,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: palette.recessed,
  },
}));
