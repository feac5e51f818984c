import codeTable from './codeTable.json';

export const CODE_IDS = ['IRC2021', 'IBC2021', 'NBC2020', 'UKPartK', 'NCC'] as const;
export type CodeId = (typeof CODE_IDS)[number];

export type CheckRule =
  | 'riser'
  | 'going'
  | 'twoRPlusT'
  | 'headroom'
  | 'pitch'
  | 'nosing'
  | 'width'
  | 'flightRise'
  | 'flightRiserCount'
  | 'topNosing'
  | 'riserGap';

/** Inclusive limits in millimetres; degrees for `pitch`, a count for `flightRiserCount`. */
export interface CodeLimit {
  min: number | null;
  max: number | null;
  /** The clause number, or the source of a local limit. */
  clause: string;
  note?: string;
  isLocal?: boolean;
}

/** Every text and note is a `fillLengths` template. */
export interface BuildingCode {
  shortName: string;
  name: string;
  fullName: string;
  scope: string;
  paperSize: string;
  limits: Partial<Record<CheckRule, CodeLimit>> & {
    riser: CodeLimit & { max: number };
    going: CodeLimit & { min: number };
    headroom: CodeLimit & { min: number };
  };
  nosingOptionalFromGoingMm: number | null;
  /** Null where the code sets no limit on open risers. The gap must be under `gap.max`. */
  openRisers: { gap: CodeLimit & { max: number }; aboveRiseMm: number; nosing?: CodeLimit } | null;
  handrail: {
    fromRiserCount: number;
    minHeightMm: number;
    maxHeightMm: number | null;
    clause: string;
    text: string;
  };
  guard: { aboveRiseMm: number; clause: string; clauseFromRiseMm: number; text: string };
  /** The depth is the stair width, limited to this range. */
  landing: { minDepthMm: number; maxDepthMm: number | null; clause: string };
  throatMinMm: number;
  minBoardWidthMm: number;
  defaults: { targetRiserMm: number; goingMm: number; nosingMm: number; marginMm: number };
}

export const BUILDING_CODES: Record<CodeId, BuildingCode> = codeTable;

export function describeCodeScope({ fullName, scope }: BuildingCode): string {
  return `${fullName}, for ${scope}`;
}
