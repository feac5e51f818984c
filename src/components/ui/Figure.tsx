import { StyleSheet, Text } from 'react-native';
import { MONO_GLYPH_WIDTH } from '@/domain/drawing/drawing';
import { getSpokenLabel } from '@/domain/length/measurementText';
import { roundToStep } from '@/domain/tolerance';
import { FONTS } from '@/lib/theme';
import { AppText, type AppTextProps } from './AppText';

interface FigureProps extends Omit<AppTextProps, 'variant'> {
  children: string;
  size: number;
}

// Widths and letter spacing are fractions of the font size.
const TRACKING = -0.03;
const SANS_SPACE_WIDTH = 0.27;
const FRACTION_SPACE_TRACKING = 0.1;
const SANS_LETTER_WIDTH = 0.9;
const UNIT_WORD_SCALE = 0.6;
const MIN_UNIT_WORD_SIZE = 13;
/** Few distinct sizes keep a figure steady while its value changes. */
const FITTED_SIZE_STEP = 4;

/** Splitting by this puts numbers at even indices, and spaces and unit words at odd ones. */
const SANS_PARTS = /( (?:mm|m|ft)\b| )/;

/**
 * One measurement or count, in monospace. Spaces are in DM Sans, because a monospace space is so
 * wide that `7 1/2"` reads as two numbers.
 */
export function Figure({ children, size, style, ...props }: FigureProps) {
  const sizeStyle = {
    fontSize: size,
    lineHeight: Math.ceil(size * 1.2),
    letterSpacing: size * TRACKING,
  };
  const spaceStyle = { letterSpacing: size * FRACTION_SPACE_TRACKING };
  const unitStyle = {
    fontSize: Math.max(MIN_UNIT_WORD_SIZE, size * UNIT_WORD_SCALE),
    letterSpacing: 0,
  };
  return (
    <AppText
      accessibilityLabel={getSpokenLabel(children)}
      {...props}
      style={[styles.figure, sizeStyle, style]}
    >
      {children.split(SANS_PARTS).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} style={[styles.sansPart, part === ' ' ? spaceStyle : unitStyle]}>
            {part}
          </Text>
        ),
      )}
    </AppText>
  );
}

/** Returns the largest size up to `maxSize` at which `text` fits `width` on one line. */
export function fitFigureSize(text: string, width: number, maxSize: number): number {
  const widthPerPoint = [...text].reduce((sum, character) => sum + getGlyphWidth(character), 0);
  return Math.min(maxSize, roundToStep(width / widthPerPoint, FITTED_SIZE_STEP, 'down'));
}

function getGlyphWidth(character: string): number {
  if (character === ' ') return SANS_SPACE_WIDTH + FRACTION_SPACE_TRACKING;
  return /[a-z]/.test(character)
    ? SANS_LETTER_WIDTH * UNIT_WORD_SCALE
    : MONO_GLYPH_WIDTH + TRACKING;
}

const styles = StyleSheet.create({
  figure: { fontFamily: FONTS.mono },
  sansPart: { fontFamily: FONTS.sansMedium },
});
