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
  | 'flightRiserCount';

/** Inclusive limits in millimetres; degrees for `pitch`, a count for `flightRiserCount`. */
interface CodeLimit {
  min: number | null;
  max: number | null;
  clause: string;
  note?: string;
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
    headroom: CodeLimit & { min: number };
  };
  nosingOptionalFromGoingMm: number | null;
  handrail: { fromRiserCount: number; clause: string; text: string };
  guard: { aboveRiseMm: number; clause: string; clauseFromRiseMm: number; text: string };
  landingText: string;
  throatMinMm: number;
  defaults: { targetRiserMm: number; goingMm: number; nosingMm: number };
}

export const BUILDING_CODES: Record<CodeId, BuildingCode> = codeTable;

export function describeCodeScope(codeId: CodeId): string {
  const { fullName, scope } = BUILDING_CODES[codeId];
  return `${fullName}, for ${scope}`;
}
