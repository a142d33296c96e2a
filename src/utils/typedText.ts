import type { SignedText } from '../types/parsing';

/** The source of a pattern that captures an unsigned number with a decimal point or comma. */
export const DECIMAL_PATTERN = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;

const ZERO_WIDTH_AND_BIDI_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
/** Both ranges start at a multiple of 16. */
const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;
const DASHES_AND_MINUS_SIGNS = /[\u2010-\u2015\u2212\ufe63]/g;

/**
 * Maps look-alike characters to ASCII and collapses white space. Unicode's NFKC form is unsuitable:
 * it turns `º` into `o` and `40²` into `402`.
 */
export function normalizeTypedText(text: string): string {
  return text
    .replace(ZERO_WIDTH_AND_BIDI_MARKS, '')
    .replace(FULL_WIDTH_ASCII, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(ARABIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(DASHES_AND_MINUS_SIGNS, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** `text` must match `DECIMAL_PATTERN`. */
export function convertDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

export function splitSign(text: string): SignedText {
  const normalizedText = normalizeTypedText(text);
  if (!/^[+-]/.test(normalizedText)) return { sign: null, unsignedText: normalizedText };
  return {
    sign: normalizedText.startsWith('-') ? -1 : 1,
    unsignedText: normalizedText.slice(1).trim(),
  };
}

/** Counts the characters of `newText` between the prefix and the suffix that both texts share. */
export function countInsertedCharacters(oldText: string, newText: string): number {
  const maxSharedLength = Math.min(oldText.length, newText.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && oldText[prefixLength] === newText[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    oldText[oldText.length - 1 - suffixLength] === newText[newText.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  return newText.length - prefixLength - suffixLength;
}
