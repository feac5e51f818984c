import type { Page } from '@playwright/test';
import type { Project } from '@/domain/project/project';
import { createSampleProject } from '../../dev/sampleProjects';
import { getField, getProjectRow, launchPreview, openPage, tapButton } from '../previewDriver';
import { STAIRS } from './stairs';

export type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  name: string;
  projects: Project[];
  steps: Step[];
  fault?: string;
  isLandscape?: boolean;
}

export function createListState(name: string, projects: Project[], ...steps: Step[]): ScreenState {
  return { name, projects, steps };
}

export function createStairState(
  name: string,
  stair: keyof typeof STAIRS,
  ...steps: Step[]
): ScreenState {
  const openProject: Step = (page) => getProjectRow(page, STAIRS[stair].name).tap();
  return { name, projects: [createSampleProject(STAIRS[stair])], steps: [openProject, ...steps] };
}

export function createTapStep(name: string | RegExp, tapCount = 1): Step {
  return async (page) => {
    for (let index = 0; index < tapCount; index += 1) await tapButton(page, name);
  };
}

export function createTabStep(name: Parameters<typeof openPage>[1]): Step {
  return (page) => openPage(page, name);
}

/** Leaves the keypad open on the field. */
export function createFillStep(label: string, text: string): Step {
  return (page) => getField(page, label).fill(text);
}

export function createScrollStep(text: string): Step {
  return (page) =>
    page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .evaluate((element) => {
        element.style.scrollMarginTop = '18px';
        element.scrollIntoView();
      });
}

export function createWaitStep(text: string): Step {
  return (page) => page.getByText(text).last().waitFor();
}

export async function reachState(page: Page, url: string, state: ScreenState): Promise<void> {
  await launchPreview(page, `${url}?fault=${state.fault ?? ''}`, state.projects);
  for (const runStep of state.steps) await runStep(page);
  const viewport = page.viewportSize();
  if (state.isLandscape && viewport)
    await page.setViewportSize({ width: viewport.height, height: viewport.width });
}
