import { expect } from '@playwright/test';
import { reachState } from '../../scripts/screenshots/screenState';
import { SCREEN_STATES } from '../../scripts/screenshots/states';
import { test } from './previewTest';

/** One state for each screen, and for each row or control that only some stairs have. */
const STATE_NAMES = [
  'projects-search',
  'projects-unreadable',
  'projects-menu',
  'projects-rename',
  'stair-keypad',
  'stair-options-misfit',
  'stair-checks-failing',
  'stair-not-saved',
  'materials-rip',
  'materials-open',
  'site-fullest',
  'site-misfit',
  'limits-preset',
  'lumber-stripDeck',
  'square-passing',
  'saw-passing',
  'pdf-failed',
  'settings-unreadable',
  'settings-restore',
];

/** Runs in the page. Targets in one scroll view are compared whole, and others as they are clipped. */
function listTargetFaults() {
  const layer = document.querySelector('[aria-modal]') ?? document;
  const targets = [
    ...layer.querySelectorAll('button, [role=button], [role=tab], input, textarea'),
  ].filter((element) => element.offsetParent && !element.closest('[aria-hidden=true], dialog'));
  const getName = (element) => element.ariaLabel ?? element.textContent;
  function getScrollView(element) {
    const parent = element.parentElement;
    return !parent || /auto|scroll/.test(getComputedStyle(parent).overflowY)
      ? parent
      : getScrollView(parent);
  }
  function areOverlapping(...elements) {
    const scrollViews = elements.map(getScrollView);
    const clips = scrollViews[0] === scrollViews[1] ? [] : scrollViews.filter(Boolean);
    const boxes = [...elements, ...clips].map((element) => element.getBoundingClientRect());
    const getOverlap = (start, end) =>
      Math.min(...boxes.map((box) => box[end])) - Math.max(...boxes.map((box) => box[start]));
    return getOverlap('left', 'right') > 0.5 && getOverlap('top', 'bottom') > 0.5;
  }
  return targets.flatMap((target, index) => [
    ...(getName(target) ? [] : [`${target.outerHTML} has no name`]),
    ...(Math.min(target.offsetWidth, target.offsetHeight) < 44
      ? [`${getName(target)} is ${target.offsetWidth} × ${target.offsetHeight}`]
      : []),
    ...targets
      .slice(0, index)
      .filter((other) => areOverlapping(target, other))
      .map((other) => `${getName(target)} overlaps ${getName(other)}`),
  ]);
}

for (const name of STATE_NAMES) {
  test(`in ${name}, every target has a name and 44 pt of its own`, async ({ page, previewUrl }) => {
    await reachState(
      page,
      previewUrl,
      SCREEN_STATES.find((state) => state.name === name),
    );
    for (const viewport of [
      { width: 390, height: 844 },
      { width: 320, height: 568 },
    ]) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(300);
      await expect.poll(() => page.evaluate(listTargetFaults)).toEqual([]);
    }
  });
}
