import { View } from 'react-native';
import { LENGTH_FIELDS, type LengthFieldId } from '@/domain/project/lengthFields';
import { describeFieldOutcome } from '@/domain/report/fieldOutcomes';
import { useContentWidth, useFontScale } from '@/lib/layoutHooks';
import { createStyleHook, FIGURE_SIZES, RADII } from '@/lib/theme';
import {
  selectDisplayedStair,
  useEditor,
  useIsResultStale,
  useLengthFormat,
} from '@/store/storeHooks';
import { FieldError } from '../ui/FieldError';
import { Prose } from '../ui/Prose';
import { FormRow, RowNote } from './FormRow';
import { useTrackedView } from './FormScrollView';
import { LengthInput } from './LengthInput';
import { ResetButton } from './ResetButton';
import { resultStyles } from './ResultSection';
import { useLengthField } from './useLengthField';

interface LengthFieldRowProps {
  fieldId: LengthFieldId;
  /** Shown under the label when there is no outcome. */
  note?: string;
  /** Shown under the label at all times. */
  subtitle?: string;
  isOutcomeShown?: boolean;
}

const MAX_INPUT_WIDTH = 104;
/** On a narrow phone, the rest holds the label, the info button and the reset button. */
const INPUT_WIDTH_SHARE = 0.3;
const INPUT_PADDING = 10;

export function LengthFieldRow({
  fieldId,
  note,
  subtitle,
  isOutcomeShown = false,
}: LengthFieldRowProps) {
  const styles = useStyles();
  const format = useLengthFormat();
  const field = useLengthField(fieldId);
  const outcome = useEditor((state) => {
    const stair = isOutcomeShown ? selectDisplayedStair(state) : null;
    return stair && describeFieldOutcome(stair, fieldId, format);
  });
  const viewRef = useTrackedView(field.isActive);
  const width = Math.min(MAX_INPUT_WIDTH, useContentWidth() * INPUT_WIDTH_SHARE) * useFontScale();
  const { label, helpKey } = LENGTH_FIELDS[fieldId];

  const fixedNote = field.echo ?? (outcome === null ? note : null);
  const notes = (
    <>
      {subtitle ? <RowNote>{subtitle}</RowNote> : null}
      {fixedNote ? <RowNote>{fixedNote}</RowNote> : outcome !== null && <Outcome text={outcome} />}
    </>
  );
  return (
    <View ref={viewRef} collapsable={false}>
      <FormRow label={label} helpKey={helpKey} notes={notes}>
        <View style={styles.controls}>
          <ResetButton field={field} />
          <LengthInput
            field={field}
            label={label}
            textWidth={width - 2 * INPUT_PADDING - 4}
            maxFontSize={FIGURE_SIZES.small}
            style={[
              styles.input,
              { width },
              field.isActive && styles.active,
              field.error !== null && styles.invalid,
            ]}
          />
        </View>
      </FormRow>
      {field.error !== null && <FieldError message={field.error} />}
    </View>
  );
}

function Outcome({ text }: { text: string }) {
  return (
    <Prose variant="detail" color="mutedText" style={useIsResultStale() && resultStyles.stale}>
      {text}
    </Prose>
  );
}

const useStyles = createStyleHook((palette) => ({
  controls: { flexDirection: 'row' },
  input: {
    paddingHorizontal: INPUT_PADDING,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: palette.field,
    textAlign: 'right',
  },
  active: { borderColor: palette.accent },
  invalid: { borderColor: palette.fail },
}));
