import { View } from 'react-native';
import { LENGTH_FIELDS, type LengthFieldId } from '@/domain/project/lengthFields';
import { useFontScale, useIsTextLarge } from '@/lib/layoutHooks';
import { createStyleHook, FIGURE_SIZES, MIN_TOUCH_TARGET, RADII } from '@/lib/theme';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { FieldLabel } from './FieldLabel';
import { FieldNote } from './FieldNote';
import { useTrackedView } from './FormScrollView';
import { LengthInput } from './LengthInput';
import { useLengthField } from './useLengthField';

const INPUT_WIDTH = 108;
const INPUT_PADDING = 10;

export function LengthFieldRow({
  fieldId,
  subtitle,
}: {
  fieldId: LengthFieldId;
  subtitle?: string;
}) {
  const styles = useStyles();
  const field = useLengthField(fieldId);
  const viewRef = useTrackedView(field.isActive);
  const isTextLarge = useIsTextLarge();
  const width = INPUT_WIDTH * useFontScale();
  const { label, helpKey } = LENGTH_FIELDS[fieldId];

  return (
    <View ref={viewRef} collapsable={false} style={styles.row}>
      <View style={styles.content}>
        <View style={isTextLarge ? styles.stackedDescription : styles.description}>
          <FieldLabel label={label} helpKey={helpKey} />
          {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
          <FieldNote {...field} />
        </View>
        <LengthInput
          field={field}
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
      {field.error !== null && <FieldError message={field.error} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { paddingVertical: 10 },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  description: { flex: 1 },
  stackedDescription: { width: '100%' },
  input: {
    minHeight: MIN_TOUCH_TARGET,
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
