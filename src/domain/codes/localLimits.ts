import { clampValue } from '../tolerance';
import { BUILDING_CODES, type BuildingCode, type CodeId } from './buildingCodes';

/** Amendments to one code. Each length replaces that limit unless it is null. */
export interface LocalLimits {
  riserMaxMm: number | null;
  goingMinMm: number | null;
  headroomMinMm: number | null;
  /** Who sets the limits. It is shown in place of the clause number. */
  sourceName?: string;
}

export type LocalLimitsByCode = Partial<Record<CodeId, LocalLimits>>;

export const NO_LOCAL_LIMITS: LocalLimits = {
  riserMaxMm: null,
  goingMinMm: null,
  headroomMinMm: null,
};

export interface LocalLimitPreset {
  /** A `fillLengths` template. */
  title: string;
  description: string;
  lengths: Partial<LocalLimits>;
}

/** Common amendments. They name no state, because amendments change. */
export const LOCAL_LIMIT_PRESETS: Partial<Record<CodeId, LocalLimitPreset[]>> = {
  IRC2021: [
    {
      title: '{max:209.55} × {min:228.6}',
      description: 'Riser and going',
      lengths: { riserMaxMm: 209.55, goingMinMm: 228.6 },
    },
    {
      title: '{max:203.2} × {min:228.6}',
      description: 'Riser and going',
      lengths: { riserMaxMm: 203.2, goingMinMm: 228.6 },
    },
  ],
  UKPartK: [
    {
      title: '{min:1900} headroom',
      description: 'Loft conversion',
      lengths: { headroomMinMm: 1900 },
    },
  ],
};

/** Returns the code with `localLimits` applied to its limits and to its defaults. */
export function resolveCode(codeId: CodeId, localLimits?: LocalLimits | null): BuildingCode {
  const code = BUILDING_CODES[codeId];
  if (!localLimits) return code;
  const { riserMaxMm, goingMinMm, headroomMinMm, sourceName } = localLimits;
  const source = { clause: sourceName || 'Local limit', note: undefined, isLocal: true };
  const limits = { ...code.limits };
  const defaults = { ...code.defaults };

  // A laxer limit leaves the defaults as they are, so that it never makes a default stair steeper.
  if (riserMaxMm !== null) {
    limits.riser = { ...limits.riser, ...source, max: riserMaxMm };
    defaults.targetRiserMm = Math.min(defaults.targetRiserMm, riserMaxMm - defaults.marginMm);
  }
  if (goingMinMm !== null) {
    limits.going = { ...limits.going, ...source, min: goingMinMm };
    defaults.goingMm = clampValue(
      goingMinMm + defaults.marginMm,
      defaults.goingMm,
      limits.going.max ?? Infinity,
    );
  }
  if (headroomMinMm !== null) {
    limits.headroom = { ...limits.headroom, ...source, min: headroomMinMm };
  }
  return { ...code, limits, defaults };
}

export function hasLocalLimits({ limits }: BuildingCode): boolean {
  return [limits.riser, limits.going, limits.headroom].some((limit) => limit.isLocal);
}
