import {
  isFieldApplicable,
  LENGTH_FIELD_IDS,
  LENGTH_FIELDS,
  type LengthFieldId,
} from '../project/lengthFields';
import type { Project } from '../project/project';
import { TEXT_FIELDS, type TextFieldId } from '../project/textFields';

export type FieldId = LengthFieldId | TextFieldId;

/** The label, help key and page of every input, in screen order within each page. */
export const FIELDS = { ...LENGTH_FIELDS, ...TEXT_FIELDS };

export const FIELD_IDS = Object.keys(FIELDS) as FieldId[];

/** Returns the length field after `fieldId` on its page, or null after the last. */
export function findNextField(project: Project, fieldId: LengthFieldId): LengthFieldId | null {
  const laterIds = LENGTH_FIELD_IDS.slice(LENGTH_FIELD_IDS.indexOf(fieldId) + 1);
  const { page } = LENGTH_FIELDS[fieldId];
  return (
    laterIds.find((id) => LENGTH_FIELDS[id].page === page && isFieldApplicable(project, id)) ?? null
  );
}
