const DEFAULT_BASE_NAME = 'isogon';

/** At three bytes a character, this stays under the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

/** Everything but ASCII letters, digits, `_` and the Unicode blocks of the other scripts. */
const UNSAFE_CHARACTERS = /[^\w\u00C0-\u1FFF\u3040-\uD7FF]+/g;

/** Returns a name that is valid in a path and a URI, whatever the user typed. */
export function createFileName(text: string, extension: string): string {
  const baseName = text
    .replace(UNSAFE_CHARACTERS, '-')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(/^-|-$/g, '');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
