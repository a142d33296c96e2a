import type { SymbolKind } from '../types/map';
import type { Theme } from '../types/theme';

// The grid map draws these shapes directly. After a change, run dev/scripts/generateMarkerImages.ts
// for the Google map. Sizes are in points, and every shape is centered on the origin.

export const DOT_RADIUS = 6;
export const DOT_OUTLINE_WIDTH = 1;
export const SYMBOL_RADIUS = 11;
/** Leaves room for a waypoint inside the ring. */
export const SELECTION_RADIUS = 14;

const FLAG_PATH = 'M-4.5 6V-6h9.5l-2.5 3.5 2.5 3.5H-3V6z';

export interface SymbolPath {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
}

export function createCirclePath(radius: number): string {
  const halfCircle = `A${radius} ${radius} 0 0 0`;
  return `M${-radius} 0${halfCircle} ${radius} 0${halfCircle} ${-radius} 0z`;
}

/** From bottom to top. */
export function createSymbolPaths(kind: SymbolKind, { colors }: Theme): SymbolPath[] {
  const circlePath = createCirclePath(SYMBOL_RADIUS);
  const outline = { stroke: colors.surface, strokeWidth: 2 };
  switch (kind) {
    case 'selection': {
      // The wider stroke keeps the ring visible on cells of its own color.
      const ring = { d: createCirclePath(SELECTION_RADIUS), fill: 'none' };
      return [
        { ...ring, stroke: colors.surface, strokeWidth: 4 },
        { ...ring, stroke: colors.text, strokeWidth: 2 },
      ];
    }
    case 'user':
      return [
        {
          d: circlePath,
          fill: colors.seriesZ,
          fillOpacity: 0.3,
          stroke: colors.seriesZ,
          strokeWidth: 1,
        },
        { d: createCirclePath(DOT_RADIUS), fill: colors.seriesZ, ...outline },
      ];
    case 'waypoint':
      return [
        { d: circlePath, fill: colors.text, ...outline },
        { d: FLAG_PATH, fill: colors.surface },
      ];
  }
}
