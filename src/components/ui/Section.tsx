import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/domain/geometry';
import { SPACING } from '@/lib/theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A control at the end of the title line. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A titled group of cards. */
export function Section({ title, accessory, children }: SectionProps) {
  return (
    <View>
      <View style={[styles.heading, accessory ? styles.withAccessory : styles.alone]}>
        <AppText role="heading" variant="caption" color="mutedText" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    marginHorizontal: 4,
  },
  alone: { marginTop: SPACING.section - SPACING.betweenCards, marginBottom: 8 },
  withAccessory: { minHeight: MIN_TOUCH_TARGET, marginTop: -4 },
  title: { flexShrink: 1 },
  content: { gap: 8 },
});
