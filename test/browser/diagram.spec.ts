import { expect } from '@playwright/test';
import {
  dispatchTouchDrag,
  getButton,
  getCenter,
  getDiagram,
  getField,
  getPinchPaths,
  openPage,
  tapButton,
} from '../../scripts/previewDriver';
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

  test('the line of a dimension opens its help', async ({ page }) => {
    const { x, y } = await getCenter(getLabel(page, '105"'));
    await page.touchscreen.tap(x, y + 60);
    await expect(page.getByRole('dialog', { name: 'Total rise' })).toBeVisible();
  });

  test('the status chip leads to the checks from another page', async ({ page }) => {
    await openPage(page, 'Site');
    await tapButton(page, /^Passes IRC 2021/);
    await expect(getCheckRow(page, 'Riser')).toBeInViewport();
  });

  test('the status chip scrolls to the checks', async ({ page }) => {
    await tapButton(page, /^Passes IRC 2021/);
    await expect(getCheckRow(page, 'Riser')).toBeInViewport();
  });
});
