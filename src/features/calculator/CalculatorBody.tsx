import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FormScrollView, type RevealView } from '@/components/form/FormScrollView';
import { screenStyles } from '@/components/ui/Screen';
import { useAppSize, useMeasuredSize } from '@/lib/layoutHooks';
import { MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme';
import { useEditor } from '@/store/storeHooks';
import { DiagramCard } from './diagram/DiagramCard';
import { CodePicker } from './fields/CodePicker';
import { PrimaryFields } from './fields/PrimaryFields';
import { StairDetails } from './fields/StairDetails';
import { CutSheet } from './results/CutSheet';
import { ChecksSection, WarningsSection } from './results/ResultSections';
import { SiteConditions } from './site/SiteConditions';

const MIN_TABLET_WIDTH = 700;
const MAX_PHONE_DIAGRAM_HEIGHT = 260;
/** The opening and the available run each add a row of dimensions to the diagram. */
const SITE_DIMENSIONS_HEIGHT = 48;
const MIN_DIAGRAM_HEIGHT = 64;
/** Left to the form when a keyboard is open: one field with its error message. */
const MIN_FORM_HEIGHT = 150;

/** On a phone the diagram stays above the scrolling form. On a tablet it stands beside it. */
export function CalculatorBody() {
  const appSize = useAppSize();
  const { size, onLayout } = useMeasuredSize(appSize);
  const revealRef = useRef<RevealView>(null);
  const checksRef = useRef<View>(null);
  const showChecks = () => checksRef.current && revealRef.current?.(checksRef.current);

  const hasSiteDimensions = useEditor(
    ({ session: { project } }) =>
      project.upperFloorThicknessMm !== null || project.availableRunMm !== null,
  );

  const isTablet = appSize.width >= MIN_TABLET_WIDTH;
  const formWidth =
    Math.min(isTablet ? appSize.width / 2 : appSize.width, MAX_CONTENT_WIDTH) - 2 * SPACING.margin;
  const tabletPaneWidth = appSize.width / 2 - SPACING.margin;
  const preferredDiagramHeight =
    Math.min(MAX_PHONE_DIAGRAM_HEIGHT, appSize.height * 0.34) +
    (hasSiteDimensions ? SITE_DIMENSIONS_HEIGHT : 0);
  const phoneDiagramHeight = Math.floor(
    Math.min(preferredDiagramHeight, size.height - MIN_FORM_HEIGHT),
  );

  return (
    <View onLayout={onLayout} style={[screenStyles.fill, isTablet && styles.tabletBody]}>
      {isTablet && (
        <View style={styles.tabletPane}>
          <DiagramCard
            width={tabletPaneWidth}
            height={Math.round(Math.min(tabletPaneWidth, size.height * 0.65))}
            onShowChecks={showChecks}
          />
          <ScrollView keyboardShouldPersistTaps="always">
            <CutSheet width={tabletPaneWidth} />
          </ScrollView>
        </View>
      )}
      {!isTablet && phoneDiagramHeight >= MIN_DIAGRAM_HEIGHT && (
        <DiagramCard width={formWidth} height={phoneDiagramHeight} onShowChecks={showChecks} />
      )}
      <FormScrollView ref={revealRef}>
        <PrimaryFields width={formWidth} />
        <CodePicker />
        <WarningsSection />
        {!isTablet && <CutSheet width={formWidth} />}
        <ChecksSection ref={checksRef} />
        <StairDetails />
        <SiteConditions />
      </FormScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabletBody: { flexDirection: 'row' },
  tabletPane: {
    width: '50%',
    gap: SPACING.betweenCards,
    paddingLeft: SPACING.margin,
    paddingVertical: SPACING.betweenCards,
  },
});
