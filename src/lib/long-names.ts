const MAX_SHORT_NAME_LENGTH = 14;

/** True when `displayName` would fill a line of a small screen by itself. */
export function isLongName(displayName: string): boolean {
  return displayName.length > MAX_SHORT_NAME_LENGTH;
}
