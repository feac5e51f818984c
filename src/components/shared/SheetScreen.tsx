import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { Screen, screenStyles } from '../ui/Screen';
import { HelpHost } from './HelpHost';
import { ToastHost } from './ToastHost';

interface SheetScreenProps {
  title: string;
  /** A button beside Close. */
  action?: ReactNode;
  children: ReactNode;
}

/** A modal screen with its own title and close button, which Android's modals lack. */
export function SheetScreen({ title, action, children }: SheetScreenProps) {
  const navigation = useNavigation();
  return (
    <HelpHost>
      {/* An iOS sheet already starts below the status bar. */}
      <Screen hasTopInset={Platform.OS !== 'ios'}>
        <View style={[screenStyles.column, styles.header]}>
          <AppText role="heading" variant="sheetTitle" style={styles.title}>
            {title}
          </AppText>
          {action}
          <RoundButton
            icon="close"
            accessibilityLabel="Close"
            onPress={() => navigation.goBack()}
          />
        </View>
        {children}
        <ToastHost />
      </Screen>
    </HelpHost>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 16,
    paddingBottom: 10,
  },
  title: { flex: 1, marginLeft: 4 },
});
