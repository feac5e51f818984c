import type { CodeId } from '../codes/buildingCodes';
import type { Check } from '../codes/checks';

export const TOP_MOUNTS = ['belowFloor', 'flush'] as const;
export type TopMount = (typeof TOP_MOUNTS)[number];

export interface SiteConditions {
  topMount: TopMount;
  lowerFlooringMm: number;
  upperFlooringMm: number;
  upperFloorThicknessMm: number | null;
  openingLengthMm: number | null;
  availableRunMm: number | null;
  maxStringerSpacingMm: number;
}

export interface StairInput extends Partial<SiteConditions> {
  codeId: CodeId;
  /** Finished lower floor to finished upper floor. */
  totalRiseMm: number;
  /** Null selects the code's default target. */
  targetRiserMm: number | null;
  goingMm: number;
  treadThicknessMm: number;
  nosingMm: number;
  widthMm: number;
  headroomMm: number | null;
}

export type Reminder = 'handrail' | 'guard';

/** The calculated stair. Every screen and the PDF read this one result. */
export interface Stair {
  input: Required<StairInput>;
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
  firstRiserCutMm: number;
  /** The top seat of the stringer, below the finished upper floor. */
  topDropMm: number;
  /** The top seat below the upper subfloor. Negative when it is above. */
  subfloorTopDropMm: number;
  subfloorRiseMm: number;
  minOpeningLengthMm: number | null;
  openingHeadroomMm: number | null;
  /** Negative for a shortfall. */
  spareRunMm: number | null;
  checks: Check[];
  reminders: Reminder[];
}
