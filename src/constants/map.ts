/** The most markers, and the most cells, to pass to a map. Each is a native view on Google's. */
export const MAX_MAP_OVERLAY_COUNT = 300;

/** Lets the map show through a heat map. */
export const CELL_OPACITY = 0.85;
