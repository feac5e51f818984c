import type { BuildingCode, CodeId } from '../codes/buildingCodes';
import type { Check } from '../codes/checks';
import type { LocalLimits } from '../codes/localLimits';

export const TOP_MOUNTS = ['belowFloor', 'flush'] as const;
export type TopMount = (typeof TOP_MOUNTS)[number];

export const RISER_STYLES = ['closed', 'open', 'fillerStrips'] as const;
export type RiserStyle = (typeof RISER_STYLES)[number];

export interface SiteConditions {
  topMount: TopMount;
  /** How far an existing floor edge projects past the header face. */
  upperOverhangMm: number | null;
  lowerFlooringMm: number;
  upperFlooringMm: number;
  upperFloorThicknessMm: number | null;
  openingLengthMm: number | null;
  availableRunMm: number | null;
}

export interface Materials {
  riserStyle: RiserStyle;
  /** Of the riser boards, or of the filler strips. */
  riserBoardThicknessMm: number;
  /** Null for a tread in one piece. */
  treadBoardWidthMm: number | null;
  treadBoardGapMm: number;
  maxStringerSpacingMm: number;
}

export interface StairInput extends Partial<SiteConditions>, Partial<Materials> {
  codeId: CodeId;
  localLimits?: LocalLimits | null;
  /** Finished lower floor to finished upper floor. */
  totalRiseMm: number;
  /** Null selects the code's default target. */
  targetRiserMm: number | null;
  /** Overrides the target. */
  riserCount?: number | null;
  goingMm: number;
  treadThicknessMm: number;
  nosingMm: number;
  widthMm: number;
  headroomMm: number | null;
}

/** An input with the default of every omitted site condition and material filled in. */
export type CompleteInput = StairInput & SiteConditions & Materials;

export type Reminder = 'handrail' | 'guard';

/** The calculated stair. Every screen and the PDF read this one result. */
export interface Stair {
  input: CompleteInput;
  /** The code that the stair was checked against, with its local limits applied. */
  code: BuildingCode;
  riserCount: number;
  riserMm: number;
  treadCount: number;
  totalRunMm: number;
  /** The board length needed, with waste. The cut piece is shorter. */
  stringerLengthMm: number;
  /** Null beyond 20 ft, and when there is no stringer. */
  stockLengthFt: number | null;
  stringerCount: number;
  pitchDeg: number;
  stepDiagonalMm: number;
  throatMm: number;
  /** The narrowest board that leaves the code's throat. Null for a stringer without a notch. */
  minBoardWidthMm: number | null;
  firstRiserCutMm: number;
  /** The top seat of the stringer, below the finished upper floor. */
  topDropMm: number;
  topSeatLengthMm: number;
  /** The top seat below the upper subfloor. Negative when it is above. */
  subfloorTopDropMm: number;
  subfloorRiseMm: number;
  minOpeningLengthMm: number | null;
  /** Without a floor thickness, an upper bound, and null unless even that fails. */
  openingHeadroomMm: number | null;
  /** From the header face to the tip of the first nosing. */
  footprintLengthMm: number;
  landingDepthMm: number;
  /** Negative for a shortfall. */
  spareRunMm: number | null;
  /** Zero when there are no strips. */
  fillerStripHeightMm: number;
  boardsPerTread: number | null;
  lastTreadBoardWidthMm: number | null;
  checks: Check[];
  reminders: Reminder[];
}
