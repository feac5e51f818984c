import { Pressable, ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Rectangle, Size } from '@/domain/geometry';
import { HELP_TEXTS, type HelpKey } from '@/domain/help/help';
import { clampValue } from '@/domain/tolerance';
import { createStyleHook, RADII, SPACING } from '@/lib/theme';
import { useAndroidBack } from '@/lib/useAndroidBack';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { AppText } from '../ui/AppText';
import { Prose } from '../ui/Prose';
import { useTapGuard } from '../ui/TapGuard';

export interface HelpRequest {
  helpKey: HelpKey;
  /** In the coordinates of the host. */
  anchor: Rectangle;
  host: Size;
}

const MAX_WIDTH = 300;
const ARROW_SIZE = 14;
const ANCHOR_GAP = 10;

export function HelpPopover({
  helpKey,
  anchor,
  host,
  onClose,
}: HelpRequest & { onClose: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, text } = HELP_TEXTS[helpKey];
  const { guardTap } = useTapGuard();
  useAndroidBack(true, onClose);
  useAnnouncement(text);

  function closeByTap(event: GestureResponderEvent) {
    guardTap(event);
    onClose();
  }

  const width = Math.min(MAX_WIDTH, host.width - 2 * SPACING.margin);
  const anchorX = anchor.x + anchor.width / 2;
  const left = clampValue(anchorX - width / 2, SPACING.margin, host.width - width - SPACING.margin);
  const arrowLeft =
    clampValue(anchorX - left, RADII.card + 8, width - RADII.card - 8) - ARROW_SIZE / 2;

  const spaceAbove = anchor.y - ANCHOR_GAP;
  const spaceBelow = host.height - (anchor.y + anchor.height + ANCHOR_GAP);
  const isBelow = spaceBelow >= spaceAbove;
  const position = isBelow
    ? { top: host.height - spaceBelow, maxHeight: spaceBelow - insets.bottom - 8 }
    : { bottom: host.height - spaceAbove, maxHeight: spaceAbove - insets.top - 8 };

  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      <Pressable
        role="button"
        accessibilityLabel="Close help"
        onPress={closeByTap}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        accessibilityLabel={title}
        style={[styles.popover, { left, width }, position]}
      >
        <View
          style={[styles.arrow, isBelow ? styles.arrowUp : styles.arrowDown, { left: arrowLeft }]}
        />
        <ScrollView>
          <Pressable accessible={false} tabIndex={-1} onPress={closeByTap} style={styles.content}>
            <AppText role="heading" variant="rowTitle" color="onCapsule">
              {title}
            </AppText>
            <Prose color="onCapsule">{text}</Prose>
          </Pressable>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  popover: {
    position: 'absolute',
    borderRadius: RADII.card,
    backgroundColor: palette.capsule,
    // The outline separates the popover from the cut sheet, which has the same colour.
    boxShadow: `0 0 0 1px ${palette.mutedText}, 0 8px 24px rgba(0, 0, 0, 0.3)`,
  },
  content: { gap: 2, paddingHorizontal: SPACING.margin, paddingVertical: 14 },
  arrow: {
    position: 'absolute',
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    borderColor: palette.mutedText,
    backgroundColor: palette.capsule,
    transform: [{ rotate: '45deg' }],
  },
  arrowUp: { top: -ARROW_SIZE / 2 - 1, borderTopWidth: 1, borderLeftWidth: 1 },
  arrowDown: { bottom: -ARROW_SIZE / 2 - 1, borderBottomWidth: 1, borderRightWidth: 1 },
}));
