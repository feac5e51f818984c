const MAX_NAME_LENGTH = 60;

const DEFAULT_NAME_PATTERN = /^Stair (\d{1,9})$/;
const COPY_SUFFIX_PATTERN = / copy(?: \d+)?$/;

export type NameResult = { ok: true; name: string } | { ok: false; message: string };

/** Collapses white space and control characters, then checks the length in code points. */
export function parseProjectName(text: string): NameResult {
  const name = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
  const length = Array.from(name).length;
  if (length === 0) return { ok: false, message: 'Give the project a name.' };
  if (length > MAX_NAME_LENGTH) {
    return {
      ok: false,
      message: `Use ${MAX_NAME_LENGTH} characters or fewer. This has ${length}.`,
    };
  }
  return { ok: true, name };
}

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
    const base = baseCharacters.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const candidate = base.trimEnd() + suffix;
    if (!existingNames.has(candidate)) return candidate;
  }
}
