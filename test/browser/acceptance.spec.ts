import { expect } from '@playwright/test';
import {
  enterLength,
  getButton,
  getField,
  getProjectRow,
  swipeLeft,
  tapButton,
  tapKeys,
} from '../../scripts/previewDriver';
import { createTestProject } from '../support/fixtures';
import { getCheckRow, getCutFigure, test } from './previewTest';
import { printPdf } from './printPdf';

async function createStair(page, totalRise, going) {
  await tapButton(page, 'New project');
  await enterLength(page, 'Total rise', totalRise);
  if (going) await enterLength(page, 'Going', going);
}

test('1: a fresh install shows the empty list', async ({ page, launchApp }) => {
  await launchApp();
  await expect(page.getByText('No stairs yet')).toBeVisible();
});

test('2: 105 in at a 10 in going gives 14 passing risers', async ({ page, launchApp }) => {
  await launchApp();
  await tapButton(page, 'New project');
  await tapKeys(page, '1', '0', '5', 'Next', '1', '0', 'Done');
  await expect(getCutFigure(page, 'Risers')).toHaveAccessibleName('Risers, 14, 13 treads');
  await expect(getCutFigure(page, 'Riser height')).toContainText('7 1/2"');
  await expect(getCutFigure(page, 'Total run')).toContainText('130"');
  await expect(page.getByText('Passes IRC 2021')).toBeVisible();
});

test('3: IBC fails the riser, one tap gives 15 at 7 in, and a reload keeps it', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await createStair(page, '105', '10');
  await tapButton(page, 'IBC');
  await expect(getCheckRow(page, 'Riser')).toContainText(/4" to 7".*Fail/);
  await tapButton(page, 'Recalculate: 15 risers at 7 inches');
  await expect(getCheckRow(page, 'Riser')).toContainText('Pass');

  await page.reload();
  await getProjectRow(page, 'Stair 1').tap();
  await expect(getCutFigure(page, 'Risers')).toHaveAccessibleName('Risers, 15, 14 treads');
  await expect(getCutFigure(page, 'Riser height')).toHaveAccessibleName('Riser height, 7 inches');
});

test('4: 96 1/2 is 2451 mm and displays as typed', async ({ page, launchApp }) => {
  await launchApp();
  await createStair(page, '96 1/2');
  await expect(getField(page, 'Total rise')).toHaveValue('96 1/2"');
  await tapButton(page, 'mm');
  await expect(getField(page, 'Total rise')).toHaveValue('2451 mm');
});

test('5: 9/0 shows an inline error', async ({ page, launchApp }) => {
  await launchApp();
  await tapButton(page, 'New project');
  await tapKeys(page, '9', '/', '0');
  await expect(page.getByRole('alert')).toHaveText("A fraction can't have 0 after the slash.");
});

test('6: 2600 mm at a 250 mm going passes Part K', async ({ page, launchApp }) => {
  await launchApp();
  await tapButton(page, 'New project');
  await tapButton(page, 'mm');
  await tapButton(page, 'Part K');
  await tapKeys(page, '2', '6', '0', '0', 'Next', '2', '5', '0', 'Done');
  await expect(getCutFigure(page, 'Risers')).toHaveAccessibleName('Risers, 13, 12 treads');
  await expect(getCutFigure(page, 'Riser height')).toContainText('200 mm');
  await expect(getCheckRow(page, '2R+T')).toContainText(/650 mm.*Pass/);
});

test('7: Show at Saw gives the riser and going at 72 pt or more', async ({
  page,
  openTestProject,
}) => {
  await openTestProject();
  await tapButton(page, 'Show at Saw');
  for (const name of ['7 and a half inches', '10 inches']) {
    const figure = page.getByLabel(name, { exact: true }).last();
    await expect(figure).toBeInViewport({ ratio: 1 });
    expect(
      await figure.evaluate((element) => parseFloat(getComputedStyle(element).fontSize)),
    ).toBeGreaterThanOrEqual(72);
  }
});

test('8: the exported PDF has the square layout on page 2, and can be printed', async ({
  page,
  openTestProject,
}) => {
  await openTestProject();
  await tapButton(page, 'Export PDF');
  await expect(getButton(page, 'Print')).toBeEnabled();
  const preview = page.frameLocator('iframe');
  await expect(preview.getByText('Cut list')).toBeVisible();
  const html = await preview
    .locator('html')
    .evaluate((element) => `<!doctype html>${element.outerHTML}`);
  const { pageTexts } = await printPdf(page, html);
  expect(pageTexts).toEqual([
    expect.stringContaining('Basement'),
    expect.stringContaining('Hook your tape'),
  ]);
});

test('9: two projects keep their last edits after a reload', async ({ page, launchApp }) => {
  await launchApp();
  await createStair(page, '105');
  await tapButton(page, 'Back');
  await createStair(page, '30');
  await page.reload();
  await expect(getProjectRow(page, 'Stair 1')).toContainText('14 risers');
  await expect(getProjectRow(page, 'Stair 2')).toContainText('4 risers');
});

test('10: a project that is swiped and confirmed is gone after a reload', async ({
  page,
  launchApp,
}) => {
  await launchApp([createTestProject()]);
  await swipeLeft(page, getProjectRow(page, 'Basement'));
  await tapButton(page, 'Delete');
  await getButton(page.getByRole('alertdialog'), 'Delete').tap();
  await expect(page.getByText('No stairs yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No stairs yet')).toBeVisible();
});

test('11: the info button on Total rise shows three sentences', async ({
  page,
  openTestProject,
}) => {
  await openTestProject();
  await tapButton(page, 'About total rise');
  await expect(page.getByRole('dialog', { name: 'Total rise' })).toHaveText(/^([^.]+\.){3}$/);
});

test('12: a stringer of 11.2 ft needs a 12 ft 2×12', async ({ page, launchApp }) => {
  await launchApp();
  await createStair(page, '73 1/2', '11');
  await tapButton(page, 'Lumber');
  await expect(page.getByText('12 ft 2×12', { exact: true })).toBeVisible();
});
