import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { LIGHT_PALETTE, type Palette } from './palettes';

/** Each weight is its own family, so no style sets `fontWeight`. */
export const FONTS = {
  sans: 'DMSans_400Regular',
  sansMedium: 'DMSans_500Medium',
  sansBold: 'DMSans_700Bold',
  sansBlack: 'DMSans_900Black',
  mono: 'DMMono_500Medium',
};

export const TEXT_VARIANTS = {
  screenTitle: { fontFamily: FONTS.sansBlack, fontSize: 33, lineHeight: 42, letterSpacing: -1 },
  sheetTitle: { fontFamily: FONTS.sansBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headerTitle: { fontFamily: FONTS.sansBold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: FONTS.sansMedium, fontSize: 18, lineHeight: 26 },
  rowTitle: { fontFamily: FONTS.sansBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  detailBold: { fontFamily: FONTS.sansBold, fontSize: 13, lineHeight: 18 },
  link: { fontFamily: FONTS.sansMedium, fontSize: 14, lineHeight: 18 },
  footnote: { fontFamily: FONTS.sans, fontSize: 12, lineHeight: 17 },
  footnoteBold: { fontFamily: FONTS.sansBold, fontSize: 12, lineHeight: 16 },
  toolLabel: { fontFamily: FONTS.sansMedium, fontSize: 11, lineHeight: 15 },
  caption: {
    fontFamily: FONTS.sansMedium,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const FIGURE_SIZES = { hero: 40, large: 28, medium: 22, small: 16 };

export const SPACING = { margin: 16, section: 20, betweenCards: 10 };
export const RADII = { card: 16, field: 12, capsule: 999 };

/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
/** Above this system text scale, side-by-side content is stacked. */
export const STACKING_FONT_SCALE = 1.3;

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook that gives the style sheet for the current palette, built once per palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  function getSheet(palette: Palette): Styles {
    const sheet = sheets.get(palette) ?? StyleSheet.create(buildStyles(palette));
    sheets.set(palette, sheet);
    return sheet;
  }
  return function useStyles() {
    return getSheet(usePalette());
  };
}
