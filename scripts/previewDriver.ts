import type { Locator, Page } from '@playwright/test';
import type { Point } from '@/domain/geometry';
import type { Project } from '@/domain/project/project';
import { getProjectKey } from '@/services/storage/storageKeys';

// User actions on the preview, shared by the browser tests, the screenshots and the benchmark.

const TOUCH_MOVE_COUNT = 12;
const RELEASE_DELAY_MS = 200;
/** Longer than the tap guard covers the position of the previous tap. */
const TOUCH_DELAY_MS = 400;

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: new RegExp(`^${label}( \\(.*\\))?$`) });
}

export function getProjectRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: `${name}, ` });
}

export function getDiagram(page: Page): Locator {
  return page.getByRole('img', { name: 'Stair diagram' });
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).tap();
}

export async function openPage(
  page: Page,
  name: 'Stair' | 'Materials' | 'Site' | 'Settings' | 'Projects',
): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

/** Answers the file picker of Restore, in Settings. */
export async function chooseBackupFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Restore');
  await (
    await fileChooser
  ).setFiles({ name: 'backup.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export async function tapKeys(page: Page, ...labels: string[]): Promise<void> {
  const keypad = page.getByRole('group', { name: 'Keypad' });
  for (const label of labels) await getButton(keypad, label).tap();
}

/** Replaces the text of a field, and closes the keypad. */
export async function enterLength(page: Page, label: string, text: string): Promise<void> {
  await getField(page, label).fill(text);
  await tapKeys(page, 'Done');
}

/** Opens the preview with the records of `projects` stored. */
export async function launchPreview(
  page: Page,
  url: string,
  projects: Project[] = [],
): Promise<void> {
  const entries = projects.map(
    (project) => [getProjectKey(project.id), JSON.stringify(project)] as const,
  );
  // The export's metadata file is a page of the same origin on which the app does not start.
  await page.goto(new URL('metadata.json', url).href);
  await page.evaluate(
    (records) => records.forEach(([key, value]) => localStorage.setItem(key, value)),
    entries,
  );
  await page.goto(url);
  await getButton(page, 'New project').waitFor();
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one finger along each path. `beforeRelease` runs while the fingers are still down. */
export async function dispatchTouchDrag(
  page: Page,
  paths: [start: Point, end: Point][],
  beforeRelease?: () => Promise<unknown>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) =>
    paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    }));

  await page.waitForTimeout(TOUCH_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let index = 1; index <= TOUCH_MOVE_COUNT; index += 1) {
    const touchPoints = getTouchPoints(index / TOUCH_MOVE_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  // A moving release starts a fling, and Chromium uses the next tap only to stop that.
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function getPinchPaths(
  { x, y }: Point,
  startRadius: number,
  endRadius: number,
): [Point, Point][] {
  return [-1, 1].map((side) => [
    { x: x + side * startRadius, y },
    { x: x + side * endRadius, y },
  ]);
}

export async function swipeLeft(page: Page, target: Locator): Promise<void> {
  const { x, y } = await getCenter(target);
  await dispatchTouchDrag(page, [
    [
      { x: x + 70, y },
      { x: x - 70, y },
    ],
  ]);
  // The row ignores taps on its action while it is still sliding.
  await (await target.elementHandle())?.waitForElementState('stable');
}

/** Holds a finger on the row until its menu opens. */
export async function openRowMenu(page: Page, row: Locator): Promise<void> {
  const center = await getCenter(row);
  await dispatchTouchDrag(page, [[center, center]], () => getButton(page, 'Duplicate').waitFor());
}
