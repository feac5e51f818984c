import { BUILDING_CODES, type CodeId } from '../codes/buildingCodes';
import { refreshCodeDefaults } from '../project/codeDefaults';
import { CODE_DEFAULT_FIELD_IDS, type Project } from '../project/project';
import { chooseRiserCount, setFieldValue } from '../project/projectEdits';
import { resolveRiserCount } from '../project/resolveRiserCount';
import { countRisers, isRiserLegal } from '../stair/countRisers';

const ADDED_FIELDS = {
  siteAddress: '',
  notes: '',
  upperOverhangMm: null,
  riserStyle: 'closed',
  riserBoardThicknessMm: 19,
  treadBoardWidthMm: null,
  treadBoardGapMm: 0,
  chosenRisers: null,
  localLimits: {},
} satisfies Partial<Project>;

interface ProjectFormat1 extends Omit<
  Project,
  keyof typeof ADDED_FIELDS | 'schemaVersion' | 'riseCodeId'
> {
  /** The code and the target under which the total rise was divided. */
  riserBaseline: { codeId: CodeId; targetRiserMm: number };
}

/** Keeps the stair. A chosen count or an edited field is stored only where the defaults differ. */
export function migrateProjectFormat1(record: ProjectFormat1): Project {
  const { riserBaseline, ...fields } = record;
  let project = refreshCodeDefaults({
    ...fields,
    ...ADDED_FIELDS,
    schemaVersion: 2,
    riseCodeId: riserBaseline.codeId,
  });

  if (record.totalRiseMm !== null) {
    const count = countFormat1Risers(record, record.totalRiseMm);
    if (resolveRiserCount(project)?.count !== count) project = chooseRiserCount(project, count);
  }
  for (const fieldId of CODE_DEFAULT_FIELD_IDS) {
    if (project[fieldId] !== record[fieldId])
      project = setFieldValue(project, fieldId, record[fieldId]);
  }
  return project;
}

/** The baseline target applied under its own code, and under any code that its risers failed. */
function countFormat1Risers(
  { codeId, targetRiserMm, riserBaseline }: ProjectFormat1,
  totalRiseMm: number,
): number {
  const code = BUILDING_CODES[codeId];
  const baselineCount = countRisers(
    totalRiseMm,
    riserBaseline.targetRiserMm,
    BUILDING_CODES[riserBaseline.codeId],
  );
  const isBaselineUsed =
    codeId === riserBaseline.codeId || !isRiserLegal(totalRiseMm / baselineCount, code);
  const untypedTargetMm = isBaselineUsed
    ? riserBaseline.targetRiserMm
    : code.defaults.targetRiserMm;
  return countRisers(totalRiseMm, targetRiserMm ?? untypedTargetMm, code);
}
