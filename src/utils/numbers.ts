export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundTo(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // Adding 0 turns −0 into 0.
  return Math.round(value * scale) / scale + 0;
}
