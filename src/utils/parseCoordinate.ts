import type { ParseResult, Sign, SignedText } from '../types/parsing';
import { normalizeAngleText, parseAngle, type AngleErrorCode } from './parseAngle';
import { normalizeTypedText, splitSign } from './typedText';

export type Axis = 'latitude' | 'longitude';

type HemisphereErrorCode = 'wrongAxis' | 'conflictingSigns' | 'ambiguousLetterS';

export type CoordinateErrorCode = AngleErrorCode | HemisphereErrorCode | 'outOfRange';

const MAX_DEGREES: Record<Axis, number> = { latitude: 90, longitude: 180 };

const SIGNS_BY_INITIAL: Record<Axis, Partial<Record<string, Sign>>> = {
  latitude: { n: 1, s: -1 },
  longitude: { e: 1, w: -1 },
};

const LEADING_HEMISPHERE = /^(?:north|south|east|west|[nsew])(?![a-z])/i;
const TRAILING_HEMISPHERE = /(?:^|[^a-z])(north|south|east|west|[nsew])$/i;

/** `40d30m15S` and `40°30'15s` mix two notations, so the last letter may be south or seconds. */
const AMBIGUOUS_LETTER_S_PATTERNS = [/^\d.*[mM] ?[\d.,]+ ?S$/, /^\d+\W+\d+[^\w.,]+[\d.,]+s$/];

export interface CoordinateText extends SignedText {
  hasHemisphereLetter: boolean;
}

/** Separates the sign or hemisphere from the angle, which may still be incomplete or invalid. */
export function splitHemisphere(
  text: string,
  axis: Axis,
): ParseResult<CoordinateText, HemisphereErrorCode> {
  const typedText = normalizeTypedText(text);
  if (axis === 'latitude' && AMBIGUOUS_LETTER_S_PATTERNS.some((regex) => regex.test(typedText))) {
    return { isValid: false, errorCode: 'ambiguousLetterS' };
  }

  const angleText = normalizeAngleText(typedText);
  const prefix = LEADING_HEMISPHERE.exec(angleText)?.[0] ?? '';
  const suffix = TRAILING_HEMISPHERE.exec(angleText.slice(prefix.length))?.[1] ?? '';
  const { sign, unsignedText } = splitSign(
    angleText.slice(prefix.length, angleText.length - suffix.length),
  );
  if (prefix && suffix) return { isValid: false, errorCode: 'conflictingSigns' };

  const hemisphere = prefix || suffix;
  if (!hemisphere) return { isValid: true, sign, unsignedText, hasHemisphereLetter: false };

  const hemisphereSign = SIGNS_BY_INITIAL[axis][hemisphere[0].toLowerCase()];
  if (hemisphereSign === undefined) return { isValid: false, errorCode: 'wrongAxis' };
  if (sign !== null && sign !== hemisphereSign) {
    return { isValid: false, errorCode: 'conflictingSigns' };
  }
  return {
    isValid: true,
    sign: hemisphereSign,
    // Beside a letter, a hyphen between digits cannot be a minus sign: `40-30-15N`.
    unsignedText: unsignedText.replace(/(\d)-(?=\d)/g, '$1 '),
    hasHemisphereLetter: true,
  };
}

/** `defaultSign` applies to text that has neither a sign nor a hemisphere letter. */
export function parseCoordinate(
  text: string,
  axis: Axis,
  defaultSign: Sign = 1,
): ParseResult<{ degrees: number }, CoordinateErrorCode> {
  const coordinateText = splitHemisphere(text, axis);
  if (!coordinateText.isValid) return coordinateText;

  const angle = parseAngle(coordinateText.unsignedText);
  if (!angle.isValid) return angle;
  if (angle.degrees > MAX_DEGREES[axis]) return { isValid: false, errorCode: 'outOfRange' };

  // Adding 0 turns −0 into 0.
  return { isValid: true, degrees: (coordinateText.sign ?? defaultSign) * angle.degrees + 0 };
}
