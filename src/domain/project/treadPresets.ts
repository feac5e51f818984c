import { isDeepEqual } from '../json';
import type { Project } from './project';

export interface TreadPreset {
  name: string;
  sizes: Pick<Project, 'treadThicknessMm' | 'treadBoardGapMm'> & { treadBoardWidthMm: number };
  /** Set where the boards are too thin for the default spacing. */
  maxStringerSpacingMm?: number;
}

export const TREAD_PRESETS: TreadPreset[] = [
  {
    name: '5/4×6',
    sizes: { treadThicknessMm: 25.4, treadBoardWidthMm: 139.7, treadBoardGapMm: 6.35 },
    maxStringerSpacingMm: 304.8,
  },
  {
    name: '2×6',
    sizes: { treadThicknessMm: 38.1, treadBoardWidthMm: 139.7, treadBoardGapMm: 6.35 },
  },
  {
    name: '2×12',
    sizes: { treadThicknessMm: 38.1, treadBoardWidthMm: 285.75, treadBoardGapMm: 0 },
  },
];

/** Never widens the stringer spacing. */
export function applyTreadPreset(project: Project, preset: TreadPreset): Project {
  const maxStringerSpacingMm = Math.min(
    project.maxStringerSpacingMm,
    preset.maxStringerSpacingMm ?? Infinity,
  );
  return { ...project, ...preset.sizes, maxStringerSpacingMm };
}

export function findTreadPreset(project: Project): TreadPreset | undefined {
  const { treadThicknessMm, treadBoardWidthMm, treadBoardGapMm } = project;
  return TREAD_PRESETS.find(({ sizes }) =>
    isDeepEqual(sizes, { treadThicknessMm, treadBoardWidthMm, treadBoardGapMm }),
  );
}
