import { chromium } from '@playwright/test';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/lib/palettes';
import { getLaunchOptions } from './chromium';

interface IconDefinition {
  fileName: string;
  sizePx: number;
  /** The fraction of the image that the mark's 100-unit square covers. */
  scale: number;
  background?: string;
  stringer: string;
  marks: string;
}

const { accent, timber, tread } = LIGHT_PALETTE;
const ON_ACCENT = { stringer: timber, marks: '#FFFFFF' };

const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', sizePx: 1024, scale: 0.7, background: accent, ...ON_ACCENT },
  { fileName: 'logo.png', sizePx: 216, scale: 0.7, background: accent, ...ON_ACCENT },
  { fileName: 'adaptive-icon.png', sizePx: 1024, scale: 0.44, ...ON_ACCENT },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    scale: 0.44,
    stringer: '#000000',
    marks: '#000000',
  },
  { fileName: 'splash-light.png', sizePx: 1024, scale: 0.62, stringer: tread, marks: accent },
  {
    fileName: 'splash-dark.png',
    sizePx: 1024,
    scale: 0.62,
    stringer: timber,
    marks: DARK_PALETTE.accent,
  },
];

/** A notched stringer, with a carpenter's V mark pointing at its middle tooth. */
function renderIconSvg({ scale, background, stringer, marks }: IconDefinition): string {
  const side = 100 / scale;
  const origin = (100 - side) / 2;
  return `<body style="margin:0;background:${background ?? 'none'}">
    <svg viewBox="${origin} ${origin} ${side} ${side}" style="display:block" stroke-linejoin="round" stroke-linecap="round">
      <path d="M5 92V67H35V42H65V17H95V40L33 92Z" fill="${stringer}" stroke="${stringer}" stroke-width="4"/>
      <path d="M5 24L26 33L19 11" fill="none" stroke="${marks}" stroke-width="7"/>
    </svg>
  </body>`;
}

async function renderIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(renderIconSvg(icon));
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.background });
  }
  await browser.close();
}

renderIcons();
