import { useDeferredValue, type Ref } from 'react';
import { View } from 'react-native';
import { staleStyles } from '@/components/form/staleStyles';
import { NoticeList } from '@/components/ui/Notice';
import { screenStyles } from '@/components/ui/Screen';
import { listWarnings, NO_STRINGER_ADVISORY } from '@/domain/report/advisories';
import { hasStringer } from '@/domain/stair/stairQueries';
import {
  useDisplayedStair,
  useEditor,
  useIsResultCurrent,
  useLengthFormat,
} from '@/store/storeHooks';
import { ChecksPanel } from './ChecksPanel';

// These sections are deferred, so that a keystroke draws the diagram and the cut sheet first.

export function WarningsSection() {
  const stair = useDeferredValue(useDisplayedStair());
  const format = useLengthFormat();
  if (!stair) return null;
  return (
    <NoticeList
      advisories={[
        ...listWarnings(stair, format),
        hasStringer(stair) ? null : NO_STRINGER_ADVISORY,
      ]}
    />
  );
}

export function ChecksSection({ ref }: { ref: Ref<View> }) {
  const stair = useDeferredValue(useDisplayedStair());
  const project = useDeferredValue(useEditor((state) => state.session.displayedProject));
  const isCurrent = useDeferredValue(useIsResultCurrent());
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
