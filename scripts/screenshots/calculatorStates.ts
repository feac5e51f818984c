import { dispatchTouchDrag, getCenter, getDiagram, getPinchPaths, tapKeys } from '../previewDriver';
import {
  createFillStep,
  createListState,
  createScrollStep,
  createStairState,
  createTabStep,
  createTapStep,
  createWaitStep,
  type ScreenState,
} from './screenState';

const openMaterials = createTabStep('Materials');
const openSite = createTabStep('Site');
const tapDone = createTapStep('Done');
const scrollToOptions = createScrollStep('Riser options');

export const CALCULATOR_STATES: ScreenState[] = [
  createListState('stair-new', [], createTapStep('New project')),
  createListState('stair-empty', [], createTapStep('New project'), tapDone),
  createListState('stair-keypad', [], createTapStep('New project'), (page) =>
    tapKeys(page, '8', 'ft', '9'),
  ),
  createStairState('stair-passing', 'passing'),
  createStairState('stair-metric', 'metric'),
  createStairState('stair-code-switch', 'passing', createTapStep('Part K')),
  createStairState('stair-undo', 'passing', createTapStep('IBC'), createTapStep('Undo')),
  createStairState('stair-rename', 'passing', createTapStep('Basement stair')),
  createStairState('stair-options', 'passing', scrollToOptions),
  createStairState('stair-options-misfit', 'misfit', createScrollStep("It doesn't fit")),
  createStairState('stair-options-no-fit', 'noFit', createScrollStep("It doesn't fit")),
  createStairState('stair-options-local-limits', 'localLimits', scrollToOptions),
  createStairState('stair-options-metric', 'metric', scrollToOptions),
  createStairState('stair-checks-failing', 'failing', createTapStep(/^Fails/)),
  createStairState('stair-checks-local-limits', 'localLimits', createScrollStep('Code checks')),
  createStairState('stair-error', 'passing', createFillStep('Total rise', '9/0'), tapDone),
  createStairState('stair-error-keypad', 'passing', createFillStep('Total rise', '9/0')),
  createStairState('stair-cleared', 'passing', createFillStep('Total rise', '400'), tapDone),
  createStairState('stair-landing', 'tall', createScrollStep('needs a landing')),
  createStairState('stair-throat', 'thinThroat', createScrollStep('Top seat')),
  createStairState('stair-reminders', 'passing', createScrollStep('Reminders')),
  createStairState('stair-popover', 'passing', createTapStep('About total rise')),
  createStairState('stair-zoomed', 'passing', async (page) =>
    dispatchTouchDrag(page, getPinchPaths(await getCenter(getDiagram(page)), 30, 110)),
  ),
  createStairState('stair-single-riser', 'singleRiser'),
  createStairState('stair-60-risers', 'sixtyRisers'),
  {
    ...createStairState(
      'stair-not-saved',
      'passing',
      createWaitStep('Not saved'),
      createFillStep('Going', '9/0'),
    ),
    fault: 'storage',
  },

  createListState('materials-empty', [], createTapStep('New project'), openMaterials),
  createStairState('materials-default', 'passing', openMaterials),
  createStairState('materials-deck', 'deck', openMaterials),
  createStairState('materials-rip', 'passing', openMaterials, createTapStep('2×12')),
  createStairState('materials-open', 'openDeck', openMaterials, createScrollStep('Stair width')),
  createStairState('materials-strips', 'stripDeck', openMaterials, createScrollStep('Riser gap')),
  createStairState('materials-metric', 'metric', openMaterials, createFillStep('Nosing', '20')),
  createStairState(
    'materials-error',
    'deck',
    openMaterials,
    createFillStep('Tread thickness', '9/0'),
    tapDone,
  ),

  createListState('site-empty', [], createTapStep('New project'), openSite),
  createStairState('site-default', 'passing', openSite),
  createStairState('site-deck', 'deck', openSite, createScrollStep('Where it lands')),
  createStairState('site-fullest', 'fullest', openSite),
  createStairState('site-fullest-end', 'fullest', openSite, createScrollStep('Add backing')),
  createStairState('site-misfit', 'misfit', createTapStep(/too long/)),
  createStairState('site-no-fit', 'noFit', openSite, createScrollStep('Opening length')),
  createStairState('site-metric', 'metric', openSite),
  createStairState('site-keypad', 'passing', openSite, createFillStep('Available run', '135')),
  createStairState('site-error', 'passing', openSite, createFillStep('Project name', '')),

  createStairState('limits-none', 'passing', createTapStep('Local limits')),
  createStairState('limits-preset', 'localLimits', createTapStep('Local limits')),
  createStairState(
    'limits-error',
    'metric',
    createTapStep('Local limits'),
    createFillStep('Minimum going', '320'),
  ),
];
