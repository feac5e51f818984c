import type { CodeId } from '@/domain/codes/buildingCodes';
import { MM_PER_INCH, type Units } from '@/domain/length/units';
import { LENGTH_FIELD_IDS, type LengthFieldId } from '@/domain/project/lengthFields';
import { createProject, type Project } from '@/domain/project/project';
import { setFieldValue } from '@/domain/project/projectEdits';

export interface SampleDefinition
  extends
    Partial<Record<LengthFieldId, number>>,
    Partial<Pick<Project, 'topMount' | 'maxStringerSpacingMm'>> {
  name: string;
  codeId?: CodeId;
  units?: Units;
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
  const { topMount = project.topMount, maxStringerSpacingMm = project.maxStringerSpacingMm } =
    definition;
  return { ...project, topMount, maxStringerSpacingMm };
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
    totalRiseMm: 34.5 * MM_PER_INCH,
    topMount: 'flush',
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
