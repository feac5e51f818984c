import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { resultStyles } from '@/components/form/ResultSection';
import { AppText } from '@/components/ui/AppText';
import { FadingPressable } from '@/components/ui/FadingPressable';
import { Icon } from '@/components/ui/Icon';
import { Prose } from '@/components/ui/Prose';
import { STATUS_APPEARANCES } from '@/components/ui/statusAppearance';
import { getFailingRules } from '@/domain/codes/checks';
import { hasLocalLimits } from '@/domain/codes/localLimits';
import type { Size } from '@/domain/geometry';
import { FIELDS, type FieldId } from '@/domain/input/fields';
import { listFieldsWithShownFailure } from '@/domain/input/sessionQueries';
import { toSpokenText } from '@/domain/length/measurementText';
import type { LengthFormat } from '@/domain/length/units';
import { isLengthField } from '@/domain/project/lengthFields';
import { getVerdict, type Verdict } from '@/domain/report/verdict';
import { getCheckedHeadroomMm } from '@/domain/stair/stairQueries';
import type { Stair } from '@/domain/stair/types';
import { createStyleHook, RADII } from '@/lib/theme';
import type { EditorSlice } from '@/store/editorStore';
import {
  selectDisplayedStair,
  useEditor,
  useEditorActions,
  useIsResultStale,
  useLengthFormat,
} from '@/store/storeHooks';
import { useShowPage, type ScrollTargetId } from '../pageStore';

/** The chip lies on the drawing, so its text grows only this much with the system size. */
const MAX_FONT_SCALE = 1.3;
const CHIP_WIDTH = 156;
const LINE_HEIGHT = 18;

interface ChipContent {
  kind: Verdict['kind'];
  text: string;
  note: string | null;
  /** The field, or the part of a page, that the chip leads to. */
  invalidFieldId: FieldId | null;
  scrollTargetId: ScrollTargetId;
}

/** The corner of the diagram that the chip covers, which dimension labels must avoid. */
export function measureStatusChip(stair: Stair, fontScale: number): Size {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const extraLineCount =
    Number(getCheckedHeadroomMm(stair) === null) + Number(hasLocalLimits(stair.code));
  return { width: CHIP_WIDTH * scale, height: (35 + extraLineCount * LINE_HEIGHT) * scale };
}

/** Gives the verdict and leads to its cause, or names an invalid field and leads to that. */
export function StatusChip({ isCompact }: { isCompact: boolean }) {
  const styles = useStyles();
  const format = useLengthFormat();
  const showPage = useShowPage();
  const { activateField } = useEditorActions();
  const isStale = useIsResultStale();
  const content = useEditor(useShallow((state) => selectChipContent(state, format)));
  if (!content) return null;

  const { kind, text, note, invalidFieldId, scrollTargetId } = content;
  const { icon, color, fill } = STATUS_APPEARANCES[kind];
  function showCause() {
    if (invalidFieldId) activateField(invalidFieldId);
    else showPage(scrollTargetId === 'availableRun' ? 'site' : 'stair', scrollTargetId);
  }

  return (
    <FadingPressable
      accessibilityLabel={toSpokenText(note ? `${text}, ${note}` : text).replace('\n', ' ')}
      onPress={showCause}
      style={[styles.target, isStale && !invalidFieldId && resultStyles.stale]}
    >
      <View style={[styles.chip, styles[fill]]}>
        <Icon name={icon} size={16} color={color} />
        <Prose variant="detailBold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </Prose>
      </View>
      {note !== null && !isCompact && (
        <AppText
          variant="toolLabel"
          color="mutedText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.note}
        >
          {note}
        </AppText>
      )}
    </FadingPressable>
  );
}

function selectChipContent(state: EditorSlice, format: LengthFormat): ChipContent | null {
  const stair = selectDisplayedStair(state);
  const [invalidFieldId] = listFieldsWithShownFailure(state.session).filter(isLengthField);
  if (invalidFieldId) {
    const text = `Check ${FIELDS[invalidFieldId].label.toLowerCase()}`;
    return { kind: 'failure', text, note: null, invalidFieldId, scrollTargetId: 'riser' };
  }
  if (!stair) return null;

  const { kind, chipText } = getVerdict(stair, format);
  return {
    kind,
    text: chipText,
    note: getCheckedHeadroomMm(stair) === null ? 'Headroom not checked' : null,
    invalidFieldId: null,
    scrollTargetId:
      kind === 'warning' ? 'availableRun' : (getFailingRules(stair.checks)[0] ?? 'riser'),
  };
}

const useStyles = createStyleHook((palette) => ({
  target: { position: 'absolute', alignItems: 'flex-start', paddingTop: 9, paddingLeft: 9 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 3,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: RADII.field,
  },
  passFill: { backgroundColor: palette.passFill },
  failFill: { backgroundColor: palette.failFill },
  warningFill: { backgroundColor: palette.warningFill },
  note: {
    marginTop: 4,
    marginLeft: 2,
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: palette.surface,
  },
}));
