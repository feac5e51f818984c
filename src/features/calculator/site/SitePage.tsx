import { StyleSheet, View } from 'react-native';
import { FormRow } from '@/components/form/FormRow';
import { LengthFieldRow } from '@/components/form/LengthFieldRow';
import { ResultSection } from '@/components/form/ResultSection';
import { TextFieldRow } from '@/components/form/TextFieldRow';
import { FigureCell } from '@/components/shared/FigureCell';
import { Card, RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { screenStyles } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedPicker, type PickerOption } from '@/components/ui/SegmentedPicker';
import type { FixContext, FixOffer } from '@/domain/fixes/fixOffer';
import { findFlushTopFix, findSiteFix } from '@/domain/fixes/siteFixes';
import { LANDING_KEYS, listCutRows } from '@/domain/report/cutRows';
import { getHeaderContactAdvisory } from '@/domain/report/siteReport';
import { getRunShortfallMm, isOpeningTooShort } from '@/domain/stair/stairQueries';
import type { TopMount } from '@/domain/stair/types';
import { useAppSize, useIsTextLarge } from '@/lib/layoutHooks';
import { FIGURE_SIZES, SPACING } from '@/lib/theme';
import {
  useDisplayedStair,
  useEditor,
  useEditorActions,
  useIsFieldApplicable,
  useLengthFormat,
} from '@/store/storeHooks';
import { FixOfferView } from '../results/FixOfferView';
import { ScrollTarget } from '../ScrollTarget';

const TOP_MOUNT_OPTIONS: PickerOption<TopMount>[] = [
  { value: 'belowFloor', label: 'Step down' },
  { value: 'flush', label: 'Flush' },
];

export function SitePage() {
  const hasOverhang = useIsFieldApplicable('upperOverhangMm');
  return (
    <>
      <RowGroup>
        <TopMountRow />
        {hasOverhang && <LengthFieldRow fieldId="upperOverhangMm" note="Optional" isOutcomeShown />}
        <LengthFieldRow fieldId="lowerFlooringMm" note="Still to be laid" isOutcomeShown />
        <LengthFieldRow fieldId="upperFlooringMm" note="Still to be laid" isOutcomeShown />
        <LengthFieldRow fieldId="upperFloorThicknessMm" note="Optional" isOutcomeShown />
        <View>
          <LengthFieldRow fieldId="openingLengthMm" note="Optional" isOutcomeShown />
          <ResultSection>
            <FixOfferView findOffer={findOpeningOffer} />
          </ResultSection>
        </View>
        <ScrollTarget id="availableRun">
          <LengthFieldRow
            fieldId="availableRunMm"
            subtitle="Not counting the landing"
            isOutcomeShown
          />
          <ResultSection>
            <FixOfferView findOffer={findRunOffer} />
          </ResultSection>
        </ScrollTarget>
        <LengthFieldRow fieldId="headroomMm" note="Optional" />
      </RowGroup>
      <ResultSection style={screenStyles.cards}>
        <LandingFigures />
      </ResultSection>
      <RowGroup>
        <TextFieldRow fieldId="name" />
        <TextFieldRow fieldId="siteAddress" />
        <TextFieldRow fieldId="notes" />
      </RowGroup>
    </>
  );
}

function findRunOffer(context: FixContext): FixOffer | null {
  return getRunShortfallMm(context.stair) === null ? null : findSiteFix(context);
}

/** When the run is too short as well, the one offer stands under that field, which is the next. */
function findOpeningOffer(context: FixContext): FixOffer | null {
  const { stair } = context;
  return isOpeningTooShort(stair) && getRunShortfallMm(stair) === null
    ? findSiteFix(context)
    : null;
}

function TopMountRow() {
  const topMount = useEditor((state) => state.session.project.topMount);
  const { applyEdit } = useEditorActions();
  const isNarrow = useAppSize().width < 360;
  const isStacked = useIsTextLarge() || isNarrow;
  return (
    <FormRow label="Top mount" helpKey="topMount" isStacked={isStacked}>
      <SegmentedPicker
        accessibilityLabel="Top mount"
        options={TOP_MOUNT_OPTIONS}
        value={topMount}
        onChange={(value, label) =>
          applyEdit(`Top mount: ${label}`, (project) => ({ ...project, topMount: value }))
        }
        style={!isStacked && styles.mountPicker}
      />
    </FormRow>
  );
}

function LandingFigures() {
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  if (!stair) return null;
  const headerContact = getHeaderContactAdvisory(stair, format);
  return (
    <>
      <Section title="Where it lands, from the header">
        <Card style={styles.figures}>
          {listCutRows(stair, LANDING_KEYS, format).map((row) => (
            <FigureCell key={row.helpKey} {...row} size={FIGURE_SIZES.small} />
          ))}
        </Card>
      </Section>
      {headerContact && (
        <Notice {...headerContact}>
          <FixOfferView findOffer={findFlushTopFix} isInNotice />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mountPicker: { width: 200 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 10,
    paddingTop: 12,
    paddingBottom: 10,
    paddingHorizontal: SPACING.margin - 1,
  },
});
