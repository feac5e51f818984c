import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Figure, fitFigureSize } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Prose } from '@/components/ui/Prose';
import { screenStyles } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { describeElevation } from '@/domain/drawing/describeElevation';
import type { Size } from '@/domain/geometry';
import type { LengthFormat } from '@/domain/length/units';
import { listSawSteps } from '@/domain/marking/listSawSteps';
import type { Stair } from '@/domain/stair/types';
import { createStyleHook, FIGURE_SIZES, RADII } from '@/lib/theme';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { SawFigures } from './SawFigures';
import { getSawLayout } from './sawLayout';
import { StepDrawing } from './StepDrawing';
import { useSawPosition } from './useSawPosition';

interface SawGuideProps {
  stair: Stair;
  format: LengthFormat;
  size: Size;
  header: ReactNode;
}

/** From this height, the text has the same space at every step, so that the figures stay still. */
const MIN_HEIGHT_FOR_FIXED_TEXT = 700;

/** The figures, the measurement and the buttons keep their size. The drawing and text give way. */
export function SawGuide({ stair, format, size, header }: SawGuideProps) {
  const styles = useStyles();
  const steps = listSawSteps(stair, format);
  const [stepIndex, setStepIndex] = useSawPosition(stair);
  const { isLandscape, figuresWidth, maxFigureSize } = getSawLayout(size);
  const isTall = size.height >= MIN_HEIGHT_FOR_FIXED_TEXT;
  const step = steps[stepIndex] ?? steps[0];
  const heading =
    stepIndex === 0 ? step?.title : `Step ${stepIndex} of ${steps.length - 1} · ${step?.title}`;
  useAnnouncement([heading, step?.measurement, step?.text].filter(Boolean).join('. '));
  if (!step) return null;

  const drawing = (
    <StepDrawing
      label={stepIndex === 0 ? describeElevation(stair, format) : `Drawing: ${step.title}`}
      createDrawing={step.createDrawing}
    />
  );
  const figures = (
    <SawFigures stair={stair} format={format} width={figuresWidth} maxFigureSize={maxFigureSize} />
  );
  const instruction = (
    <View style={[styles.instruction, isTall && styles.tallInstruction]}>
      <View accessible style={styles.heading}>
        <AppText
          variant="caption"
          color="accent"
          maxFontSizeMultiplier={1.2}
          style={styles.headingText}
        >
          {heading}
        </AppText>
        {step.measurement !== null && (
          <Figure
            size={
              isTall
                ? fitFigureSize(step.measurement, size.width * 0.6, FIGURE_SIZES.hero)
                : FIGURE_SIZES.large
            }
            allowFontScaling={false}
            style={styles.measurement}
          >
            {step.measurement}
          </Figure>
        )}
      </View>
      <ScrollView key={stepIndex} style={styles.text}>
        <Prose variant={isTall ? 'lead' : 'detail'}>{step.text}</Prose>
      </ScrollView>
    </View>
  );
  const buttons = (
    <View style={styles.buttons}>
      <StepButton
        label="Previous"
        isDisabled={stepIndex === 0}
        onPress={() => setStepIndex(stepIndex - 1)}
      />
      <StepButton
        label="Next"
        isDisabled={stepIndex === steps.length - 1}
        onPress={() => setStepIndex(stepIndex + 1)}
      />
    </View>
  );

  if (!isLandscape) {
    return (
      <>
        {header}
        {drawing}
        {figures}
        {instruction}
        {buttons}
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={screenStyles.fill}>
        {header}
        {drawing}
        {instruction}
      </View>
      <View style={[styles.figuresColumn, { width: figuresWidth }]}>
        {figures}
        {buttons}
      </View>
    </View>
  );
}

function StepButton({
  label,
  isDisabled,
  onPress,
}: {
  label: 'Previous' | 'Next';
  isDisabled: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      isRepeatable
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      {label === 'Previous' && <Icon name="chevron-back" />}
      <AppText variant="headerTitle" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      {label === 'Next' && <Icon name="chevron-forward" />}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  columns: { flex: 1, flexDirection: 'row', gap: 16 },
  figuresColumn: { justifyContent: 'space-between' },
  instruction: {
    flexShrink: 1,
    minHeight: 42,
    marginTop: 4,
    paddingTop: 4,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  tallInstruction: { height: 188, marginTop: 8, paddingTop: 8 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: 8,
    minHeight: 34,
  },
  headingText: { flexGrow: 1, flexBasis: 96 },
  measurement: { flexShrink: 0 },
  text: { flexGrow: 0 },
  buttons: { flexDirection: 'row', gap: 10, marginTop: 6 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 56,
    borderRadius: RADII.card,
    backgroundColor: palette.recessed,
  },
}));
