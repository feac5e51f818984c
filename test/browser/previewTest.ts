import { test as baseTest, expect } from '@playwright/test';
import { getProjectRow, launchPreview } from '../../scripts/previewDriver';
import { startPreviewServer } from '../../scripts/previewServer';
import { createTestProject } from '../support/fixtures';

/** Every test fails on a console warning, a page error, or a request that leaves the preview. */
export const test = baseTest.extend({
  previewUrl: [
    async ({ browserName: _ }, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  page: async ({ page, previewUrl }, provide) => {
    const faults = [];
    page.on(
      'console',
      (message) => ['warning', 'error'].includes(message.type()) && faults.push(message.text()),
    );
    page.on('pageerror', (error) => faults.push(error.message));
    await page.route(
      (url) => url.origin !== previewUrl,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(page);
    expect(faults).toEqual([]);
  },

  launchApp: ({ page, previewUrl }, provide) =>
    provide((projects) => launchPreview(page, previewUrl, projects)),

  openTestProject: ({ page, launchApp }, provide) =>
    provide(async (overrides) => {
      const project = createTestProject(overrides);
      await launchApp([project]);
      await getProjectRow(page, project.name).tap();
    }),
});

export function getCutFigure(page, label) {
  return page
    .getByRole('group', { name: 'Cut sheet' })
    .getByRole('button', { name: new RegExp(`^${label},`) });
}

export function getCheckRow(page, label) {
  return page.getByRole('button', { name: `${label} check,` });
}
