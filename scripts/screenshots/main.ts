import { chromium, type Browser } from '@playwright/test';
import type { Size } from '@/domain/geometry';
import { getLaunchOptions } from '../chromium';
import { startPreviewServer } from '../previewServer';
import { reachState, type ScreenState } from './screenState';
import { SCREEN_STATES } from './states';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 500;

const VIEWPORTS: Size[] = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

async function captureState(browser: Browser, url: string, state: ScreenState, viewport: Size) {
  const page = await browser.newPage({
    viewport,
    hasTouch: true,
    isMobile: true,
    deviceScaleFactor: 2,
  });
  await reachState(page, url, state);

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${viewport.width}-${colorScheme}/${state.name}.png`,
    });
  }
  await page.close();
}

/** Captures every state whose name matches the regular expression `namePattern`. */
async function captureStates(namePattern = '') {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  const states = SCREEN_STATES.filter(({ name }) => new RegExp(namePattern).test(name));
  for (const state of states) {
    await Promise.all(
      VIEWPORTS.map((viewport) => captureState(browser, server.url, state, viewport)),
    );
  }
  await browser.close();
  server.stop();
  console.log(`Captured ${states.length} states in ${OUTPUT_DIRECTORY}/`);
}

captureStates(process.argv[2]);
