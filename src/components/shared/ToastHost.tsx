import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { toSpokenText } from '@/domain/length/measurementText';
import { createStyleHook, RADII, SPACING } from '@/lib/theme';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Prose } from '../ui/Prose';

interface ToastMessage {
  icon: IconName;
  text: string;
  /** A toast that offers Retry stays until `hideToast`. */
  onRetry?: () => void;
}

const TOAST_TYPE = 'message';
const TOAST_DURATION_MS = 3000;
/** The tallest bottom area is the tab bar with New project above it. */
const BOTTOM_BAR_CLEARANCE = 132;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  [TOAST_TYPE]: ({ isVisible, props }) => isVisible && <ToastContent {...props} />,
};

export function showToast(message: ToastMessage): void {
  Toast.show({ type: TOAST_TYPE, props: message, autoHide: !message.onRetry });
  AccessibilityInfo.announceForAccessibility(toSpokenText(message.text));
}

export function hideToast(): void {
  Toast.hide();
}

/** The host mounted last shows the toasts. A native modal needs its own, as it covers the root. */
export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_BAR_CLEARANCE;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      visibilityTime={TOAST_DURATION_MS}
      swipeable={false}
    />
  );
}

function ToastContent({ icon, text, onRetry }: ToastMessage) {
  const styles = useStyles();
  return (
    <View role={onRetry ? 'alert' : 'status'} style={[styles.toast, !onRetry && styles.passive]}>
      <Icon name={icon} color="onCapsule" />
      <Prose variant="rowTitle" color="onCapsule" style={styles.message}>
        {text}
      </Prose>
      {onRetry && <Button variant="onPanel" label="Retry" onPress={onRetry} style={styles.retry} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '92%',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 8,
    paddingHorizontal: SPACING.margin,
    borderRadius: RADII.card,
    backgroundColor: palette.capsule,
    boxShadow: `0 0 0 1px ${palette.mutedText}, 0 6px 20px rgba(0, 0, 0, 0.25)`,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1 },
  retry: { marginRight: -8, paddingHorizontal: 18 },
}));
