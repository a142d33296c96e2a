export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundTo(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // Adding 0 turns −0 into 0.
  return Math.round(value * scale) / scale + 0;
}

/** The multiples of `step` from `min` to `max`, rounded to remove floating-point error. */
export function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => roundTo((firstIndex + index) * step, 9));
}
