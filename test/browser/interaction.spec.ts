import { expect } from '@playwright/test';
import {
  dispatchTouchDrag,
  getButton,
  getCenter,
  getDiagram,
  getField,
  getPinchPaths,
  getProjectRow,
  openRowMenu,
  tapButton,
  tapKeys,
} from '../../scripts/previewDriver';
import { createTestProject } from '../support/fixtures';
import { getCheckRow, test } from './previewTest';

const getLabel = (page, text) => getDiagram(page).getByText(text);

async function readViewBox(page) {
  const [x, y, width] = (await getDiagram(page).locator('svg').last().getAttribute('viewBox'))
    .split(' ')
    .map(Number);
  return { x, y, width };
}

async function zoomIn(page, target) {
  await dispatchTouchDrag(page, getPinchPaths(await getCenter(target), 25, 70));
  await getButton(page, 'Reset zoom').waitFor();
}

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

  test('never hides the focused field on a small phone', async ({ page, openTestProject }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openTestProject();
    await getField(page, 'Total rise').tap();
    for (const label of [
      'Total rise',
      'Going',
      'Target riser',
      'Tread thickness',
      'Nosing',
      'Stair width',
      'Headroom',
    ]) {
      await expect(getField(page, label)).toBeFocused();
      await expect(getField(page, label)).toBeInViewport({ ratio: 0.99 });
      await tapKeys(page, 'Next');
    }
  });

  test('keeps a low field visible while the results above it grow', async ({
    page,
    openTestProject,
  }) => {
    await openTestProject();
    await tapButton(page, 'Site conditions');
    await getField(page, 'Available run').tap();
    await tapKeys(page, '9', '0');
    await page.getByText("It doesn't fit").waitFor();
    await expect(getField(page, 'Available run')).toBeInViewport({ ratio: 0.99 });
  });
});

test.describe('the diagram', () => {
  test.beforeEach(({ openTestProject }) => openTestProject());

  test('a pinch narrows the view box', async ({ page }) => {
    const before = await readViewBox(page);
    await zoomIn(page, getDiagram(page));
    expect((await readViewBox(page)).width).toBeLessThan(before.width);
  });

  test('a pinch keeps the label between the fingers where it was', async ({ page }) => {
    const before = await getCenter(getLabel(page, 'Going'));
    await zoomIn(page, getLabel(page, 'Going'));
    const after = await getCenter(getLabel(page, 'Going'));
    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(15);
  });

  test('a pan moves the zoomed view against the finger', async ({ page }) => {
    await zoomIn(page, getDiagram(page));
    const before = await readViewBox(page);
    const { x, y } = await getCenter(getDiagram(page));
    await dispatchTouchDrag(page, [
      [
        { x, y },
        { x: x - 80, y },
      ],
    ]);
    await expect.poll(async () => (await readViewBox(page)).x).toBeGreaterThan(before.x);
  });

  test('a pan does not scroll the form', async ({ page }) => {
    await zoomIn(page, getDiagram(page));
    const fieldCenter = await getCenter(getField(page, 'Going'));
    const { x, y } = await getCenter(getDiagram(page));
    await dispatchTouchDrag(page, [
      [
        { x, y: y + 60 },
        { x, y: y - 60 },
      ],
    ]);
    expect(await getCenter(getField(page, 'Going'))).toEqual(fieldCenter);
  });

  test('the reset control restores the whole drawing', async ({ page }) => {
    const before = await readViewBox(page);
    await zoomIn(page, getDiagram(page));
    await tapButton(page, 'Reset zoom');
    expect(await readViewBox(page)).toEqual(before);
  });

  test('a dimension opens its help after zooming', async ({ page }) => {
    await zoomIn(page, getLabel(page, 'Going'));
    const { x, y } = await getCenter(getLabel(page, 'Going'));
    await page.touchscreen.tap(x, y);

    await expect(page.getByRole('dialog', { name: 'Going' })).toBeVisible();
  });

  test('the status chip scrolls to the checks', async ({ page }) => {
    await tapButton(page, /^Passes IRC 2021/);
    await expect(getCheckRow(page, 'Riser')).toBeInViewport();
  });
});

test('a long press opens the menu, which duplicates the project', async ({ page, launchApp }) => {
  await launchApp([createTestProject()]);
  await openRowMenu(page, getProjectRow(page, 'Basement'));
  await tapButton(page, 'Duplicate');
  await expect(getProjectRow(page, 'Basement copy')).toBeVisible();
});

test('every control of the calculator has a name and a 44 pt target', async ({
  page,
  openTestProject,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openTestProject({ codeId: 'IBC2021', availableRunMm: 3000 });
  await tapButton(page, 'Site conditions');
  await getField(page, 'Going').tap();
  const controls = page
    .getByRole('button')
    .or(page.getByRole('textbox'))
    .or(page.getByRole('radio'));
  const faultyControls = await controls.evaluateAll((elements) =>
    elements
      .filter(
        (element) =>
          !(element.ariaLabel ?? element.textContent) ||
          Math.min(element.offsetWidth, element.offsetHeight) < 44,
      )
      .map((element) => `${element.ariaLabel}: ${element.offsetWidth} × ${element.offsetHeight}`),
  );
  expect(faultyControls).toEqual([]);
});
