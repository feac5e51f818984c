import { encodeBackup } from '@/domain/backup/backupFile';
import { createSampleProject, SAMPLE_PROJECTS } from '../../dev/sampleProjects';
import { chooseBackupFile, getProjectRow, openRowMenu, swipeLeft } from '../previewDriver';
import { CALCULATOR_STATES } from './calculatorStates';
import {
  createFillStep,
  createListState,
  createScrollStep,
  createStairState,
  createTabStep,
  createTapStep,
  createWaitStep,
  type ScreenState,
  type Step,
} from './screenState';
import { LONG_NAME, STAIRS } from './stairs';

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
const DAMAGED_PROJECT = createSampleProject({ name: 'Side porch', goingMm: 1 });
const BACKUP = encodeBackup(
  {
    projects: [
      ...MANY_PROJECTS.slice(3, 8),
      createSampleProject({ name: 'Back deck', totalRiseMm: 900 }),
      DAMAGED_PROJECT,
    ],
  },
  new Date(),
);

const openMenu: Step = (page) => openRowMenu(page, getProjectRow(page, 'Back deck'));
const swipeRow: Step = (page) => swipeLeft(page, getProjectRow(page, 'Workshop mezzanine'));
const openSettings = createTabStep('Settings');
const openSaw = createTapStep('Show at Saw');
const openPdf = createTapStep('Export PDF');

function createSearchStep(query: string): Step {
  return (page) => page.getByRole('searchbox').fill(query);
}

function createRestoreStep(text: string): Step {
  return (page) => chooseBackupFile(page, text);
}

const storeDamagedSettings: Step = async (page) => {
  await page.evaluate(() => localStorage.setItem('settings', '{'));
  await page.reload();
};

const SHEET_STAIRS = ['passing', 'metric', 'tall', 'singleRiser', 'failing', 'stripDeck'] as const;
const SAW_STAIRS = ['passing', 'widest', 'failing', 'metric', 'singleRiser'] as const;
/** The number of taps on Next that reach each kind of step, on the deck. */
const SAW_STEPS = { hook: 1, mark: 4, notches: 10, foot: 11, plumb: 12, check: 13, hang: 14 };

const SAW_STATES = [
  ...SAW_STAIRS.map((stair) => createStairState(`saw-${stair}`, stair, openSaw)),
  ...Object.entries(SAW_STEPS).map(([name, tapCount]) =>
    createStairState(`saw-step-${name}`, 'deck', openSaw, createTapStep('Next', tapCount)),
  ),
];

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
  createListState(
    'projects-rename',
    SAMPLE_PROJECTS,
    openMenu,
    createTapStep('Rename'),
    createFillStep('Project name', LONG_NAME),
  ),
  createListState('projects-search', MANY_PROJECTS, createSearchStep('lot')),
  createListState('projects-no-match', MANY_PROJECTS, createSearchStep('attic')),
  createListState('projects-unreadable', [...SAMPLE_PROJECTS, DAMAGED_PROJECT]),
  {
    ...createListState('projects-not-saved', SAMPLE_PROJECTS, createWaitStep('Not saved')),
    fault: 'storage',
  },

  ...CALCULATOR_STATES,

  ...SHEET_STAIRS.map((stair) =>
    createStairState(`lumber-${stair}`, stair, createTapStep('Lumber')),
  ),
  createStairState('lumber-end', 'fullest', createTapStep('Lumber'), createScrollStep('To cut')),
  createStairState(
    'lumber-shared-text',
    'deck',
    createTapStep('Lumber'),
    createTapStep('Share as text'),
  ),
  ...SHEET_STAIRS.map((stair) =>
    createStairState(`square-${stair}`, stair, createTapStep('Square')),
  ),
  createStairState('square-end-cuts', 'deck', createTapStep('Square'), createScrollStep('Step 3')),
  createStairState('square-marks', 'deck', createTapStep('Square'), createScrollStep('Step 6')),
  ...SAW_STATES,
  ...SAW_STATES.map((state) => ({ ...state, name: `landscape-${state.name}`, isLandscape: true })),

  { ...createStairState('pdf-creating', 'passing', openPdf), fault: 'slow-pdf' },
  createStairState('pdf-ready', 'passing', openPdf),
  { ...createStairState('pdf-failed', 'passing', openPdf), fault: 'pdf' },
  { ...createStairState('recovery', 'passing', openPdf), fault: 'render' },

  createListState('settings', [], openSettings),
  createListState(
    'settings-end',
    [],
    openSettings,
    createFillStep('Prepared by', LONG_NAME.repeat(2)),
    createScrollStep('Prepared by'),
  ),
  createListState('settings-unreadable', [], storeDamagedSettings, openSettings),
  createListState('settings-limits', [], openSettings, createTapStep('Local limits')),
  createListState('settings-restore', SAMPLE_PROJECTS, openSettings, createRestoreStep(BACKUP)),
  createListState(
    'settings-restored',
    [],
    openSettings,
    createRestoreStep(BACKUP),
    createTapStep('Restore now'),
  ),
  createListState(
    'settings-restore-truncated',
    [],
    openSettings,
    createRestoreStep(BACKUP.slice(0, 900)),
  ),
  createListState('settings-about', [], openSettings, createTapStep('About')),
  createListState('settings-disclaimer', [], openSettings, createTapStep('Disclaimer')),
];
