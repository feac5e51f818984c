import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '@/components/form/FormScrollView';
import { screenStyles } from '@/components/ui/Screen';
import { getShownFailure } from '@/domain/input/sessionQueries';
import { useAppSize, useFontScale, useMeasuredSize } from '@/lib/layoutHooks';
import { MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme';
import { useEditor } from '@/store/storeHooks';
import { DiagramCard } from './diagram/DiagramCard';
import { MaterialsPage } from './materials/MaterialsPage';
import { useActivePage } from './pageStore';
import { PAGE_TABS_HEIGHT, PageTabs } from './PageTabs';
import { SitePage } from './site/SitePage';
import { StairPage } from './stair/StairPage';
import { TabletPane } from './TabletPane';

const MIN_TABLET_WIDTH = 700;
const DIAGRAM_HEIGHT = { min: 48, max: 250 };
/** Left to the page when a keyboard is open: the active field, without and with its error. */
const MIN_PAGE_HEIGHT = { valid: 102, invalid: 146 };

/** On a phone the diagram stays above the pages. On a tablet it stands beside them. */
export function CalculatorBody() {
  const appSize = useAppSize();
  const { size, onLayout } = useMeasuredSize(appSize);
  const page = useActivePage();
  const fontScale = useFontScale();
  const hasError = useEditor(
    ({ session }) =>
      session.activeFieldId !== null && getShownFailure(session, session.activeFieldId) !== null,
  );

  const isTablet = appSize.width >= MIN_TABLET_WIDTH;
  const pageWidth =
    Math.min(isTablet ? appSize.width / 2 : appSize.width, MAX_CONTENT_WIDTH) - 2 * SPACING.margin;
  const minPageHeight = MIN_PAGE_HEIGHT[hasError ? 'invalid' : 'valid'] * fontScale;
  const diagramHeight = Math.floor(
    Math.min(
      DIAGRAM_HEIGHT.max,
      appSize.height * 0.32,
      size.height - PAGE_TABS_HEIGHT - minPageHeight,
    ),
  );

  return (
    <View onLayout={onLayout} style={[screenStyles.fill, isTablet && styles.tabletBody]}>
      {isTablet && <TabletPane width={appSize.width / 2} height={size.height} />}
      {!isTablet && diagramHeight >= DIAGRAM_HEIGHT.min && (
        <DiagramCard width={pageWidth} height={diagramHeight} />
      )}
      <View style={screenStyles.fill}>
        <PageTabs />
        {/* Only the active page is mounted. The key starts each one at its top. */}
        <FormScrollView key={page}>
          {page === 'stair' && <StairPage width={pageWidth} hasCutSheet={!isTablet} />}
          {page === 'materials' && <MaterialsPage />}
          {page === 'site' && <SitePage />}
        </FormScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabletBody: { flexDirection: 'row' },
});
