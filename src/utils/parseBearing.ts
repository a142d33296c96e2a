import type { ParseResult } from '../types/parsing';
import { parseAngle, type AngleErrorCode } from './parseAngle';
import { splitSign } from './typedText';

export type BearingErrorCode = AngleErrorCode | 'outOfRange';

/** Accepts 0° to 360° inclusive, since pilots write north as 360. */
export function parseBearing(text: string): ParseResult<{ degrees: number }, BearingErrorCode> {
  const { sign, unsignedText } = splitSign(text);
  const angle = parseAngle(unsignedText);
  if (angle.isValid && (sign === -1 || angle.degrees > 360)) {
    return { isValid: false, errorCode: 'outOfRange' };
  }
  return angle;
}
