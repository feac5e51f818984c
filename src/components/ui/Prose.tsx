import { StyleSheet, Text } from 'react-native';
import { splitMeasurements, toSpokenText } from '../../domain/length/measurementText';
import { FONTS } from '../../lib/theme';
import { AppText, type AppTextProps } from './AppText';

/** Running text whose measurements are monospace, unbroken, and spoken as words. */
export function Prose({ children, ...props }: AppTextProps & { children: string }) {
  return (
    <AppText accessibilityLabel={toSpokenText(children)} {...props}>
      {splitMeasurements(children).map(({ text, isMeasurement }, index) =>
        isMeasurement ? (
          <Text key={index} style={styles.measurement}>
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
  measurement: { fontFamily: FONTS.mono, letterSpacing: -0.6 },
});
