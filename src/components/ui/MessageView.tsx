import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface MessageViewProps {
  illustration: ReactNode;
  title: string;
  text: string;
  action?: ReactNode;
}

/** Fills a screen that has no content, and says what to do next. */
export function MessageView({ illustration, title, text, action }: MessageViewProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {illustration}
      <AppText role="heading" variant="sheetTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText color="mutedText" style={styles.text}>
        {text}
      </AppText>
      {action}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 28 },
  title: { marginTop: 22, textAlign: 'center' },
  text: { maxWidth: 320, marginTop: 6, marginBottom: 22, textAlign: 'center' },
});
