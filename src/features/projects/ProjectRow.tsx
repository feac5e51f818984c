import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { screenStyles } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import type { ProjectSummary } from '@/domain/project/projectSummary';
import { createStyleHook, RADII, SPACING } from '@/lib/theme';
import { useProjectList } from '@/store/storeHooks';
import { PROJECT_ACTIONS, type ProjectActionName } from './projectActions';
import { ProjectCard } from './ProjectCard';

export type SwipeableRef = RefObject<SwipeableMethods | null>;

interface ProjectRowProps {
  summary: ProjectSummary;
  today: Date;
  /** Called when a swipe starts, so that the list can close the row that was open. */
  onSwipeStart: (swipeableRef: SwipeableRef) => void;
  onOpen: (summary: ProjectSummary) => void;
  onShowMenu: (summary: ProjectSummary) => void;
  onAction: (name: ProjectActionName, summary: ProjectSummary) => void;
}

const ACCESSIBILITY_ACTIONS = PROJECT_ACTIONS.map(({ name, label }) => ({ name, label }));

export function ProjectRow({
  summary,
  today,
  onSwipeStart,
  onOpen,
  onShowMenu,
  onAction,
}: ProjectRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const verifyRow = useProjectList((list) => list.verifyRow);

  // FlashList reuses a row for another project, and `reset` fires no close event.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [summary.id]);
  useEffect(() => swipeableRef.current?.reset(), [summary.id]);

  useEffect(() => verifyRow(summary.id), [summary.id, verifyRow]);

  function startSwipe() {
    setIsSwiped(true);
    onSwipeStart(swipeableRef);
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = PROJECT_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) onAction(action.name, summary);
  }

  function requestDeletion() {
    swipeableRef.current?.close();
    onAction('delete', summary);
  }

  const renderDeleteAction = () => (
    <View aria-hidden={!isSwiped} style={styles.action}>
      <Touchable accessibilityLabel="Delete" onPress={requestDeletion} style={styles.deleteButton}>
        <Icon name="trash-outline" color="onDestructive" />
        <AppText variant="detailBold" color="onDestructive">
          Delete
        </AppText>
      </Touchable>
    </View>
  );

  return (
    <View style={[screenStyles.column, styles.row]}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={styles.swipeable}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={startSwipe}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <ProjectCard
          summary={summary}
          today={today}
          onPress={isSwiped ? undefined : () => onOpen(summary)}
          onLongPress={isSwiped ? undefined : () => onShowMenu(summary)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={runAccessibilityAction}
        />
      </Swipeable>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { paddingBottom: 8 },
  swipeable: { overflow: 'visible' },
  action: { paddingLeft: SPACING.betweenCards },
  deleteButton: {
    flex: 1,
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    backgroundColor: palette.destructive,
  },
}));
