import { expect } from '@playwright/test';
import { getButton, getCenter, getField, openPage, tapButton } from '../../scripts/previewDriver';
import { createTestProject } from '../support/fixtures';
import { getCutFigure, test } from './previewTest';

/** The clock stands still between the two taps, so that a slow machine cannot separate them. */
async function tapTwice(page, target, secondPoint = undefined) {
  await target.tap({ trial: true });
  const firstPoint = await getCenter(target);
  await page.clock.pauseAt(Date.now() + 5000);
  await page.touchscreen.tap(firstPoint.x, firstPoint.y);
  await page.clock.runFor(150);
  const { x, y } = secondPoint ?? firstPoint;
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('on New project types nothing', async ({ page, launchApp }) => {
  await launchApp([createTestProject()]);
  await tapTwice(page, getButton(page, 'New project'));
  await expect(getField(page, 'Total rise')).toHaveValue('');
});

test('on Done leaves the code as it is', async ({ page, openTestProject }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openTestProject({ units: 'metric' });
  await getField(page, 'Total rise').tap();
  await tapTwice(page, getButton(page, 'Done'));
  await expect(page.getByText('Passes IRC 2021')).toBeVisible();
});

test("on a sheet's Close leaves the units as they are", async ({ page, openTestProject }) => {
  await openTestProject();
  await tapButton(page, 'Lumber');
  await tapTwice(page, getButton(page, 'Close'));
  await expect(getField(page, 'Total rise')).toHaveValue('105"');
});

test("on the saw view's Close stays in the calculator", async ({ page, openTestProject }) => {
  await openTestProject();
  await tapButton(page, 'Show at Saw');
  await tapTwice(page, getButton(page, 'Close'));
  await expect(getField(page, 'Total rise')).toBeVisible();
});

test('on an option chooses that option only', async ({ page, openTestProject }) => {
  await openTestProject();
  await tapTwice(page, getButton(page, /^15 risers/));
  await expect(getCutFigure(page, 'Risers')).toHaveAccessibleName('Risers, 15, 14 treads');
});

test('on a field under the keypad types nothing', async ({ page, openTestProject }) => {
  await openTestProject();
  await openPage(page, 'Materials');
  await tapTwice(page, getField(page, 'Stair width'));
  await expect(getField(page, 'Stair width')).toHaveValue('36"');
});

test('on a digit types it twice', async ({ page, launchApp }) => {
  await launchApp();
  await tapButton(page, 'New project');
  await tapTwice(page, getButton(page, '7'));
  await expect(getField(page, 'Total rise')).toHaveValue('77');
});

test('on Next at the saw takes two steps', async ({ page, openTestProject }) => {
  await openTestProject();
  await tapButton(page, 'Show at Saw');
  await tapTwice(page, getButton(page, 'Next'));
  await expect(page.getByText('Step 2 of 20')).toBeVisible();
});

test('elsewhere on the screen counts', async ({ page, openTestProject }) => {
  await openTestProject();
  await getField(page, 'Total rise').tap();
  await tapTwice(page, getButton(page, 'Done'), await getCenter(getButton(page, 'mm')));
  await expect(getField(page, 'Total rise')).toHaveValue('2667 mm');
});
