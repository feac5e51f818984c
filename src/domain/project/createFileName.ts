/** Reserved by a file system or in a URI, or invisible. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%&^[\]{}`\p{Cc}\p{Cf}\p{Cs}]/gu;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

/** A name of 60 code points is at most 240 bytes, which is within the 255-byte limit. */
export function createFileName(projectName: string, extension: string): string {
  const baseName = projectName
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/(?:^|\s)\.+|\.+(?:\s|$)/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const isUsable = baseName !== '' && !WINDOWS_DEVICE_NAME.test(baseName);
  return `${isUsable ? baseName : `Stair ${baseName}`.trim()}.${extension}`;
}
