import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook, RADII, SPACING } from '@/lib/theme';

const TOAST_TYPE = 'pdfFailure';
const BOTTOM_BAR_CLEARANCE = 88;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  [TOAST_TYPE]: ({ isVisible, props }) => isVisible && <ToastContent onRetry={props.onRetry} />,
};

export function showFailureToast(onRetry: () => void): void {
  Toast.show({ type: TOAST_TYPE, props: { onRetry } });
}

export function hideFailureToast(): void {
  Toast.hide();
}

/** Mounted inside the preview, because a toast at the root would lie under that native modal. */
export function PdfFailureToast() {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_BAR_CLEARANCE;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      autoHide={false}
      swipeable={false}
    />
  );
}

function ToastContent({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="assertive" style={styles.toast}>
      <Icon name="alert-circle" color="onPanel" />
      <AppText variant="rowTitle" color="onPanel" style={styles.message}>
        Couldn&apos;t create PDF
      </AppText>
      <Button variant="onPanel" label="Retry" onPress={onRetry} style={styles.retry} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '92%',
    maxWidth: 420,
    padding: 8,
    paddingLeft: SPACING.margin,
    borderRadius: RADII.card,
    backgroundColor: palette.panel,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1 },
  retry: { paddingHorizontal: 18 },
}));
