import { BUILDING_CODES } from '../codes/buildingCodes';
import type { Project } from './project';
import { resolveRiserCount } from './resolveRiserCount';

/** One row of the project list. */
export interface ProjectSummary extends Pick<
  Project,
  'id' | 'name' | 'codeId' | 'units' | 'updatedAt'
> {
  /** Null until the project has a total rise. */
  riserCount: number | null;
}

export function summarizeProject(project: Project): ProjectSummary {
  const { id, name, codeId, units, updatedAt } = project;
  const riserCount = resolveRiserCount(project)?.count ?? null;
  return { id, name, codeId, units, riserCount, updatedAt };
}

/**
 * Matches every word of `query` against the name, or against the start of a word in the name of
 * the code. Ignores letter case, accents and the style of quote marks.
 */
export function isSearchMatch({ name, codeId }: ProjectSummary, query: string): boolean {
  const foldedName = foldText(name);
  const codeWords = foldText(BUILDING_CODES[codeId].shortName).split(' ');
  const codeEdition = BUILDING_CODES[codeId].name.split(' ').at(-1);
  const isInCode = (word: string) =>
    word === codeEdition || codeWords.some((codeWord) => codeWord.startsWith(word));
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedName.includes(word) || isInCode(word));
}

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'"‘’“”]/g, '')
    .toLowerCase();
}
