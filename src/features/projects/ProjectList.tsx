import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { MessageView } from '@/components/ui/MessageView';
import { screenStyles } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { formatCount } from '@/domain/length/formatLength';
import type { ProjectSummary } from '@/domain/project/projectSummary';
import { createStyleHook } from '@/lib/theme';
import type { UnreadableProject } from '@/services/storage/projectRepository';
import { useProjectList } from '@/store/storeHooks';
import { ProjectRow, type SwipeableRef } from './ProjectRow';
import { UnreadableProjectRow } from './UnreadableProjectRow';
import { useProjectSearch } from './useProjectSearch';
import { useToday } from './useToday';

interface ProjectListProps extends Pick<
  ComponentProps<typeof ProjectRow>,
  'onOpen' | 'onShowMenu' | 'onAction'
> {
  onDeleteUnreadable: (project: UnreadableProject) => void;
}

type ListItem = ProjectSummary | UnreadableProject;

/** About one row. A swipeable row is costly to mount, and each one off screen delays the launch. */
const DRAW_DISTANCE = 90;

export function ProjectList({
  onOpen,
  onShowMenu,
  onAction,
  onDeleteUnreadable,
}: ProjectListProps) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const swipedRow = useRef<SwipeableRef | null>(null);
  const today = useToday();
  const { hasSearch, query, setQuery, matches } = useProjectSearch();
  const unreadableProjects = useProjectList((list) => list.unreadableProjects);
  const unreadableIds = new Set(unreadableProjects.map(({ id }) => id));
  const items = [...unreadableProjects, ...matches.filter(({ id }) => !unreadableIds.has(id))];

  function closeOtherRow(swipeableRef: SwipeableRef) {
    if (swipedRow.current !== swipeableRef) swipedRow.current?.current?.close();
    swipedRow.current = swipeableRef;
  }

  // A new, duplicated or edited project moves to the top, where the user should see it.
  const newestId = matches[0]?.id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [newestId]);

  return (
    <>
      <View style={[screenStyles.column, styles.header]}>
        {hasSearch && (
          <TextField
            accessibilityLabel="Search projects"
            placeholder="Search projects"
            role="searchbox"
            returnKeyType="search"
            clearButtonMode="always"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
        )}
        <AppText variant="caption" color="mutedText" style={styles.count}>
          {formatCount(items.length, 'stair')}
        </AppText>
      </View>
      {items.length === 0 ? (
        <MessageView
          illustration={<Icon name="search-outline" size={44} color="mutedText" />}
          title="No matching stairs"
          text="Check the spelling, or try part of the name or the code."
          action={<Button variant="plain" label="Clear search" onPress={() => setQuery('')} />}
        />
      ) : (
        <FlashList
          ref={listRef}
          data={items}
          getItemType={(item) => ('reason' in item ? 'unreadable' : 'project')}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={(item) => item.id}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          renderItem={({ item }) =>
            'reason' in item ? (
              <UnreadableProjectRow project={item} onDelete={onDeleteUnreadable} />
            ) : (
              <ProjectRow
                summary={item}
                today={today}
                onSwipeStart={closeOtherRow}
                onOpen={onOpen}
                onShowMenu={onShowMenu}
                onAction={onAction}
              />
            )
          }
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: { gap: 12, paddingVertical: 8 },
  search: { backgroundColor: palette.recessed },
  count: { marginLeft: 4 },
}));
