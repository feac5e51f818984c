import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  chooseBackupFile,
  enterLength,
  getProjectRow,
  openPage,
  openRowMenu,
  tapButton,
  tapKeys,
} from '../../scripts/previewDriver';
import { createTestProject } from '../support/fixtures';
import { test } from './previewTest';

async function readPreviewText(page) {
  await tapButton(page, 'Export PDF');
  return (await page.frameLocator('iframe').locator('body').innerText()).replace(/\s+/g, ' ');
}

const DECK_RESULTS = {
  Closed: [
    'Top seat length (for the overhang) 9 1/2"',
    '4 × 10 ft 1×10',
    'Pad starts (at the heel) 60 9/16"',
  ],
  'Filler strips': ['48" × 2 5/8" × 3/4"', '4 × 10 ft 1×4', 'Pad starts (at the heel) 61 5/16"'],
};

for (const [riserStyle, texts] of Object.entries(DECK_RESULTS)) {
  test(`a deck with the risers "${riserStyle}" goes from New project to a PDF with every figure`, async ({
    page,
    launchApp,
  }) => {
    await launchApp();
    await tapButton(page, 'New project');
    await tapKeys(page, '5', '8', '3/4', 'Done');
    await openPage(page, 'Materials');
    await tapButton(page, '5/4×6');
    await enterLength(page, 'Stair width', '48');
    await tapButton(page, riserStyle);
    await openPage(page, 'Site');
    await enterLength(page, 'Existing overhang', '1');
    const pdfText = await readPreviewText(page);
    const expectedTexts = ['Passes IRC 2021', '7 × 10 ft 5/4×6', '14 in all', '108 3/4"', ...texts];
    expect(expectedTexts.filter((text) => !pdfText.includes(text))).toEqual([]);
  });
}

test('a downloaded backup restores into an empty app', async ({ page, launchApp }) => {
  await launchApp([createTestProject()]);
  await openPage(page, 'Settings');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Back up');
  const text = await readFile(await (await download).path(), 'utf8');

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await openPage(page, 'Settings');
  await chooseBackupFile(page, text);
  await tapButton(page, 'Restore now');
  await openPage(page, 'Projects');
  await expect(getProjectRow(page, 'Basement')).toContainText('14 risers');
});

test('a long press opens the menu, which duplicates the project', async ({ page, launchApp }) => {
  await launchApp([createTestProject()]);
  await openRowMenu(page, getProjectRow(page, 'Basement'));
  await tapButton(page, 'Duplicate');
  await expect(getProjectRow(page, 'Basement copy')).toBeVisible();
});
