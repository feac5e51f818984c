import { expect } from '@playwright/test';
import { getButton, getField, openPage, tapButton } from '../../scripts/previewDriver';
import { DECK_STAIR } from '../support/fixtures';
import { getCutFigure, test } from './previewTest';

const SCREEN_HEIGHT = 844;

/** Gives the page the insets of a phone, which the safe-area library reads from CSS. */
async function setSafeAreas(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

test('with safe areas, the rise, the going, the codes and four cut numbers need no scrolling', async ({
  page,
  openTestProject,
}) => {
  await setSafeAreas(page, { top: 47, bottom: 34 });
  await openTestProject();
  const figures = ['Riser height', 'Going', 'Risers', 'Stringer length'].map((label) =>
    getCutFigure(page, label),
  );
  for (const element of [
    getField(page, 'Total rise'),
    getField(page, 'Going'),
    getButton(page, 'NCC'),
    ...figures,
  ]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }
});

for (const name of ['Stair', 'Materials', 'Site']) {
  test(`every input of the ${name} page is within one screen of scrolling`, async ({
    page,
    openTestProject,
  }) => {
    await setSafeAreas(page, { top: 47, bottom: 34 });
    await openTestProject(DECK_STAIR);
    await openPage(page, name);
    const { y: pageBottom } = await getButton(page, 'Lumber').boundingBox();
    const { y: lastInputTop } = await page.getByRole('textbox').last().boundingBox();
    expect(lastInputTop + 44 - pageBottom).toBeLessThan(SCREEN_HEIGHT);
  });
}

const SAW_SCREENS = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  { viewport: { width: 800, height: 360 }, insets: { top: 24, right: 48, bottom: 24 } },
];
const SAW_STAIRS = {
  'the widest figures': {
    totalRiseMm: 587.375,
    riserCount: 3,
    goingMm: 277.8125,
    lowerFlooringMm: 19,
    upperFlooringMm: 12,
    availableRunMm: 400,
  },
  'metric figures': { units: 'metric', codeId: 'UKPartK', totalRiseMm: 610, upperOverhangMm: 30 },
};

for (const { viewport, insets } of SAW_SCREENS) {
  for (const [title, stair] of Object.entries(SAW_STAIRS)) {
    test(`at ${viewport.width} × ${viewport.height}, every saw step shows ${title}, its measurement and both buttons`, async ({
      page,
      openTestProject,
    }) => {
      await setSafeAreas(page, insets);
      await openTestProject(stair);
      await tapButton(page, 'Show at Saw');
      await page.setViewportSize(viewport);
      const next = getButton(page, 'Next');
      const getBlock = (text) => page.getByText(text).locator('..');
      for (let stepNumber = 1; stepNumber <= 9; stepNumber += 1) {
        await next.tap();
        for (const element of [
          getBlock('Tongue · Riser'),
          getBlock('Blade · Going'),
          getBlock(`Step ${stepNumber} of 9`),
          next,
        ]) {
          await expect(element).toBeInViewport({ ratio: 0.99 });
        }
        const { y, height } = await next.boundingBox();
        expect(y + height).toBeLessThanOrEqual(viewport.height - (insets.bottom ?? 0) + 1);
      }
    });
  }
}
