import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme';
import { screenStyles } from '../ui/Screen';
import { TapShield, useTapGuard } from '../ui/TapGuard';

interface BottomDialogProps {
  children: ReactNode;
  onRequestClose: () => void;
  /** False while the dialog holds typed text, which a stray tap must not discard. */
  isClosedByScrim: boolean;
}

/** Used instead of `Alert`, which has no text field on Android and holds only three buttons. */
export function BottomDialog({ children, onRequestClose, isClosedByScrim }: BottomDialogProps) {
  const styles = useStyles();
  const { guardTap } = useTapGuard();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.margin);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {isClosedByScrim && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={(event) => {
              guardTap(event);
              onRequestClose();
            }}
            style={StyleSheet.absoluteFill}
          />
        )}
        <ScrollView keyboardShouldPersistTaps="always" bounces={false} style={styles.dialog}>
          <View style={[screenStyles.column, styles.content, { paddingBottom }]}>{children}</View>
        </ScrollView>
      </KeyboardAvoidingView>
      {/* A modal is its own window, which the shield at the root cannot cover. */}
      <TapShield />
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.canvas,
    boxShadow: `0 0 0 1px ${palette.hairline}`,
  },
  content: { gap: 12, paddingTop: SPACING.section },
}));
