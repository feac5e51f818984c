import { StyleSheet } from 'react-native';
import { HelpTarget } from '@/components/shared/HelpTarget';
import { TappableDrawing } from '@/components/shared/TappableDrawing';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Prose } from '@/components/ui/Prose';
import type { MarkingStep } from '@/domain/marking/markingSteps';
import { SPACING } from '@/lib/theme';

/** The height of each step's drawing, for a card `width` wide. */
function getDrawingHeight({ id }: MarkingStep, width: number): number {
  if (id === 'marks' || id === 'check') return 104;
  return Math.round(id === 'notches' ? width * 0.54 : Math.min(width * 0.46, 200));
}

/** One card for each step, with its drawing. `width` is that of the cards' content. */
export function MarkingSteps({ steps, width }: { steps: MarkingStep[]; width: number }) {
  return steps.map((step, index) => (
    <Card key={step.id} style={styles.card}>
      <HelpTarget
        helpKey={step.helpKey}
        label={`Step ${index + 1}. ${step.title}. ${step.text}`}
        style={styles.description}
      >
        <AppText variant="caption" color="accent">
          {`Step ${index + 1} · ${step.title}`}
        </AppText>
        <Prose>{step.text}</Prose>
      </HelpTarget>
      <TappableDrawing
        title={step.title}
        drawing={step.createDrawing({ width, height: getDrawingHeight(step, width) })}
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingBottom: 4 },
  description: { gap: 4, padding: SPACING.margin - 1, paddingBottom: 6 },
});
