import { TEXT_FIELDS } from './textFields';

const DEFAULT_NAME_PATTERN = /^Stair (\d{1,9})$/;
const COPY_SUFFIX_PATTERN = / copy(?: \d+)?$/;

/** Returns `Stair N`, numbered after the highest default name in `existingNames`. */
export function createDefaultName(existingNames: string[]): string {
  const highestNumber = existingNames.reduce(
    (highest, name) => Math.max(highest, Number(DEFAULT_NAME_PATTERN.exec(name)?.[1] ?? 0)),
    0,
  );
  return `Stair ${highestNumber + 1}`;
}

/** Returns the first unused of `name copy`, `name copy 2` and so on, within the length limit. */
export function createCopyName(name: string, existingNames: Set<string>): string {
  const baseCharacters = Array.from(name.replace(COPY_SUFFIX_PATTERN, ''));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const base = baseCharacters.slice(0, TEXT_FIELDS.name.maxLength - suffix.length).join('');
    const candidate = base.trimEnd() + suffix;
    if (!existingNames.has(candidate)) return candidate;
  }
}
