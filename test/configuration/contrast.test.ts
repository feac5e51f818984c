import { DARK_PALETTE, LIGHT_PALETTE, SAW_PALETTE } from '@/lib/palettes';

/** Each text colour, with every background that it is used on. */
const BACKGROUNDS_BY_TEXT = {
  text: [
    'canvas',
    'surface',
    'recessed',
    'field',
    'keypad',
    'digitKey',
    'passFill',
    'failFill',
    'warningFill',
  ],
  mutedText: ['canvas', 'surface', 'recessed', 'field', 'keypad'],
  accent: ['canvas', 'surface', 'field', 'keypad', 'failFill', 'warningFill'],
  pass: ['canvas', 'surface', 'passFill'],
  fail: ['canvas', 'surface', 'failFill'],
  warning: ['canvas', 'surface', 'warningFill'],
  onAccent: ['accent'],
  onCapsule: ['capsule'],
  onDestructive: ['destructive'],
  onPanel: ['panel', 'panelRaised'],
  onPanelMuted: ['panel'],
  onPanelAccent: ['panel'],
};

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
  ['saw', SAW_PALETTE],
])('all text in the %s palette has a contrast of at least 4.5', (_, palette) => {
  const lowContrastPairs = Object.entries(BACKGROUNDS_BY_TEXT).flatMap(([text, backgrounds]) =>
    backgrounds
      .filter((background) => getContrastRatio(palette[text], palette[background]) < 4.5)
      .map((background) => `${text} on ${background}`),
  );
  expect(lowContrastPairs).toEqual([]);
});
