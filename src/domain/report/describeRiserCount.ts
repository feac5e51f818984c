import { formatCount } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { formatFieldValue, isFieldEdited } from '../project/fieldValues';
import { LENGTH_FIELDS } from '../project/lengthFields';
import { CODE_DEFAULT_FIELD_IDS, getProjectCode, type Project } from '../project/project';
import { resolveRiserCount } from '../project/resolveRiserCount';

/** Says where the riser count comes from. */
export function describeRiserSource(project: Project): string {
  switch (resolveRiserCount(project)?.source ?? 'automatic') {
    case 'target':
      return 'From your target';
    case 'chosen':
      return 'Your choice';
    case 'kept':
      return `Kept from ${getProjectCode(project, project.riseCodeId).shortName}`;
    case 'automatic':
      return 'Automatic';
  }
}

/** Returns a line such as `NBC defaults: 14 risers, nosing 3/4"`, or null if nothing changed. */
export function describeCodeSwitch(
  before: Project,
  after: Project,
  format: LengthFormat,
): string | null {
  const earlierTexts = listCodeDependentTexts(before, format);
  const changes = listCodeDependentTexts(after, format).filter(
    (text) => !earlierTexts.includes(text),
  );
  if (changes.length === 0) return null;
  const { shortName } = getProjectCode(after);
  const isKept = resolveRiserCount(after)?.source === 'kept';
  return `${isKept ? `Under ${shortName}` : `${shortName} defaults`}: ${changes.join(', ')}`;
}

function listCodeDependentTexts(project: Project, format: LengthFormat): string[] {
  const risers = resolveRiserCount(project);
  const lengths = CODE_DEFAULT_FIELD_IDS.filter((fieldId) => !isFieldEdited(project, fieldId)).map(
    (fieldId) =>
      `${LENGTH_FIELDS[fieldId].label.toLowerCase()} ${formatFieldValue(project, fieldId, project[fieldId], format)}`,
  );
  return risers ? [formatCount(risers.count, 'riser'), ...lengths] : lengths;
}
