import type { Ref } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { NoticeList } from '../../../components/ui/Notice';
import { screenStyles } from '../../../components/ui/Screen';
import { listWarnings, NO_STRINGER_ADVISORY } from '../../../domain/report/advisories';
import { hasStringer } from '../../../domain/stair/stairQueries';
import { createStyleHook, RADII, SPACING } from '../../../lib/theme';
import {
  useDisplayedStair,
  useEditor,
  useIsResultCurrent,
  useLengthFormat,
} from '../../../store/storeHooks';
import { staleStyles } from '../staleStyles';
import { ChecksPanel } from './ChecksPanel';
import { CutSheet } from './CutSheet';

export function CutSheetSection({ width }: { width: number }) {
  const styles = useStyles();
  const stair = useDisplayedStair();
  const format = useLengthFormat();
  const isCurrent = useIsResultCurrent();

  if (!stair) {
    return (
      <View style={styles.panel}>
        <AppText variant="caption" color="onPanelMuted">
          Cut sheet
        </AppText>
        <AppText color="onPanel">
          Your cut numbers and code checks appear here once there is a total rise.
        </AppText>
      </View>
    );
  }
  return (
    <View style={screenStyles.cards}>
      <NoticeList
        advisories={[
          ...listWarnings(stair, format),
          hasStringer(stair) ? null : NO_STRINGER_ADVISORY,
        ]}
      />
      <View style={styles.panel}>
        <View style={!isCurrent && staleStyles.dimmed}>
          <CutSheet stair={stair} width={width - 2 * SPACING.margin} />
        </View>
      </View>
    </View>
  );
}

export function ChecksSection({ ref }: { ref: Ref<View> }) {
  const stair = useDisplayedStair();
  const project = useEditor((state) => state.session.displayedProject);
  const isCurrent = useIsResultCurrent();
  if (!stair) return null;
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[screenStyles.cards, !isCurrent && staleStyles.dimmed]}
    >
      <ChecksPanel project={project} stair={stair} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    gap: 6,
    padding: SPACING.margin,
    borderRadius: RADII.card,
    backgroundColor: palette.panel,
  },
}));
