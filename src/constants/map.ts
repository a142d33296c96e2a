/** The most markers, and the most cells, to pass to a map. Each is a native view on Google's. */
export const MAX_MAP_OVERLAY_COUNT = 300;

/** Sizes in points, shared by the grid map and the marker images of the Google map. */
export const MARKER_GEOMETRY = {
  dotRadius: 6,
  dotOutlineWidth: 1,
  selectionRadius: 11,
  selectionStrokeWidth: 2.5,
  userRadius: 6,
  userHaloRadius: 13,
  waypointRadius: 11,
  /** A flag, centered on the origin. */
  waypointFlagPath: 'M-4.5 6V-6h9.5l-2.5 3.5 2.5 3.5H-3V6z',
} as const;

/** Lets the map show through a heat map. */
export const CELL_OPACITY = 0.85;
