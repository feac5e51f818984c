import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Prose } from '@/components/ui/Prose';
import { Section } from '@/components/ui/Section';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { STATUS_APPEARANCES } from '@/components/ui/statusAppearance';
import { TextLink } from '@/components/ui/TextLink';
import { MONO_GLYPH_WIDTH } from '@/domain/drawing/drawing';
import { formatCount } from '@/domain/length/formatLength';
import { toSpokenText } from '@/domain/length/measurementText';
import { applyOption, restoreAutomaticRisers } from '@/domain/project/projectEdits';
import { resolveRiserCount } from '@/domain/project/resolveRiserCount';
import { NO_VALUE } from '@/domain/report/cutRows';
import { describeRiserSource } from '@/domain/report/describeRiserCount';
import { listOptionCards, type OptionCard } from '@/domain/report/optionCards';
import type { StairOption } from '@/domain/stair/listStairOptions';
import { useIsTextLarge } from '@/lib/layoutHooks';
import { FIGURE_SIZES, TEXT_VARIANTS } from '@/lib/theme';
import { useServices } from '@/services/ServicesContext';
import {
  useDisplayedStair,
  useEditor,
  useEditorActions,
  useIsResultCurrent,
  useLengthFormat,
} from '@/store/storeHooks';

const CARD_GAP = 8;
/** The horizontal padding and borders of a card. */
const CARD_INSET = 15;
const STEP_GLYPH_WIDTH = MONO_GLYPH_WIDTH * TEXT_VARIANTS.footnote.fontSize;

/** The current riser count beside its neighbours, and where that count comes from. */
export function RiserOptions({ width }: { width: number }) {
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  const isCurrent = useIsResultCurrent();
  const isTextLarge = useIsTextLarge();
  const { haptics } = useServices();
  const { applyEdit } = useEditorActions();
  if (!stair) return null;
  const cards = listOptionCards(stair, format);
  // If one card needs two lines for its riser and going, all take two, so that their rows align.
  const textWidth = (width - 2 * CARD_GAP) / 3 - CARD_INSET;
  const isStepSplit = cards.some(
    ({ riser, going }) => (riser.length + going.length + 2) * STEP_GLYPH_WIDTH > textWidth,
  );

  function selectOption(option: StairOption) {
    haptics.signalSelection();
    applyEdit(`Choose ${formatCount(option.riserCount, 'riser')}`, (project) =>
      applyOption(project, option),
    );
  }

  return (
    <Section title="Riser options" accessory={<RiserSource />}>
      <View style={[styles.cards, !isTextLarge && styles.row]}>
        {cards.map((card, index) => (
          <OptionCardView
            key={index}
            {...card}
            isStepSplit={isStepSplit}
            isDisabled={!isCurrent}
            onSelect={selectOption}
          />
        ))}
      </View>
    </Section>
  );
}

function RiserSource() {
  const { applyEdit } = useEditorActions();
  const source = useEditor(({ session }) => describeRiserSource(session.displayedProject));
  const isAutomatic = useEditor(
    ({ session }) => resolveRiserCount(session.displayedProject)?.source === 'automatic',
  );
  if (isAutomatic) {
    return (
      <AppText variant="link" color="mutedText">
        {source}
      </AppText>
    );
  }
  return (
    <TextLink
      label={`${source} · Back to automatic`}
      onPress={() => applyEdit('Back to automatic', restoreAutomaticRisers)}
    />
  );
}

interface OptionCardViewProps extends OptionCard {
  isStepSplit: boolean;
  isDisabled: boolean;
  onSelect: (option: StairOption) => void;
}

function OptionCardView(props: OptionCardViewProps) {
  const {
    option,
    isCurrent,
    riser,
    going,
    run,
    headroom,
    verdictKind,
    summary,
    isDisabled,
    onSelect,
  } = props;
  // A neighbour that would not work is no problem of this stair, so it stays quiet.
  const isMuted = !isCurrent && (!option.isValid || verdictKind === 'failure');
  const { icon, color } = isMuted ? MUTED_APPEARANCE : STATUS_APPEARANCES[verdictKind];
  const hasTreads = going !== NO_VALUE;
  const step = hasTreads ? `${riser} × ${going}` : riser;
  const details = [hasTreads && `run ${run}`, headroom !== null && `headroom ${headroom}`].filter(
    (text) => text !== false,
  );
  const count = formatCount(option.riserCount, 'riser');

  return (
    <SelectableCard
      accessibilityLabel={toSpokenText([count, step, ...details, summary].join(', '))}
      isSelected={isCurrent}
      disabled={isDisabled}
      onPress={() => onSelect(option)}
      style={styles.card}
    >
      <AppText variant="detail" color="mutedText" style={styles.count}>
        <Figure size={FIGURE_SIZES.medium} color={isMuted ? 'mutedText' : 'text'}>
          {String(option.riserCount)}
        </Figure>
        {count.replace(/^\d+/, '')}
      </AppText>
      <Prose variant="footnote" color={isMuted ? 'mutedText' : 'text'}>
        {props.isStepSplit ? step.replace(' × ', '\n× ') : step}
      </Prose>
      <Prose variant="footnote" color="mutedText" style={styles.details}>
        {details.join('\n')}
      </Prose>
      <View style={styles.verdict}>
        <Icon name={icon} size={14} color={color} />
        <AppText variant="footnoteBold" color={color} style={styles.summary}>
          {summary}
        </AppText>
      </View>
    </SelectableCard>
  );
}

const MUTED_APPEARANCE = { icon: 'close-circle-outline', color: 'mutedText' } as const;

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP },
  row: { flexDirection: 'row' },
  card: { paddingVertical: 8, paddingLeft: 9, paddingRight: 4 },
  count: { lineHeight: 28 },
  details: { flexGrow: 1 },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 3, marginTop: 5 },
  summary: { flexShrink: 1 },
});
