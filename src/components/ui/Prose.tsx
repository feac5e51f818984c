import { StyleSheet, Text } from 'react-native';
import { getSpokenLabel, splitMeasurements } from '@/domain/length/measurementText';
import { FONTS } from '@/lib/theme';
import { AppText, type AppTextProps } from './AppText';

/** Running text whose measurements are monospace, unbroken, and spoken as words. */
export function Prose({ children, ...props }: AppTextProps & { children: string }) {
  return (
    <AppText accessibilityLabel={getSpokenLabel(children)} {...props}>
      {splitMeasurements(children).map(({ text, isNumber }, index) =>
        isNumber ? (
          <Text key={index} style={styles.number}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: FONTS.mono, letterSpacing: -0.2 },
});
