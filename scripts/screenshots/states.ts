import type { Locator, Page } from '@playwright/test';
import type { Project } from '@/domain/project/project';
import {
  createSampleProject,
  SAMPLE_PROJECTS,
  type SampleDefinition,
} from '../../dev/sampleProjects';
import {
  dispatchTouchDrag,
  enterLength,
  getButton,
  getCenter,
  getDiagram,
  getField,
  getPinchPaths,
  getProjectRow,
  openRowMenu,
  swipeLeft,
  tapButton,
  tapKeys,
} from '../previewDriver';

type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  name: string;
  projects: Project[];
  steps: Step[];
  fault?: string;
  isLandscape?: boolean;
}

const LONG_NAME = 'Rear garden deck stair down to the lower patio, left flight A';

const STAIRS = {
  passing: { name: 'Basement stair', totalRiseMm: 2667, goingMm: 254 },
  failing: {
    name: 'Shop stair',
    codeId: 'IBC2021',
    totalRiseMm: 2667,
    goingMm: 254,
    targetRiserMm: 190.5,
  },
  metric: { name: 'Loft conversion', codeId: 'UKPartK', units: 'metric', totalRiseMm: 2630 },
  tall: { name: 'Barn loft', totalRiseMm: 4400 },
  thinThroat: { name: 'Porch', totalRiseMm: 787.4, goingMm: 279.4, targetRiserMm: 196.85 },
  singleRiser: { name: 'Door step', totalRiseMm: 170 },
  sixtyRisers: { name: LONG_NAME.slice(0, 60), totalRiseMm: 6000, targetRiserMm: 100 },
  widest: { name: 'Widest numbers', totalRiseMm: 2778.125, targetRiserMm: 278, goingMm: 277.8125 },
  site: {
    name: 'Cellar stair',
    totalRiseMm: 2667,
    topMount: 'flush',
    lowerFlooringMm: 19.05,
    upperFlooringMm: 12.7,
    upperFloorThicknessMm: 254,
    openingLengthMm: 3048,
    availableRunMm: 3657.6,
    maxStringerSpacingMm: 304.8,
  },
} satisfies Record<string, SampleDefinition>;

const MANY_PROJECTS = [
  ...SAMPLE_PROJECTS,
  ...Array.from({ length: 7 }, (_, index) =>
    createSampleProject({
      name: `Lot ${index + 1} entry`,
      totalRiseMm: 500 + index * 380,
      ageDays: 30 + index * 60,
    }),
  ),
];

const createTapStep =
  (name: string | RegExp): Step =>
  (page) =>
    tapButton(page, name);
const scrollTo =
  (locate: (page: Page) => Locator): Step =>
  (page) =>
    locate(page)
      .last()
      .evaluate((element) => {
        element.style.scrollMarginTop = '22px';
        element.scrollIntoView();
      });
const scrollToText = (text: string) => scrollTo((page) => page.getByText(text));
const openMenu: Step = (page) => openRowMenu(page, getProjectRow(page, 'Back deck'));
const swipeRow: Step = (page) => swipeLeft(page, getProjectRow(page, 'Workshop mezzanine'));
const openSettings: Step = (page) => page.getByRole('tab', { name: 'Settings' }).tap();
const createSearchStep =
  (query: string): Step =>
  (page) =>
    page.getByRole('searchbox').fill(query);

function createListState(name: string, projects: Project[], ...steps: Step[]): ScreenState {
  return { name, projects, steps };
}

function createStairState(name: string, stair: keyof typeof STAIRS, ...steps: Step[]): ScreenState {
  const openProject: Step = (page) => getProjectRow(page, STAIRS[stair].name).tap();
  return { name, projects: [createSampleProject(STAIRS[stair])], steps: [openProject, ...steps] };
}

const SHEET_STAIRS = ['passing', 'metric', 'tall', 'singleRiser', 'failing', 'site'] as const;
const SAW_STAIRS = ['passing', 'widest', 'failing', 'metric', 'site', 'singleRiser'] as const;

export const SCREEN_STATES: ScreenState[] = [
  createListState('projects-empty', []),
  createListState('projects-list', SAMPLE_PROJECTS),
  createListState('projects-no-rise-and-long-name', [
    createSampleProject({ name: 'Stair 1' }),
    createSampleProject(STAIRS.sixtyRisers),
  ]),
  createListState('projects-swiped', SAMPLE_PROJECTS, swipeRow),
  createListState('projects-delete', SAMPLE_PROJECTS, swipeRow, createTapStep('Delete')),
  createListState('projects-menu', SAMPLE_PROJECTS, openMenu),
  createListState('projects-rename', SAMPLE_PROJECTS, openMenu, createTapStep('Rename'), (page) =>
    getField(page, 'Project name').fill(LONG_NAME),
  ),
  createListState('projects-search', MANY_PROJECTS, createSearchStep('lot')),
  createListState('projects-no-match', MANY_PROJECTS, createSearchStep('attic')),
  createListState('projects-unreadable', [
    ...SAMPLE_PROJECTS,
    createSampleProject({ name: 'Out of range', goingMm: 1 }),
  ]),
  {
    ...createListState('projects-not-saved', SAMPLE_PROJECTS, (page) =>
      page.getByText('Not saved').waitFor(),
    ),
    fault: 'storage',
  },

  createListState('calculator-new', [], createTapStep('New project')),
  createStairState('calculator-passing', 'passing'),
  createStairState('calculator-metric', 'metric'),
  createStairState('calculator-failing', 'failing', createTapStep(/checks fail/)),
  createListState('calculator-keypad', [], createTapStep('New project'), (page) =>
    tapKeys(page, '8', 'ft', '9'),
  ),
  createStairState('calculator-keypad-metric', 'metric', (page) => getField(page, 'Nosing').tap()),
  createStairState('calculator-error', 'passing', (page) => enterLength(page, 'Total rise', '9/0')),
  createStairState('calculator-error-keypad', 'passing', (page) =>
    getField(page, 'Total rise').fill('9/0'),
  ),
  createStairState('calculator-cleared', 'passing', (page) =>
    enterLength(page, 'Total rise', '400'),
  ),
  createStairState('calculator-landing', 'tall'),
  createStairState('calculator-throat', 'thinThroat'),
  createStairState('calculator-reminders', 'passing', scrollToText('Reminders')),
  createStairState('calculator-details', 'thinThroat', scrollToText('Stair details')),
  createStairState('calculator-popover', 'passing', createTapStep('About total rise')),
  createStairState('calculator-zoomed', 'passing', async (page) =>
    dispatchTouchDrag(page, getPinchPaths(await getCenter(getDiagram(page)), 30, 110)),
  ),
  createStairState('calculator-single-riser', 'singleRiser'),
  createStairState('calculator-60-risers', 'sixtyRisers'),
  createStairState('calculator-site-cut-sheet', 'site', scrollToText('Riser height')),
  createStairState(
    'calculator-site-top',
    'site',
    createTapStep('Site conditions'),
    scrollTo((page) => getButton(page, 'Site conditions')),
  ),
  createStairState(
    'calculator-site-bottom',
    'site',
    createTapStep('Site conditions'),
    scrollToText('Opening length'),
  ),
  {
    ...createStairState('calculator-not-saved', 'passing', (page) =>
      page.getByText('Not saved').last().waitFor(),
    ),
    fault: 'storage',
  },

  ...SHEET_STAIRS.map((stair) =>
    createStairState(`lumber-${stair}`, stair, createTapStep('Lumber')),
  ),
  ...SHEET_STAIRS.map((stair) =>
    createStairState(`square-${stair}`, stair, createTapStep('Square')),
  ),
  createStairState(
    'square-stringer',
    'passing',
    createTapStep('Square'),
    scrollToText('The whole stringer'),
  ),
  createStairState(
    'square-stringer-tall',
    'tall',
    createTapStep('Square'),
    scrollToText('The whole stringer'),
  ),
  createStairState(
    'square-marks',
    'passing',
    createTapStep('Square'),
    scrollToText('Stop the saw'),
  ),
  ...SAW_STAIRS.map((stair) =>
    createStairState(`saw-portrait-${stair}`, stair, createTapStep('Show at Saw')),
  ),
  ...SAW_STAIRS.map((stair) => ({
    ...createStairState(`saw-landscape-${stair}`, stair, createTapStep('Show at Saw')),
    isLandscape: true,
  })),

  {
    ...createStairState('pdf-creating', 'passing', createTapStep('Export PDF')),
    fault: 'slow-pdf',
  },
  createStairState('pdf-ready', 'passing', createTapStep('Export PDF')),
  { ...createStairState('pdf-failed', 'passing', createTapStep('Export PDF')), fault: 'pdf' },
  { ...createStairState('recovery', 'passing', createTapStep('Export PDF')), fault: 'render' },

  createListState('settings', [], openSettings),
  createListState('settings-about', [], openSettings, createTapStep('About')),
  createListState('settings-disclaimer', [], openSettings, createTapStep('Disclaimer')),
];
