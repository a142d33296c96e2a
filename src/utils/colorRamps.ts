import type { ColorRamp, RampColor } from '../types/map';
import type { ThemeName } from '../types/theme';
import { clamp } from './numbers';

/**
 * Colors from low to high. The count is odd, so that the middle of a diverging ramp is a color of
 * its own, and small, because the Google map needs one marker image for each.
 */
// prettier-ignore
export const PALETTES = {
  // Matplotlib's viridis (CC0).
  viridis: [
    '#440154', '#481f70', '#443983', '#3b528b', '#31688e', '#287c8e', '#21918c',
    '#20a486', '#35b779', '#5ec962', '#90d743', '#c8e020', '#fde725',
  ],
  blueToRed: [
    '#1b4f9c', '#2f6db5', '#528dc7', '#7bacd6', '#a5c8e3', '#cadcea', '#e9e7e4',
    '#f3d3c2', '#f3b49a', '#ea9073', '#dc6951', '#c63f37', '#a3152a',
  ],
  // With one hue, only brightness can carry a value. It rises from end to end also on a diverging
  // ramp: darker than the middle is negative and brighter is positive.
  red: [
    '#260000', '#3b0100', '#510301', '#670502', '#7e0804', '#950c06', '#ad1109',
    '#c5180d', '#dd2213', '#f2301c', '#ff462b', '#ff5f3f', '#ff7855',
  ],
} as const;

export type PaletteName = keyof typeof PALETTES;

export function getPaletteName(ramp: ColorRamp, themeName: ThemeName): PaletteName {
  if (themeName === 'night') return 'red';
  return ramp === 'sequential' ? 'viridis' : 'blueToRed';
}

/** The index of the nearest color in any palette. */
export function getPaletteIndex(fraction: number): number {
  return Math.round(clamp(fraction, 0, 1) * (PALETTES.viridis.length - 1));
}

export function getRampColor({ ramp, fraction }: RampColor, themeName: ThemeName): string {
  return PALETTES[getPaletteName(ramp, themeName)][getPaletteIndex(fraction)];
}

/** Where `value` lies from `min` (0) to `max` (1), clamped. The middle when the range is empty. */
export function computeRampFraction(value: number, min: number, max: number): number {
  return max > min ? clamp((value - min) / (max - min), 0, 1) : 0.5;
}
