import { View } from 'react-native';
import { useTrackedView } from '@/components/form/FormScrollView';
import { LengthInput } from '@/components/form/LengthInput';
import { ResetButton } from '@/components/form/ResetButton';
import { useLengthField, type LengthFieldView } from '@/components/form/useLengthField';
import { INFO_TARGET_OVERHANG, InfoButton } from '@/components/shared/HelpTarget';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Prose } from '@/components/ui/Prose';
import { MONO_GLYPH_WIDTH } from '@/domain/drawing/drawing';
import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { LENGTH_FIELDS } from '@/domain/project/lengthFields';
import { getCutRow } from '@/domain/report/cutRows';
import { useFontScale, useIsTextLarge } from '@/lib/layoutHooks';
import { createStyleHook, FIGURE_SIZES, SPACING, TEXT_VARIANTS } from '@/lib/theme';
import { useEditor, useLengthFormat } from '@/store/storeHooks';

const CARD_GAP = 8;
const CARD_PADDING = 12;
/** The part of the info button's target that lies in the gap above a card. */
const TOP_OVERHANG = SPACING.betweenCards;
const NOTE_GLYPH_WIDTH = MONO_GLYPH_WIDTH * TEXT_VARIANTS.footnote.fontSize;

/** Total rise and going, side by side. */
export function PrimaryFields({ width }: { width: number }) {
  const styles = useStyles();
  const format = useLengthFormat();
  const totalRise = useLengthField('totalRiseMm');
  const going = useLengthField('goingMm');
  const riseInFeet = useEditor(({ session, stair }) =>
    session.drafts.totalRiseMm ? null : getCutRow(stair, 'totalRise', format).detail,
  );
  const viewRef = useTrackedView(totalRise.isActive || going.isActive);
  const cardWidth = useIsTextLarge() ? width : Math.floor((width - CARD_GAP) / 2);

  return (
    <View ref={viewRef} collapsable={false} style={styles.fields}>
      <View style={styles.cards}>
        <FieldCard
          field={totalRise}
          label="Total rise"
          note={totalRise.echo ?? riseInFeet}
          width={cardWidth}
        />
        <FieldCard field={going} label="Going (tread run)" note={going.echo} width={cardWidth} />
      </View>
      {totalRise.error !== null && <FieldError message={totalRise.error} />}
      {going.error !== null && <FieldError message={going.error} />}
    </View>
  );
}

interface FieldCardProps {
  field: LengthFieldView;
  label: string;
  /** Shown after the value, if there is room. An echo without room replaces the heading. */
  note: string | null;
  width: number;
}

function FieldCard({ field, label, note, width }: FieldCardProps) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const resetWidth = field.resetValue === null ? CARD_PADDING : MIN_TOUCH_TARGET;
  const freeWidth = width - CARD_PADDING - resetWidth - 4;
  const noteWidth = ((note?.length ?? 0) * NOTE_GLYPH_WIDTH + 4) * fontScale;
  const minTextWidth = field.text.length * MONO_GLYPH_WIDTH * FIGURE_SIZES.small * fontScale;
  const isNoteShown = note !== null && noteWidth + minTextWidth <= freeWidth;

  return (
    <View style={[styles.field, { width }]}>
      <Card style={[field.isActive && styles.active, field.error !== null && styles.invalid]}>
        <View style={styles.heading}>
          {field.echo !== null && !isNoteShown ? (
            <Prose variant="footnote" color="mutedText">
              {field.echo}
            </Prose>
          ) : (
            <AppText aria-hidden variant="caption" color="mutedText" style={styles.label}>
              {label.replace('tread run', 'tread\u00a0run')}
            </AppText>
          )}
        </View>
        <View style={styles.value}>
          <LengthInput
            field={field}
            label={label}
            textWidth={freeWidth - (isNoteShown ? noteWidth : 0)}
            maxFontSize={FIGURE_SIZES.large}
            style={styles.input}
          />
          {isNoteShown && (
            <Prose
              variant="footnote"
              color="mutedText"
              style={[styles.note, { right: resetWidth }]}
            >
              {note}
            </Prose>
          )}
          <ResetButton field={field} />
        </View>
      </Card>
      <View style={styles.info}>
        <InfoButton helpKey={LENGTH_FIELDS[field.fieldId].helpKey} style={styles.infoButton} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  fields: { marginTop: -TOP_OVERHANG },
  cards: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CARD_GAP },
  field: { paddingTop: TOP_OVERHANG },
  active: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.fail, boxShadow: `0 0 0 1px ${palette.fail}` },
  // The heading ends where the info button's target does, so that the input lies below it.
  heading: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET - TOP_OVERHANG - 1,
    paddingLeft: CARD_PADDING,
    paddingRight: 32,
  },
  label: { letterSpacing: 0.6, lineHeight: 13 },
  info: { position: 'absolute', top: 0, right: 0, padding: INFO_TARGET_OVERHANG },
  infoButton: { paddingTop: TOP_OVERHANG },
  value: { flexDirection: 'row', alignItems: 'center', paddingBottom: 2 },
  input: { flex: 1, minWidth: 0, paddingLeft: CARD_PADDING, paddingRight: 0 },
  note: { position: 'absolute', pointerEvents: 'none' },
}));
