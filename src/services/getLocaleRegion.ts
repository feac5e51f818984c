/** Returns the region of the system locale, such as `GB` for `en-GB`, or null if it names none. */
export function getLocaleRegion(): string | null {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  // A phone whose region differs from its language has an `rg` extension: `en-US-u-rg-gbzzzz`.
  const region = /-rg-([a-z]{2})/.exec(locale)?.[1] ?? /-([A-Z]{2})\b/.exec(locale)?.[1];
  return region?.toUpperCase() ?? null;
}
