import { StyleSheet, Text } from 'react-native';
import { toSpokenText } from '../../domain/length/measurementText';
import { FONTS, MONO_GLYPH_WIDTH } from '../../lib/theme';
import { AppText, type AppTextProps } from './AppText';

interface FigureProps extends Omit<AppTextProps, 'variant'> {
  children: string;
  size: number;
}

/** Letter spacing as a fraction of the font size. It tightens DM Mono's wide space and slash. */
const TRACKING = -0.06;
const UNIT_WORD_SCALE = 0.6;
const MIN_UNIT_WORD_SIZE = 13;

/** One measurement or count, in monospace. A trailing metric unit is smaller, and in DM Sans. */
export function Figure({ children, size, style, ...props }: FigureProps) {
  const [number, unitWord] = splitUnitWord(children);
  const sizeStyle = {
    fontSize: size,
    lineHeight: Math.ceil(size * 1.2),
    letterSpacing: size * TRACKING,
  };
  return (
    <AppText
      accessibilityLabel={toSpokenText(children)}
      {...props}
      style={[styles.figure, sizeStyle, style]}
    >
      {number}
      {unitWord ? (
        <Text
          style={[
            styles.unitWord,
            { fontSize: Math.max(MIN_UNIT_WORD_SIZE, size * UNIT_WORD_SCALE) },
          ]}
        >
          {unitWord}
        </Text>
      ) : null}
    </AppText>
  );
}

/** Returns the largest size up to `maxSize` at which `text` fits `width` on one line. */
export function fitFigureSize(text: string, width: number, maxSize: number): number {
  const [number, unitWord] = splitUnitWord(text);
  const widthPerPoint =
    number.length * (MONO_GLYPH_WIDTH + TRACKING) + unitWord.length * 0.7 * UNIT_WORD_SCALE;
  return Math.min(maxSize, Math.floor(width / widthPerPoint));
}

function splitUnitWord(text: string): [number: string, unitWord: string] {
  const unitIndex = text.search(/ mm?$/);
  return unitIndex < 0
    ? [text, '']
    : [text.slice(0, unitIndex), `\u00a0${text.slice(unitIndex + 1)}`];
}

const styles = StyleSheet.create({
  figure: { fontFamily: FONTS.mono },
  unitWord: { fontFamily: FONTS.sansMedium, letterSpacing: 0 },
});
