import type { SampleDefinition } from '../../dev/sampleProjects';

export const LONG_NAME = 'Rear garden deck stair down to the lower patio, left flight A';

const DECK = {
  name: 'Back deck',
  totalRiseMm: 1492.25,
  widthMm: 1219.2,
  treadBoardWidthMm: 139.7,
  treadBoardGapMm: 6.35,
  maxStringerSpacingMm: 304.8,
  upperOverhangMm: 25.4,
  siteAddress: '14 Alder Lane, Salem',
} satisfies SampleDefinition;

const TIGHT_BASEMENT = {
  name: 'Basement stair',
  totalRiseMm: 2574.925,
  upperFloorThicknessMm: 285.75,
  openingLengthMm: 2743.2,
  availableRunMm: 2997.2,
} satisfies SampleDefinition;

export const STAIRS = {
  passing: { name: 'Basement stair', totalRiseMm: 2667, goingMm: 254 },
  failing: {
    name: 'Shop stair',
    codeId: 'IBC2021',
    totalRiseMm: 2667,
    goingMm: 254,
    targetRiserMm: 190.5,
  },
  metric: {
    name: 'Loft conversion',
    codeId: 'UKPartK',
    units: 'metric',
    totalRiseMm: 2630,
    upperFloorThicknessMm: 240,
    openingLengthMm: 2950,
  },
  tall: { name: 'Barn loft', totalRiseMm: 4400 },
  thinThroat: { name: 'Porch', totalRiseMm: 381, goingMm: 304.8, topMount: 'flush' },
  singleRiser: { name: 'Door step', totalRiseMm: 170 },
  sixtyRisers: { name: LONG_NAME.slice(0, 60), totalRiseMm: 6000, targetRiserMm: 100 },
  widest: { name: 'Widest numbers', totalRiseMm: 2733.675, goingMm: 277.8125, riserCount: 14 },
  misfit: {
    name: 'Basement stair',
    totalRiseMm: 2667,
    goingMm: 254,
    riserCount: 15,
    availableRunMm: 3429,
  },
  noFit: TIGHT_BASEMENT,
  localLimits: { ...TIGHT_BASEMENT, riserMaxMm: 209.55, goingMinMm: 228.6 },
  deck: DECK,
  openDeck: { ...DECK, riserStyle: 'open', goingMm: 254 + 25.4 },
  stripDeck: { ...DECK, riserStyle: 'fillerStrips' },
  fullest: {
    name: 'Cellar stair',
    totalRiseMm: 2667,
    upperOverhangMm: 63.5,
    lowerFlooringMm: 19.05,
    upperFlooringMm: 12.7,
    upperFloorThicknessMm: 254,
    openingLengthMm: 3352.8,
    availableRunMm: 3657.6,
    notes: 'Match the oak of the hall floor.\nDelivery by the side gate.',
  },
} satisfies Record<string, SampleDefinition>;
