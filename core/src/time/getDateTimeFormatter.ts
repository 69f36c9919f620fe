const formattersByKey = new Map<string, Intl.DateTimeFormat>();

/** Cached, because constructing a formatter costs about a hundred times as much as calling it. */
export function getDateTimeFormatter(
  localeTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = localeTag + JSON.stringify(options);
  let formatter = formattersByKey.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(localeTag, options);
    formattersByKey.set(key, formatter);
  }
  return formatter;
}
