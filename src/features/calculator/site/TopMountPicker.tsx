import { View } from 'react-native';
import { DrawingView } from '@/components/shared/DrawingView';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createMountDrawing } from '@/domain/drawing/createMountDrawing';
import { TOP_MOUNTS, type TopMount } from '@/domain/stair/types';
import { createStyleHook, RADII } from '@/lib/theme';
import { useServices } from '@/services/ServicesContext';
import { useEditor } from '@/store/storeHooks';

const LABELS: Record<TopMount, string> = { belowFloor: 'One step down', flush: 'Flush' };
const PICTURE_SIZE = { width: 112, height: 72 };

export function TopMountPicker() {
  const styles = useStyles();
  const { haptics } = useServices();
  const selectedMount = useEditor((state) => state.session.project.topMount);
  const applyEdit = useEditor((state) => state.applyEdit);

  function selectMount(topMount: TopMount) {
    if (topMount === selectedMount) return;
    haptics.signalSelection();
    applyEdit((project) => ({ ...project, topMount }));
  }

  return (
    <View role="radiogroup" accessibilityLabel="Top mount" style={styles.options}>
      {TOP_MOUNTS.map((topMount) => {
        const isSelected = topMount === selectedMount;
        return (
          <Touchable
            key={topMount}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={LABELS[topMount]}
            onPress={() => selectMount(topMount)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <DrawingView drawing={createMountDrawing(topMount, PICTURE_SIZE)} />
            <View style={styles.caption}>
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={16}
                color={isSelected ? 'accent' : 'mutedText'}
              />
              <AppText variant="detailBold" style={styles.label}>
                {LABELS[topMount]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  options: { flexDirection: 'row', gap: 8 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 8,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: palette.hairline,
  },
  selected: { borderColor: palette.accent },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingHorizontal: 2 },
  label: { flexShrink: 1 },
}));
