import { useEffect, useRef, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { screenStyles } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import type { ProjectSummary } from '@/domain/project/projectSummary';
import { createStyleHook, RADII, SPACING } from '@/lib/theme';
import { PROJECT_ACTIONS, type ProjectActionName } from './projectActions';
import { ProjectCard } from './ProjectCard';

interface ProjectRowProps {
  summary: ProjectSummary;
  isUnreadable: boolean;
  onOpen: (summary: ProjectSummary) => void;
  onShowMenu: (summary: ProjectSummary) => void;
  onAction: (name: ProjectActionName, summary: ProjectSummary) => void;
}

const ACCESSIBILITY_ACTIONS = PROJECT_ACTIONS.map(({ name, label }) => ({ name, label }));

export function ProjectRow({
  summary,
  isUnreadable,
  onOpen,
  onShowMenu,
  onAction,
}: ProjectRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiped = swipedId === summary.id;

  // FlashList reuses a row for another project, which must not inherit the swipe.
  useEffect(() => swipeableRef.current?.reset(), [summary.id]);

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
        enabled={!isUnreadable}
        overshootRight={false}
        containerStyle={styles.swipeable}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setSwipedId(summary.id)}
        onSwipeableClose={() => setSwipedId(null)}
      >
        <ProjectCard
          summary={summary}
          isUnreadable={isUnreadable}
          onPress={isSwiped ? undefined : () => onOpen(summary)}
          onLongPress={isSwiped || isUnreadable ? undefined : () => onShowMenu(summary)}
          accessibilityActions={isUnreadable ? [] : ACCESSIBILITY_ACTIONS}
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
