import { StyleSheet } from 'react-native';
import { HelpTarget } from '@/components/shared/HelpTarget';
import { RowGroup } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Prose } from '@/components/ui/Prose';
import type { MarkingStep } from '@/domain/report/markingGuide';
import { FIGURE_SIZES } from '@/lib/theme';

export function MarkingSteps({ steps }: { steps: MarkingStep[] }) {
  return (
    <RowGroup>
      {steps.map(({ helpKey, text }, index) => (
        <HelpTarget
          key={helpKey}
          helpKey={helpKey}
          label={`Step ${index + 1}. ${text}`}
          style={styles.step}
        >
          <Figure size={FIGURE_SIZES.small} color="accent">
            {String(index + 1)}
          </Figure>
          <Prose style={styles.text}>{text}</Prose>
        </HelpTarget>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
});
