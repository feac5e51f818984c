import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BUILDING_CODES } from '@/domain/codes/buildingCodes';
import { getFailingRules } from '@/domain/codes/checks';
import type { Size } from '@/domain/geometry';
import { findFieldWithShownFailure } from '@/domain/input/editSession';
import { LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { getCheckedHeadroomMm } from '@/domain/stair/stairQueries';
import type { Stair } from '@/domain/stair/types';
import { createStyleHook, MIN_TOUCH_TARGET, RADII } from '@/lib/theme';
import { useEditor } from '@/store/storeHooks';
import { STATUS_APPEARANCES } from '../results/statusAppearance';

/** The chip lies on the drawing, so its text grows only this much with the system size. */
const MAX_FONT_SCALE = 1.3;

/** The corner of the diagram that the chip covers, which dimension labels must avoid. */
export function measureStatusChip(stair: Stair, fontScale: number): Size {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  return { width: 154 * scale, height: (isHeadroomChecked(stair) ? 34 : 53) * scale };
}

/** Sums up the checks and leads to them, or names an invalid field and leads to that. */
export function StatusChip({ stair, onShowChecks }: { stair: Stair; onShowChecks: () => void }) {
  const invalidFieldId = useEditor((state) => findFieldWithShownFailure(state.session));
  const activateField = useEditor((state) => state.activateField);
  if (invalidFieldId) {
    const text = `Check ${LENGTH_FIELDS[invalidFieldId].label.toLowerCase()}`;
    return (
      <Chip status="fail" text={text} note={null} onPress={() => activateField(invalidFieldId)} />
    );
  }

  const failureCount = getFailingRules(stair.checks).length;
  const failureText = failureCount === 1 ? '1 check fails' : `${failureCount} checks fail`;
  return (
    <Chip
      status={failureCount > 0 ? 'fail' : 'pass'}
      text={failureCount > 0 ? failureText : `Passes ${BUILDING_CODES[stair.input.codeId].name}`}
      note={isHeadroomChecked(stair) ? null : 'Headroom not checked'}
      onPress={onShowChecks}
    />
  );
}

interface ChipProps {
  status: 'pass' | 'fail';
  text: string;
  note: string | null;
  onPress: () => void;
}

function Chip({ status, text, note, onPress }: ChipProps) {
  const styles = useStyles();
  const { icon, color } = STATUS_APPEARANCES[status];
  return (
    <Touchable
      accessibilityLabel={note ? `${text}, ${note}` : text}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, styles[status]]}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="detailBold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </AppText>
      </View>
      {note !== null && (
        <AppText
          variant="toolLabel"
          color="mutedText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.note}
        >
          {note}
        </AppText>
      )}
    </Touchable>
  );
}

function isHeadroomChecked(stair: Stair): boolean {
  return getCheckedHeadroomMm(stair) !== null;
}

const useStyles = createStyleHook((palette) => ({
  target: {
    position: 'absolute',
    alignItems: 'flex-start',
    minHeight: MIN_TOUCH_TARGET,
    paddingTop: 9,
    paddingLeft: 9,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 3,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: RADII.capsule,
  },
  pass: { backgroundColor: palette.passFill },
  fail: { backgroundColor: palette.failFill },
  note: {
    marginTop: 4,
    marginLeft: 2,
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: palette.surface,
  },
}));
