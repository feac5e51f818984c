import { View } from 'react-native';
import { FieldNote } from '@/components/form/FieldNote';
import { useTrackedView } from '@/components/form/FormScrollView';
import { LengthInput } from '@/components/form/LengthInput';
import { useLengthField, type LengthFieldView } from '@/components/form/useLengthField';
import { InfoButton } from '@/components/shared/HelpTarget';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { formatFeetAndInches } from '@/domain/length/formatLength';
import { LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { useIsTextLarge } from '@/lib/layoutHooks';
import { createStyleHook, FIGURE_SIZES, MIN_TOUCH_TARGET } from '@/lib/theme';
import { useEditor, useLengthFormat } from '@/store/storeHooks';

const CARD_GAP = 8;
const CARD_PADDING = 13;

/** Total rise and going, side by side. */
export function PrimaryFields({ width }: { width: number }) {
  const styles = useStyles();
  const format = useLengthFormat();
  const totalRise = useLengthField('totalRiseMm');
  const going = useLengthField('goingMm');
  const totalRiseMm = useEditor((state) => state.session.project.totalRiseMm);
  const viewRef = useTrackedView(totalRise.isActive || going.isActive);
  const cardWidth = useIsTextLarge() ? width : Math.floor((width - CARD_GAP) / 2);

  // The total rise has no default, so its note is its length in feet or how to measure it.
  const isRiseShown = totalRiseMm !== null && totalRise.text === totalRise.placeholder;
  const riseNote = (isRiseShown && formatFeetAndInches(totalRiseMm, format)) || 'Floor to floor';

  return (
    <View ref={viewRef} collapsable={false}>
      <View style={styles.cards}>
        <FieldCard
          field={{ ...totalRise, resetLabel: null, defaultNote: riseNote }}
          width={cardWidth}
        />
        <FieldCard field={going} width={cardWidth} />
      </View>
      {totalRise.error !== null && <FieldError message={totalRise.error} />}
      {going.error !== null && <FieldError message={going.error} />}
    </View>
  );
}

function FieldCard({ field, width }: { field: LengthFieldView; width: number }) {
  const styles = useStyles();
  const { label, helpKey } = LENGTH_FIELDS[field.fieldId];
  return (
    <Card
      style={[
        styles.card,
        { width },
        field.isActive && styles.active,
        field.error !== null && styles.invalid,
      ]}
    >
      <View style={styles.heading}>
        <AppText aria-hidden variant="caption" color="mutedText">
          {label}
        </AppText>
        <InfoButton helpKey={helpKey} />
      </View>
      <LengthInput
        field={field}
        textWidth={width - 2 * CARD_PADDING - 6}
        maxFontSize={FIGURE_SIZES.large}
        style={styles.input}
      />
      <FieldNote {...field} />
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  card: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  active: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.fail, boxShadow: `0 0 0 1px ${palette.fail}` },
  // Raised, so that the input does not cover the lower part of the info button's target.
  heading: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  input: { minHeight: MIN_TOUCH_TARGET, marginVertical: -4, paddingHorizontal: 0 },
}));
