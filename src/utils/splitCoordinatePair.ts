import type { SignedText } from '../types/parsing';
import { parseAngle, type AngleErrorCode } from './parseAngle';
import { splitHemisphere, type Axis, type CoordinateText } from './parseCoordinate';
import { normalizeTypedText } from './typedText';

export type CoordinatePair = Record<Axis, SignedText>;

/** Bounds the search, which is quadratic in the length. */
const MAX_PAIR_LENGTH = 120;

/** Punctuation, a space, or the empty position beside a hemisphere letter in `N40W105`. */
const SEPARATORS = / ?[,;/] ?| - | |(?=[nsew])|(?<=[nsew])/gi;

const PARENTHESIZED_PAIR = /^\( ?(.*?) ?\)$/;
const LABELED_PAIR = /^lat(?:itude)?[:=]? ?(.+?)[,;]? (?:longitude|long?|lng)[:=]? ?(.+)$/i;

/** A value with one of these errors is still split off, so that its own field names the cause. */
const RANGE_ERROR_CODES: AngleErrorCode[] = [
  'packedDigits',
  'minutesOutOfRange',
  'secondsOutOfRange',
];

/** Returns null unless `text` has the syntax of one coordinate. Ranges are not checked. */
function readCoordinateText(text: string, axis: Axis): CoordinateText | null {
  const coordinateText = splitHemisphere(text, axis);
  if (!coordinateText.isValid) return null;
  const angle = parseAngle(coordinateText.unsignedText);
  return angle.isValid || RANGE_ERROR_CODES.includes(angle.errorCode) ? coordinateText : null;
}

/** False where the text could be one mistyped value, such as `40. 5`, `40 ,5` or `40.5 - 30.5`. */
function isEvidentPair(firstText: string, separator: string, secondText: string): boolean {
  const texts = [firstText, secondText];
  if (separator === ' - ' || secondText.startsWith('- ')) return false;
  if (secondText.startsWith('-') || /;|, /.test(separator)) return true;
  if (separator.includes(',') && texts.some((text) => /\d\.\d/.test(text))) return true;
  return texts.every((text) => /\d[.,]\d|°/.test(text));
}

function readPair(firstText: string, separator: string, secondText: string): CoordinatePair | null {
  for (const [latitudeText, longitudeText] of [
    [firstText, secondText],
    [secondText, firstText],
  ]) {
    const latitude = readCoordinateText(latitudeText, 'latitude');
    const longitude = readCoordinateText(longitudeText, 'longitude');
    if (latitude?.hasHemisphereLetter && longitude?.hasHemisphereLetter) {
      return { latitude, longitude };
    }
  }

  // Unless both values have letters, the latitude comes first.
  const latitude = readCoordinateText(firstText, 'latitude');
  const longitude = readCoordinateText(secondText, 'longitude');
  if (!latitude || !longitude) return null;

  // Without punctuation, the letter in `40.5 W 50.5` could belong to either value.
  const hasOneLetter = latitude.hasHemisphereLetter || longitude.hasHemisphereLetter;
  if (hasOneLetter && !/[,;/]/.test(separator)) return null;
  return isEvidentPair(firstText, separator, secondText) ? { latitude, longitude } : null;
}

/** Returns null for one coordinate, and for text that splits in no way or in several ways. */
export function splitCoordinatePair(text: string): CoordinatePair | null {
  const typedText = normalizeTypedText(text);
  if (typedText.length > MAX_PAIR_LENGTH) return null;
  const pairText = typedText.replace(PARENTHESIZED_PAIR, '$1').replace(LABELED_PAIR, '$1; $2');
  if (readCoordinateText(pairText, 'latitude') || readCoordinateText(pairText, 'longitude')) {
    return null;
  }

  const pairs = [...pairText.matchAll(SEPARATORS)].flatMap((match) => {
    const [separator] = match;
    const firstText = pairText.slice(0, match.index);
    const secondText = pairText.slice(match.index + separator.length);
    return readPair(firstText, separator, secondText) ?? [];
  });
  // A separator and a letter beside it give the same split twice.
  const distinctPairCount = new Set(pairs.map((pair) => JSON.stringify(pair))).size;
  return distinctPairCount === 1 ? pairs[0] : null;
}
