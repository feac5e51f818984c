import { expect } from '@playwright/test';
import { LENGTH_FIELDS } from '@/domain/project/lengthFields';
import {
  getField,
  getProjectRow,
  launchPreview,
  openPage,
  tapButton,
  tapKeys,
} from '../../scripts/previewDriver';
import { createTestProject, DECK_STAIR } from '../support/fixtures';
import { getCheckRow, test } from './previewTest';

test.describe('the keypad', () => {
  test('replaces the tapped value with feet, inches and a fraction', async ({
    page,
    openTestProject,
  }) => {
    await openTestProject();
    await getField(page, 'Total rise').tap();
    await tapKeys(page, '8', 'ft', '4', '3/8');
    await expect(getField(page, 'Total rise')).toHaveValue("8' 4 3/8");
    await expect(page.getByText('= 100 3/8"')).toBeVisible();
  });

  test('shares the caret with a hardware keyboard', async ({ page, launchApp }) => {
    await launchApp();
    await tapButton(page, 'New project');
    await tapKeys(page, '1');
    await page.keyboard.type('5', { delay: 30 });
    await page.keyboard.press('ArrowLeft', { delay: 30 });
    await tapKeys(page, '0');
    await expect(getField(page, 'Total rise')).toHaveValue('105');
  });

  test('Enter on a hardware keyboard selects the value of the next field', async ({
    page,
    launchApp,
  }) => {
    await launchApp();
    await tapButton(page, 'New project');
    await page.keyboard.type('105\n10.5');
    await expect(getField(page, 'Going')).toHaveValue('10.5');
  });

  test('keeps each field in view on a small phone, under the "Not saved" banner', async ({
    page,
    previewUrl,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await launchPreview(page, `${previewUrl}?fault=storage`, [createTestProject(DECK_STAIR)]);
    await getProjectRow(page, 'Basement').tap();
    await page.getByText('Not saved').last().waitFor();
    for (const name of ['Stair', 'Materials', 'Site']) {
      await openPage(page, name);
      const labels = Object.values(LENGTH_FIELDS)
        .filter((field) => field.page === name.toLowerCase())
        .map(({ label }) => label);
      await getField(page, labels[0]).tap();
      for (const label of labels) {
        await expect(getField(page, label).and(page.locator(':focus'))).toBeInViewport({
          ratio: 0.99,
        });
        await tapKeys(page, 'Next');
      }
    }
  });

  test('keeps a low field in view while the results above it grow', async ({
    page,
    openTestProject,
  }) => {
    await openTestProject({ availableRunMm: 3400 });
    await getField(page, 'Target riser').tap();
    await tapKeys(page, '6');
    await page.getByText("It doesn't fit").waitFor();
    await expect(getField(page, 'Target riser')).toBeInViewport({ ratio: 0.99 });
  });

  test('opens from a tap near the bottom of the going', async ({ page, openTestProject }) => {
    await openTestProject({ goingMm: 279.4 });
    const { x, y, height } = await getField(page, 'Going').boundingBox();
    await page.touchscreen.tap(x + 40, y + height - 8);
    await expect(getField(page, 'Going').and(page.locator(':focus'))).toHaveValue('11"');
  });
});

test.describe('a result behind the keypad', () => {
  test.beforeEach(async ({ page, openTestProject }) => {
    await page.clock.install();
    await openTestProject();
    await getField(page, 'Total rise').tap();
    // Lets the layout be measured, then stops the clock, so that the typing never pauses.
    await page.clock.pauseAt(Date.now() + 5000);
    await tapKeys(page, '3', '0');
  });

  test('is hidden while it waits', async ({ page }) => {
    await expect(getCheckRow(page, 'Flight height')).toHaveCount(0);
  });

  test('is current once it is scrolled into view', async ({ page }) => {
    await page.getByText('Flight height').evaluate((element) => element.scrollIntoView());
    await expect(getCheckRow(page, 'Flight height')).toContainText('30"');
  });

  test('is current as soon as the form starts to scroll', async ({ page }) => {
    await getField(page, 'Going').hover();
    await page.mouse.wheel(0, 10);
    await expect(getCheckRow(page, 'Flight height')).toContainText('30"');
  });

  test('is current after Done', async ({ page }) => {
    await tapKeys(page, 'Done');
    await expect(getCheckRow(page, 'Flight height')).toContainText('30"');
  });
});

test('a check that waits after a code switch is current once it is scrolled into view', async ({
  page,
  openTestProject,
}) => {
  await page.clock.install();
  await openTestProject();
  await page.clock.pauseAt(Date.now() + 5000);
  await tapButton(page, 'IBC');
  await page.getByText('Flight height').evaluate((element) => element.scrollIntoView());
  await expect(getCheckRow(page, 'Flight height')).toContainText('max 144"');
});

test('a check that waits after a code switch is current after a pause', async ({
  page,
  openTestProject,
}) => {
  await openTestProject();
  await tapButton(page, 'IBC');
  await expect(getCheckRow(page, 'Flight height')).toContainText('max 144"');
});
