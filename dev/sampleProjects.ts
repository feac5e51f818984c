import type { CodeId } from '@/domain/codes/buildingCodes';
import { MM_PER_INCH, type Units } from '@/domain/length/units';
import { LENGTH_FIELD_IDS, type LengthFieldId } from '@/domain/project/lengthFields';
import { createProject, type Project } from '@/domain/project/project';
import { chooseRiserCount, setFieldValue } from '@/domain/project/projectEdits';

const CHOICE_KEYS = [
  'topMount',
  'riserStyle',
  'maxStringerSpacingMm',
  'siteAddress',
  'notes',
] as const;

export interface SampleDefinition
  extends
    Partial<Record<LengthFieldId, number>>,
    Partial<Pick<Project, (typeof CHOICE_KEYS)[number]>> {
  name: string;
  codeId?: CodeId;
  units?: Units;
  riserCount?: number;
  ageDays?: number;
}

const MS_PER_DAY = 86_400_000;

export function createSampleProject(definition: SampleDefinition): Project {
  const { name, codeId = 'IRC2021', units = 'imperial', ageDays = 0 } = definition;
  const id = `sample-${encodeURIComponent(name)}`;
  let project = createProject({
    id,
    name,
    codeId,
    units,
    createdAt: Date.now() - ageDays * MS_PER_DAY,
  });
  for (const fieldId of LENGTH_FIELD_IDS) {
    const valueMm = definition[fieldId];
    if (valueMm !== undefined) project = setFieldValue(project, fieldId, valueMm);
  }
  for (const key of CHOICE_KEYS) project = { ...project, [key]: definition[key] ?? project[key] };
  return definition.riserCount ? chooseRiserCount(project, definition.riserCount) : project;
}

export const SAMPLE_PROJECTS = [
  createSampleProject({
    name: 'Basement stair',
    totalRiseMm: 105 * MM_PER_INCH,
    goingMm: 10 * MM_PER_INCH,
  }),
  createSampleProject({
    name: 'Back deck',
    ageDays: 1,
    totalRiseMm: 58.75 * MM_PER_INCH,
    widthMm: 48 * MM_PER_INCH,
    treadBoardWidthMm: 139.7,
    treadBoardGapMm: 6.35,
    upperOverhangMm: MM_PER_INCH,
    riserStyle: 'fillerStrips',
    maxStringerSpacingMm: 304.8,
  }),
  createSampleProject({
    name: 'Loft conversion',
    ageDays: 4,
    codeId: 'UKPartK',
    units: 'metric',
    totalRiseMm: 2600,
    upperFloorThicknessMm: 240,
    openingLengthMm: 2950,
  }),
  createSampleProject({
    name: 'Workshop mezzanine',
    ageDays: 6,
    codeId: 'IBC2021',
    totalRiseMm: 112 * MM_PER_INCH,
    widthMm: 44 * MM_PER_INCH,
  }),
  createSampleProject({
    name: 'Cottage porch',
    ageDays: 23,
    codeId: 'NBC2020',
    units: 'metric',
    totalRiseMm: 720,
  }),
];
