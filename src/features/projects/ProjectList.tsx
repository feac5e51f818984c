import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { MessageView } from '@/components/ui/MessageView';
import { screenStyles } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { formatCount } from '@/domain/length/formatLength';
import { isNameMatch } from '@/domain/project/projectName';
import type { ProjectSummary } from '@/domain/project/projectSummary';
import { createStyleHook } from '@/lib/theme';
import { useProjectList } from '@/store/storeHooks';
import { ProjectRow } from './ProjectRow';

type RowHandlers = Pick<ComponentProps<typeof ProjectRow>, 'onOpen' | 'onShowMenu' | 'onAction'>;

const MIN_COUNT_FOR_SEARCH = 10;
/** About one row. A swipeable row is costly to mount, and each one off screen delays the launch. */
const DRAW_DISTANCE = 90;

export function ProjectList({ onOpen, onShowMenu, onAction }: RowHandlers) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ProjectSummary>>(null);
  const summaries = useProjectList((list) => list.summaries);
  const unreadableIds = useProjectList((list) => list.unreadableIds);
  const [query, setQuery] = useState('');
  const hasSearch = summaries.length >= MIN_COUNT_FOR_SEARCH;
  const matches =
    hasSearch && query !== ''
      ? summaries.filter(({ name }) => isNameMatch(name, query))
      : summaries;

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
          {formatCount(matches.length, 'stair')}
        </AppText>
      </View>
      {matches.length === 0 ? (
        <MessageView
          illustration={<Icon name="search-outline" size={44} color="mutedText" />}
          title="No matching stairs"
          text="Check the spelling, or try part of the name."
          action={<Button variant="plain" label="Clear search" onPress={() => setQuery('')} />}
        />
      ) : (
        <FlashList
          ref={listRef}
          data={matches}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={(summary) => summary.id}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.listContent}
          renderItem={({ item }) => (
            <ProjectRow
              summary={item}
              isUnreadable={unreadableIds.includes(item.id)}
              onOpen={onOpen}
              onShowMenu={onShowMenu}
              onAction={onAction}
            />
          )}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: { gap: 12, paddingVertical: 8 },
  search: { backgroundColor: palette.recessed },
  count: { marginLeft: 4 },
  // Lets the last row scroll clear of the floating New project button.
  listContent: { paddingBottom: 96 },
}));
