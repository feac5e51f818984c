import type { HelpKey } from '../help/help';
import { getLocalLimits } from './fieldValues';
import type { FormPage } from './lengthFields';
import type { Project } from './project';
import { setLocalLimits } from './projectEdits';

export interface TextRules {
  label: string;
  /** In code points. */
  maxLength: number;
  maxLineCount?: number;
  /** The error for empty text. A field without one is optional. */
  emptyMessage?: string;
}

export type TextFieldId = 'name' | 'siteAddress' | 'notes' | 'sourceName';

export const TEXT_FIELDS: Record<TextFieldId, TextRules & { helpKey: HelpKey; page: FormPage }> = {
  name: {
    label: 'Project name',
    helpKey: 'name',
    page: 'site',
    maxLength: 60,
    emptyMessage: 'Give the project a name.',
  },
  siteAddress: { label: 'Site address', helpKey: 'siteAddress', page: 'site', maxLength: 120 },
  notes: { label: 'Notes', helpKey: 'notes', page: 'site', maxLength: 500, maxLineCount: 10 },
  sourceName: { label: 'Source', helpKey: 'limitSource', page: 'limits', maxLength: 30 },
};

export type TextResult = { ok: true; text: string } | { ok: false; message: string };

/** Collapses white space and control characters, then checks the limits of `rules`. */
export function parseText(typedText: string, rules: TextRules): TextResult {
  const { maxLength, maxLineCount = 1, emptyMessage } = rules;
  const lines = typedText
    .normalize('NFC')
    .split(/\r\n|[\r\n]/)
    .map((line) => line.replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim())
    .filter((line) => line !== '');
  const text = lines.join(maxLineCount > 1 ? '\n' : ' ');
  const length = Array.from(text).length;

  if (length === 0 && emptyMessage) return { ok: false, message: emptyMessage };
  if (length > maxLength) {
    return { ok: false, message: `Use ${maxLength} characters or fewer. This has ${length}.` };
  }
  if (maxLineCount > 1 && lines.length > maxLineCount) {
    return { ok: false, message: `Use ${maxLineCount} lines or fewer. This has ${lines.length}.` };
  }
  return { ok: true, text };
}

export function getTextValue(project: Project, fieldId: TextFieldId): string {
  return fieldId === 'sourceName' ? (getLocalLimits(project).sourceName ?? '') : project[fieldId];
}

export function setTextValue(project: Project, fieldId: TextFieldId, text: string): Project {
  return fieldId === 'sourceName'
    ? setLocalLimits(project, { ...getLocalLimits(project), sourceName: text })
    : { ...project, [fieldId]: text };
}
